import type { AccountData } from './account';
import type { LocationFix } from '../adapters/location';
import { resolveWithin } from '../utils/promises';

/** A cyclist covers about 150 m in this time, which is half the distance of a proximity match. */
const LAST_FIX_MAX_AGE_MS = 30_000;
const CURRENT_FIX_TIMEOUT_MS = 10_000;

export type LocationOutcome = 'located' | 'denied' | 'unavailable';

/**
 * Asks for the location permission, then calls `onFix` with a recent fix if there is one, and again with the current
 * fix if it arrives in time. It also remembers the position for appeal alerts.
 */
export async function locateDevice(
  { adapters, alertState }: AccountData,
  onFix: (fix: LocationFix) => void,
): Promise<LocationOutcome> {
  if (!(await adapters.permissions.requestPermission('location'))) {
    return 'denied';
  }

  async function reportFix(request: Promise<LocationFix | null>): Promise<boolean> {
    const fix = await resolveWithin(request, CURRENT_FIX_TIMEOUT_MS, null).catch(() => null);
    if (fix) {
      alertState.setState({ lastPosition: { lat: fix.lat, lng: fix.lng } });
      onFix(fix);
    }
    return fix !== null;
  }

  const hasLastFix = await reportFix(adapters.location.getLastKnownFix(LAST_FIX_MAX_AGE_MS));
  const hasCurrentFix = await reportFix(adapters.location.getCurrentFix());
  return hasLastFix || hasCurrentFix ? 'located' : 'unavailable';
}
