import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '../system';

export function readLocaleSettings(): LocaleSettings {
  return {
    // Android appends regional preferences as a Unicode extension, as in `de-DE-u-fw-mon`.
    languageTags: getLocales().map(({ languageTag }) => languageTag.replace(/-u-.*/, '')),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
