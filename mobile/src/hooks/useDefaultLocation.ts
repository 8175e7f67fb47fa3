import { useEffect, useEffectEvent, useState } from 'react';

import { type ReportForm, userInputOptions } from './reportForm';
import { useAccount } from './useAccount';
import { useToast } from './useToast';
import type { LocationFix } from '../adapters/location';
import { locateDevice } from '../services/deviceLocation';
import { updateDraftValues } from '../services/drafts';
import type { Draft } from '../stores/drafts';
import { type IncidentLocation, isLocationUserDefined } from '../utils/reportValues';

/** By the time an older draft is resumed, the phone is no longer where the incident happened. */
const MAX_DRAFT_AGE_MS = 60_000;

/** Fills a new draft's form with the device's position. Returns true while the device is being located. */
export function useDefaultLocation(draft: Draft, form: ReportForm): boolean {
  const account = useAccount();
  const { showError } = useToast();
  const [isLocating, setIsLocating] = useState(
    () => draft.values.location === null && Date.now() - Date.parse(draft.createdAt) < MAX_DRAFT_AGE_MS,
  );

  const applyFix = useEffectEvent((fix: LocationFix) => {
    if (!isLocationUserDefined(form.getValues('location'))) {
      const location: IncidentLocation = { ...fix, source: 'device' };
      form.setValue('location', location, userInputOptions);
      // The form may have been closed while the fix was pending.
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
