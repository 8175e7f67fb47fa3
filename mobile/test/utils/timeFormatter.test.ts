import { createI18n } from '../../src/services/i18n';
import { createTimeFormatter } from '../../src/utils/timeFormatter';

const formatter = createTimeFormatter(createI18n(['en-GB']), true);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00+01:00') }));

test.each([
  ['2027-01-09T00:30:00+01:00', 'Today, 00:30'],
  ['2027-01-08T23:59:00+01:00', 'Yesterday, 23:59'],
  ['2027-01-06T00:30:00+01:00', 'Wed 6 Jan, 00:30'],
  ['2027-01-06T23:30:00.123456-08:00', 'Wed 6 Jan, 23:30'],
  ['2026-01-06T08:00:00Z', 'Tue 6 Jan 2026, 08:00'],
])('shows %s as "%s"', (timestamp, expectedText) => {
  expect(formatter.formatDayAndTime(timestamp)).toBe(expectedText);
});

test("keeps a clock time that does not exist in the phone's time zone", () => {
  expect(formatter.formatTime('2026-03-29T02:30:00+01:00')).toBe('02:30');
});

test("follows the phone's 12-hour setting", () => {
  const { formatTime } = createTimeFormatter(createI18n(['en-US']), false);

  expect(formatTime('2027-01-06T17:42:00+01:00')).toBe('5:42\u00A0pm');
});

test('writes German dates', () => {
  const { formatFullDateAndTime } = createTimeFormatter(createI18n(['de-AT']), true);

  expect(formatFullDateAndTime('2027-01-06T17:42:00+01:00')).toBe('Mi. 6. Jan. 2027, 17:42');
});

test.each([
  ['2027-01-09T11:00:30Z', 'Now'],
  ['2027-01-09T10:58:00Z', '2 min'],
  ['2027-01-08T23:30:00Z', '11 h'],
  ['2027-01-08T22:30:00Z', 'Yesterday'],
])('shows the age of %s as "%s"', (instant, expectedText) => {
  expect(formatter.formatAge(instant)).toBe(expectedText);
});
