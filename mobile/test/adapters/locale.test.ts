import { getCalendars, getLocales } from 'expo-localization';

import { readLocaleSettings } from '../../src/adapters/native/locale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

test("reads the phone's languages and clock setting", () => {
  expect(readLocaleSettings()).toEqual({ languageTags: ['de-AT', 'en-GB'], uses24HourClock: false });
});

test('removes regional preferences from a language tag', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'de-DE-u-fw-mon-mu-celsius' }]);

  expect(readLocaleSettings().languageTags).toEqual(['de-DE']);
});

test('an unknown clock setting gives the 24-hour clock', () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: null }]);

  expect(readLocaleSettings().uses24HourClock).toBe(true);
});
