import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnansweredRequestCount } from '../../hooks/contactRequests';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

/** Opens the contact requests. Its badge counts those that wait for the user's answer. */
export function ContactRequestsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnansweredRequestCount();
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
