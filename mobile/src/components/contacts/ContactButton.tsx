import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactSubject } from '../../utils/contactRequests';
import { Button } from '../ui/Button';

interface ContactButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'> {
  subject: ContactSubject;
  /** The request that `subject` already has. */
  contactRequestId: string | null;
}

export function ContactButton({ subject, contactRequestId, ...buttonProps }: ContactButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRequest(): void {
    if (contactRequestId) {
      navigation.navigate('ContactRequestDetail', { contactRequestId }, { pop: true });
    } else {
      navigation.navigate('ContactForm', { subject });
    }
  }

  return (
    <Button
      icon="chatbubbles-outline"
      label={contactRequestId ? t('contacts.viewRequest') : t('contacts.request')}
      onPress={openRequest}
      {...buttonProps}
    />
  );
}
