import { findPhotoSuggestion } from '../../src/utils/photoSuggestion';

const position = { lat: 52.52, lng: 13.405 };
const values = { occurredAt: '2027-01-09T12:00:00+01:00', location: { ...position, source: 'device' } };

beforeEach(() => jest.useFakeTimers({ now: new Date(values.occurredAt) }));

test('suggests nothing for a photo from the same time and position', () => {
  const photo = { takenAt: '2027-01-09T11:59:00+01:00', position: { lat: 52.5201, lng: 13.405 } };

  expect(findPhotoSuggestion([photo], values)).toBeNull();
});

test('suggests only what differs', () => {
  const takenAt = '2027-01-09T08:10:00+01:00';

  expect(findPhotoSuggestion([{ takenAt, position }], values)).toEqual({ takenAt, position: null });
});

test('suggests a position to a form that has none', () => {
  const photos = [
    { takenAt: null, position: null },
    { takenAt: null, position },
  ];

  expect(findPhotoSuggestion(photos, { ...values, location: null })).toEqual({ takenAt: null, position });
});

test.each(['2027-01-10T08:10:00+01:00', '2026-01-09T08:10:00+01:00'])(
  'does not suggest the invalid time %s',
  (takenAt) => {
    expect(findPhotoSuggestion([{ takenAt, position: null }], values)).toBeNull();
  },
);
