import { getUtcOffset, toPhoneTimestamp } from './timestamps';

/** The length of `2027-01-06T17:42:00`. */
const CLOCK_TIME_LENGTH = 19;

/** The picker knows only the phone's time zone, so it gets a date that shows the clock time written in `timestamp`. */
export function convertToPickerDate(timestamp: string): Date {
  return new Date(timestamp.slice(0, CLOCK_TIME_LENGTH));
}

/** Reverses `convertToPickerDate`. An incident in another time zone keeps the offset of `previousTimestamp`. */
export function convertFromPickerDate(date: Date, previousTimestamp: string): string {
  const offset = getUtcOffset(previousTimestamp);
  const isInPhoneTimeZone = getUtcOffset(toPhoneTimestamp(previousTimestamp)) === offset;
  const timestamp = toPhoneTimestamp(date);
  return isInPhoneTimeZone ? timestamp : timestamp.slice(0, CLOCK_TIME_LENGTH) + offset;
}
