import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { addDraftVoiceNote, createDraft, discardDraft, findDraft, reopenDraft } from '../services/drafts';
import { type Draft, isDraftEditable, isDraftUntouched } from '../stores/drafts';
import type { Report } from '../types/api';
import type { ReportValues } from '../utils/reportValues';

/**
 * The drafts that the user sees, newest first. A form saves its draft on every keystroke, so a screen underneath
 * re-renders only when it is focused again.
 */
export function useDrafts(): Draft[] {
  const { drafts } = useAccount();
  const navigation = useNavigation();

  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation.addListener('focus', listener),
        drafts.subscribe(() => navigation.isFocused() && listener()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [drafts, navigation],
  );
  const draftsById = useSyncExternalStore(subscribeWhileFocused, drafts.getState);

  return useMemo(
    () =>
      Object.values(draftsById)
        .filter(isDraftEditable)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [draftsById],
  );
}

/** Undefined once the draft is uploaded or discarded. */
export function useDraft(draftId: string): Draft | undefined {
  const draft = useStore(useAccount().drafts, (drafts) => drafts[draftId]);
  return draft && isDraftEditable(draft) ? draft : undefined;
}

/** The draft as it was when the component mounted. */
export function useInitialDraft(draftId: string): Draft {
  const account = useAccount();
  const [draft] = useState(() => findDraft(account, draftId));
  if (!draft) {
    throw new Error(`No draft has the id ${draftId}`);
  }
  return draft;
}

export function useIsDraftTouched(draftId: string): boolean {
  return useStore(useAccount().drafts, ({ [draftId]: draft }) => draft !== undefined && !isDraftUntouched(draft));
}

/** The report that the draft has become during this run of the app. */
export function useUploadedReport(draftId: string): Report | undefined {
  return useStore(useAccount().uploadQueue.store, (state) => state.reportsByDraftId[draftId]);
}

type InitialValues = Partial<Pick<ReportValues, 'occurredAt' | 'description' | 'voiceNoteIds'>>;

/** Returns a function that creates a draft and opens its form. */
export function useStartReport(action: 'push' | 'replace' = 'push'): (initialValues?: InitialValues) => void {
  const account = useAccount();
  const navigation = useNavigation();
  const { showError } = useToast();
  return (initialValues = {}) => {
    // The screen has lost focus by the second tap of a double tap.
    if (navigation.isFocused()) {
      const draftId = account.adapters.cryptography.createUuid();
      navigation.dispatch(StackActions[action]('NewReport', { draftId }));
      createDraft(account, draftId, initialValues).catch(showError);
    }
  };
}

/** Returns a function that replaces the current screen with a queued or rejected draft's form. */
export function useEditDraft(): (draftId: string) => void {
  const account = useAccount();
  const navigation = useNavigation();
  const { showError } = useToast();
  return (draftId) => {
    navigation.dispatch(StackActions.replace('NewReport', { draftId }));
    reopenDraft(account, draftId).catch(showError);
  };
}

export function useDiscardDraft(): (draftId: string) => Promise<void> {
  const account = useAccount();
  return async (draftId) => {
    await discardDraft(account, draftId);
    void account.uploadQueue.processQueue();
  };
}

export function useAttachVoiceNoteToDraft(): (draftId: string, voiceNoteId: string) => Promise<void> {
  const account = useAccount();
  return (draftId, voiceNoteId) => addDraftVoiceNote(account, draftId, voiceNoteId);
}
