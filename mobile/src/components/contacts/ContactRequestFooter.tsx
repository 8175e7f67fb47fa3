import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from './ContactButton';
import { useContactRequestActions } from '../../hooks/contactRequests';
import { useToast } from '../../hooks/useToast';
import type { ContactRequest } from '../../types/api';
import { getContactState } from '../../utils/contactRequests';
import { countDaysUntil } from '../../utils/timestamps';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScreenFooter } from '../ui/ScreenFooter';

interface RequestProps {
  request: ContactRequest;
}

function DeclineButton({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { declineRequest } = useContactRequestActions();
  const { isPending, mutate } = useMutation({
    mutationFn: () => declineRequest(request.id),
    onSuccess: () => showSuccess(t('contacts.declined')),
    onError: showError,
  });
  return <Button variant="neutral" label={t('contacts.decline')} isLoading={isPending} onPress={mutate} />;
}

function CancelButton({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { cancelRequest } = useContactRequestActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="neutral" label={t('contacts.cancel')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('contacts.cancelTitle')}
          message={t('contacts.cancelMessage', { count: countDaysUntil(request.expiresAt) })}
          confirmLabel={t('contacts.cancelConfirm')}
          onConfirm={() => cancelRequest(request.id).then(() => showSuccess(t('contacts.cancelled')))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ContactRequestFooter({ request }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getContactState(request);
  if (state === 'accepted' || state === 'cancelled') {
    return null;
  }
  return (
    <ScreenFooter>
      {(state === 'unanswered' || state === 'declined') && (
        <Button
          label={t('contacts.accept')}
          onPress={() => navigation.navigate('ContactForm', { contactRequestId: request.id })}
        />
      )}
      {state === 'unanswered' && <DeclineButton request={request} />}
      {state === 'waiting' && <CancelButton request={request} />}
      {request.status === 'expired' && (
        <ContactButton subject={{ matchId: request.matchId, offerId: request.offerId }} contactRequestId={null} />
      )}
    </ScreenFooter>
  );
}
