import { convertFromPickerDate, convertToPickerDate } from '../../src/utils/pickerTime';

test('the picker shows the clock time of an incident in another time zone', () => {
  expect(convertToPickerDate('2027-01-06T17:42:00+13:00')).toEqual(new Date(2027, 0, 6, 17, 42));
});

test('an incident in another time zone keeps its offset', () => {
  expect(convertFromPickerDate(new Date(2027, 0, 6, 17, 30), '2027-01-06T17:42:00+13:00')).toBe(
    '2027-01-06T17:30:00+13:00',
  );
});

test("an incident in the phone's time zone follows daylight saving time", () => {
  expect(convertFromPickerDate(new Date(2026, 9, 20, 8, 10), '2027-01-06T17:42:00+01:00')).toBe(
    '2026-10-20T08:10:00+02:00',
  );
});
