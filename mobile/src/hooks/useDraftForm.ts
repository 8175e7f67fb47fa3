import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReportForm, useReportForm } from './reportForm';
import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { closeDraft, submitDraft, updateDraftValues } from '../services/drafts';
import type { Draft } from '../stores/drafts';

interface DraftForm {
  form: ReportForm;
  /** Whether the phone's storage refused the latest change. */
  hasStorageError: boolean;
  /** Queues the draft and opens its confirmation, without waiting for the network. */
  saveReport(): Promise<void>;
}

/** A report form that writes every change to `draft`. */
export function useDraftForm({ id: draftId, values: initialValues }: Draft): DraftForm {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { showError, showFailure } = useToast();
  const form = useReportForm({ ...initialValues, keepsUnknownPlate: false, removedMediaIds: [] });
  const [hasStorageError, setHasStorageError] = useState(false);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { keepsUnknownPlate, removedMediaIds, ...values } }) {
          // react-hook-form mutates its values in place, so the store gets a copy.
          updateDraftValues(account, draftId, structuredClone(values)).then(
            () => setHasStorageError(false),
            () => setHasStorageError(true),
          );
        },
      }),
    [account, draftId, subscribe],
  );

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void closeDraft(account, draftId).then(account.uploadQueue.processQueue, showError),
      ),
    [account, draftId, navigation, showError],
  );

  async function saveReport(): Promise<void> {
    // The draft is queued in memory even if the write fails, and the upload can still rescue it.
    await submitDraft(account, draftId).catch(() => showFailure(t('reportForm.storageFull')));
    void account.uploadQueue.processQueue();
    // The screen has lost focus by the second tap of a double tap.
    if (navigation.isFocused()) {
      account.adapters.haptics.playFeedback('success');
      navigation.dispatch(StackActions.replace('ReportSaved', { draftId }));
    }
  }

  return { form, hasStorageError, saveReport };
}
