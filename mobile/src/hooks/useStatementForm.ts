import { useMutation } from '@tanstack/react-query';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOfferActions } from './offers';
import { useAccount } from './useAccount';
import { type StatementPhotos, useStatementPhotos } from './useStatementPhotos';
import { useToast } from './useToast';
import { deleteStatementDraft, loadStatementDraft, saveStatementDraft } from '../services/statementDrafts';

export interface StatementForm {
  control: Control<{ statement: string }>;
  photos: StatementPhotos;
  hasUnsentInput: boolean;
  /** Set once the server has the text. The photos follow it. */
  sentOfferId: string | undefined;
  isSending: boolean;
  sendError: Error | null;
  submitForm(): void;
  saveDraft(statement: string): void;
  deleteDraft(): Promise<void>;
}

export function useStatementForm(appealId: string): StatementForm {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError, showFailure, showSuccess } = useToast();
  const { sendStatement } = useOfferActions();
  const photos = useStatementPhotos();
  const { control, handleSubmit } = useForm({
    defaultValues: async () => ({ statement: await loadStatementDraft(account, appealId) }),
  });
  const hasText = useWatch({ control, compute: ({ statement }) => Boolean(statement) });
  const deleteDraft = (): Promise<void> => deleteStatementDraft(account, appealId);

  const mutationKey = ['statement', appealId];
  const submission = useMutation({
    mutationKey,
    mutationFn: (statement: string) => sendStatement(appealId, statement),
    onSuccess(offer, statement) {
      if (offer.statement === statement) {
        showSuccess(t('offers.form.sent'));
      } else {
        showFailure(t('offers.form.sentEarlier'));
      }
      photos.uploadPhotos(offer.id);
      deleteDraft().catch(showError);
    },
  });

  function startSubmission({ statement }: { statement: string }): void {
    // The second tap of a double tap can arrive before the render that disables the button.
    if (account.queryClient.isMutating({ mutationKey }) === 0) {
      submission.mutate(statement.trim());
    }
  }

  return {
    control,
    photos,
    hasUnsentInput: (hasText && !submission.isSuccess) || photos.unsentPhotos.length > 0,
    sentOfferId: submission.data?.id,
    isSending: submission.isPending,
    sendError: submission.error,
    submitForm: handleSubmit(startSubmission),
    saveDraft: (statement) => void saveStatementDraft(account, appealId, statement).catch(showError),
    deleteDraft,
  };
}
