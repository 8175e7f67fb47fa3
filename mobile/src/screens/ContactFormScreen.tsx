import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactDetailFields } from '../components/contacts/ContactDetailFields';
import { Button } from '../components/ui/Button';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { FieldError } from '../components/ui/FieldError';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { type ContactFormTarget, useContactForm } from '../hooks/useContactForm';

export function ContactFormScreen({ route }: StaticScreenProps<ContactFormTarget>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, hasUnsentInput, isSubmitting, savedRequest, submitError, submitForm } = useContactForm(route.params);
  const isAccepting = 'contactRequestId' in route.params;

  // An effect runs after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (savedRequest) {
      navigation.dispatch(StackActions.popTo('ContactRequestDetail', { contactRequestId: savedRequest.id }));
    }
  }, [navigation, savedRequest]);

  return (
    <Screen>
      <ScreenHeader isModal title={isAccepting ? t('contacts.form.acceptTitle') : t('contacts.request')} />
      <ScrollContent>
        <Notice
          icon="warning"
          tone="warning"
          title={t('contacts.form.warningTitle')}
          message={t('contacts.form.warningMessage')}
        />
        <ContactDetailFields control={control} />
        <Notice
          icon="shield-checkmark"
          message={isAccepting ? t('contacts.form.acceptNotice') : t('contacts.form.requestNotice')}
        />
      </ScrollContent>
      <ScreenFooter>
        <FieldError message={submitError} />
        <Button
          label={isAccepting ? t('contacts.form.acceptAndShare') : t('contacts.form.send')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
      <DiscardGuard
        isEnabled={hasUnsentInput}
        title={t('contacts.form.discardTitle')}
        message={t('contacts.form.discardMessage')}
        confirmLabel={t('contacts.form.discard')}
      />
    </Screen>
  );
}
