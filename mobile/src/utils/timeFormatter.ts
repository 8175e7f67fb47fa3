import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { i18n } from 'i18next';

import { getClockTime, toPhoneTimestamp } from './timestamps';

/**
 * Each method shows the clock time that is written in `timestamp`. That is right for the user's own `occurredAt`.
 * Pass the server's UTC timestamps through `toPhoneTimestamp` first.
 */
export interface TimeFormatter {
  /** `17:42` or `5:42 pm` */
  formatTime(timestamp: string): string;
  /** `Today`, `Yesterday`, `Wed 6 Jan`, and with the year once that is ambiguous */
  formatDay(timestamp: string): string;
  /** `Today, 17:42` */
  formatDayAndTime(timestamp: string): string;
  /** `Today, about 17:40` */
  formatApproximateTime(timestamp: string): string;
  /** `Wed 6 Jan 2027, 17:42` */
  formatFullDateAndTime(timestamp: string): string;
  /** `Now`, `2 min`, `3 h`, and from the next day on as `formatDay`. `instant` can have any offset. */
  formatAge(instant: string): string;
}

const MAX_AGE_WITHOUT_YEAR_DAYS = 300;

export function createTimeFormatter({ t, language }: i18n, uses24HourClock: boolean): TimeFormatter {
  function applyPattern(timestamp: string, pattern: string): string {
    return format(getClockTime(timestamp), pattern, { locale: language === 'de' ? de : enGB });
  }

  function formatTime(timestamp: string): string {
    return applyPattern(timestamp, uses24HourClock ? 'HH:mm' : 'h:mm\u00A0aaa');
  }

  function formatDay(timestamp: string): string {
    const ageDays = differenceInCalendarDays(getClockTime(toPhoneTimestamp(new Date())), getClockTime(timestamp));
    if (ageDays === 0) {
      return t('time.today');
    }
    if (ageDays === 1) {
      return t('time.yesterday');
    }
    return applyPattern(
      timestamp,
      ageDays > MAX_AGE_WITHOUT_YEAR_DAYS ? t('time.fullDatePattern') : t('time.dayPattern'),
    );
  }

  function formatAge(instant: string): string {
    const ageMinutes = differenceInMinutes(new Date(), instant);
    if (ageMinutes < 1) {
      return t('time.now');
    }
    if (ageMinutes < 60) {
      return t('time.minutes', { count: ageMinutes });
    }
    return isToday(instant)
      ? t('time.hours', { count: Math.floor(ageMinutes / 60) })
      : formatDay(toPhoneTimestamp(instant));
  }

  return {
    formatAge,
    formatTime,
    formatDay,
    formatDayAndTime: (timestamp) => t('time.dayAndTime', { day: formatDay(timestamp), time: formatTime(timestamp) }),
    formatApproximateTime: (timestamp) =>
      t('time.dayAndApproximateTime', { day: formatDay(timestamp), time: formatTime(timestamp) }),
    formatFullDateAndTime: (timestamp) =>
      t('time.dayAndTime', { day: applyPattern(timestamp, t('time.fullDatePattern')), time: formatTime(timestamp) }),
  };
}
