import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObject } from 'expo-location';

import type { LocationFix, LocationProvider } from '../location';

function convertToFix({ coords }: LocationObject): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

export const location: LocationProvider = {
  async getLastKnownFix(maxAgeMs) {
    const lastLocation = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return lastLocation ? convertToFix(lastLocation) : null;
  },

  async getCurrentFix() {
    // The default accuracy is 100 m, a third of the matching radius.
    return convertToFix(await getCurrentPositionAsync({ accuracy: Accuracy.High }));
  },
};
