import type { LocationFix, LocationProvider } from '@sightline/mobile/src/adapters/location';

import { type FakePermissions, requirePermission } from './permissions';
import { createPendingPromise } from './promises';

export interface FakeLocationProvider extends LocationProvider {
  /** The outcome of `getCurrentFix`. Assign a promise for a fix that arrives late. */
  currentFix: LocationFix | Promise<LocationFix> | 'hang' | 'fail';
  lastKnownFix: LocationFix | null;
  lastKnownFixAgeMs: number;
}

export function createFakeLocationProvider(permissions: FakePermissions): FakeLocationProvider {
  const location: FakeLocationProvider = {
    currentFix: { lat: 52.52, lng: 13.405, accuracyM: 8 },
    lastKnownFix: null,
    lastKnownFixAgeMs: 0,
    async getLastKnownFix(maxAgeMs) {
      requirePermission(permissions, 'location');
      return location.lastKnownFixAgeMs <= maxAgeMs ? location.lastKnownFix : null;
    },
    async getCurrentFix() {
      requirePermission(permissions, 'location');
      if (location.currentFix === 'fail') {
        throw new Error('Location services are off');
      }
      return location.currentFix === 'hang' ? createPendingPromise() : location.currentFix;
    },
  };
  return location;
}
