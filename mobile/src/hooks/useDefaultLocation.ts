import { useEffect, useEffectEvent, useState } from 'react';

import { type ReportForm, userInputOptions } from './reportForm';
import { useAccount } from './useAccount';
import { useToast } from './useToast';
import type { LocationFix } from '../adapters/location';
import { locateDevice } from '../services/deviceLocation';
import { findDraft, updateDraftValues } from '../services/drafts';
import type { Draft } from '../stores/drafts';
import { type IncidentLocation, isLocationUserDefined } from '../utils/reportValues';

/** By the time an older draft is resumed, the phone is no longer where the incident happened. */
const MAX_DRAFT_AGE_MS = 60_000;
/** The same holds for a new draft from an older voice note. This allows for a 10-minute dictation. */
const MAX_NOTE_AGE_MS = 15 * 60_000;

function shouldLocateDevice({ values, createdAt }: Draft): boolean {
  return (
    values.location === null &&
    Date.now() - Date.parse(createdAt) < MAX_DRAFT_AGE_MS &&
    Date.now() - Date.parse(values.occurredAt) < MAX_NOTE_AGE_MS
  );
}

/** Fills a new draft's form with the device's position. Returns true while the device is being located. */
export function useDefaultLocation(draft: Draft, form: ReportForm): boolean {
  const account = useAccount();
  const { showError } = useToast();
  const [isLocating, setIsLocating] = useState(() => shouldLocateDevice(draft));

  const applyFix = useEffectEvent((fix: LocationFix) => {
    // `form` may have been closed while the fix was pending, so the stored draft is read and written.
    if (!isLocationUserDefined(findDraft(account, draft.id)?.values.location ?? null)) {
      const location: IncidentLocation = { ...fix, source: 'device' };
      form.setValue('location', location, userInputOptions);
      updateDraftValues(account, draft.id, { location }).catch(showError);
    }
  });

  useEffect(() => {
    if (isLocating) {
      locateDevice(account, (fix) => applyFix(fix))
        .catch(showError)
        .finally(() => setIsLocating(false));
    }
  }, [account, isLocating, showError]);

  return isLocating;
}
