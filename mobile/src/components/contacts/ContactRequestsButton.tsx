import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContactRequestList } from '../../hooks/contactRequests';
import { getContactState } from '../../utils/contactRequests';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

/** Opens the contact requests. Its badge counts those that wait for the user's answer. */
export function ContactRequestsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests = [] } = useContactRequestList();
  const count = requests.filter((request) => getContactState(request) === 'unanswered').length;
  return (
    <View>
      <IconButton
        icon="people"
        variant="secondary"
        label={count > 0 ? t('contacts.listTitleWithUnanswered', { count }) : t('contacts.listTitle')}
        onPress={() => navigation.navigate('ContactRequests')}
      />
      <CountBadge count={count} />
    </View>
  );
}
