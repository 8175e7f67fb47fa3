import { location } from '../../src/adapters/native/location';

jest.mock('expo-location', () => {
  const Accuracy = { Balanced: 3, High: 4 };
  const lastPositionAgeMs = 60_000;
  const buildLocation = (accuracy) => ({ coords: { latitude: 52.52, longitude: 13.405, accuracy } });
  return {
    Accuracy,
    getLastKnownPositionAsync: async ({ maxAge = Infinity }) =>
      maxAge >= lastPositionAgeMs ? buildLocation(30) : null,
    getCurrentPositionAsync: async ({ accuracy }) => buildLocation(accuracy === Accuracy.High ? 10 : 100),
  };
});

test('returns a recent last known fix', async () => {
  expect(await location.getLastKnownFix(120_000)).toEqual({ lat: 52.52, lng: 13.405, accuracyM: 30 });
});

test('returns null when the last known fix is older than maxAgeMs', async () => {
  expect(await location.getLastKnownFix(30_000)).toBeNull();
});

test('requests the current fix with high accuracy', async () => {
  expect(await location.getCurrentFix()).toEqual({ lat: 52.52, lng: 13.405, accuracyM: 10 });
});
