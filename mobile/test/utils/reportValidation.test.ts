import { validateReport } from '../../src/utils/reportValidation';
import { createEmptyValues } from '../../src/utils/reportValues';

const NOW = '2027-01-09T12:00:00+01:00';
const validValues = {
  ...createEmptyValues(NOW),
  description: 'Van overtook me.',
  location: { lat: 52.52, lng: 13.405, source: 'device' },
};

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test.each([
  ['a blank plate', { plate: '  ' }],
  ['10 characters', { description: 'a'.repeat(10) }],
  ['4,000 emoji', { description: '🚲'.repeat(4000) }],
  ['now on a phone at +13:00', { occurredAt: '2027-01-10T00:00:00+13:00' }],
  ['exactly 90 days ago', { occurredAt: '2026-10-11T12:00:00+01:00' }],
])('accepts %s', (_name, changes) => {
  expect(validateReport({ ...validValues, ...changes })).toEqual([]);
});

test.each([
  ['a plate of one character', 'plate', 'A', 'errors.invalid_plate'],
  ['9 characters between spaces', 'description', ` ${'a'.repeat(9)} `, 'reportForm.descriptionTooShort'],
  ['4,001 characters', 'description', 'a'.repeat(4001), 'reportForm.descriptionTooLong'],
  ['a minute from now', 'occurredAt', '2027-01-09T12:01:00+01:00', 'errors.time_in_future'],
  ['a minute over 90 days ago', 'occurredAt', '2026-10-11T11:59:00+01:00', 'errors.time_too_old'],
  ['no location', 'location', null, 'errors.invalid_position'],
  ['the position 0,0', 'location', { lat: 0, lng: 0, source: 'device' }, 'errors.invalid_position'],
])('refuses %s', (_name, field, value, messageKey) => {
  expect(validateReport({ ...validValues, [field]: value })).toEqual([{ field, messageKey }]);
});

test("accepts an uploaded report's unchanged time at any age", () => {
  const occurredAt = '2026-09-20T08:00:00+02:00';

  expect(validateReport({ ...validValues, occurredAt }, occurredAt)).toEqual([]);
});
