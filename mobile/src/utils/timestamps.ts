import { UTCDate } from '@date-fns/utc';
import { formatISO } from 'date-fns/formatISO';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Returns the UTC offset that `timestamp` is written in, such as `+01:00`. */
export function getUtcOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

/** Returns a date whose fields are the clock time written in `timestamp`, whatever the phone's time zone is. */
export function getClockTime(timestamp: string): Date {
  return new UTCDate(timestamp.replace(OFFSET_PATTERN, 'Z'));
}

/** Writes `instant` in the phone's time zone, with its offset. */
export function toPhoneTimestamp(instant: Date | string): string {
  return formatISO(new Date(instant));
}

/** Writes `instant` in the time zone of `incidentTimestamp`, so that the two clock times can be compared. */
export function toIncidentTimestamp(instant: string, incidentTimestamp: string): string {
  const offset = getUtcOffset(incidentTimestamp);
  // Unlike a fixed offset, the phone's time zone knows about a daylight saving change between the two instants.
  if (getUtcOffset(toPhoneTimestamp(incidentTimestamp)) === offset) {
    return toPhoneTimestamp(instant);
  }
  const offsetMs = getClockTime(incidentTimestamp).getTime() - Date.parse(incidentTimestamp);
  return new Date(Date.parse(instant) + offsetMs).toISOString().replace(OFFSET_PATTERN, offset);
}

/** Counts a started day as a day, and never returns less than 0. */
export function countDaysUntil(timestamp: string): number {
  return Math.max(0, Math.ceil((Date.parse(timestamp) - Date.now()) / 86_400_000));
}
