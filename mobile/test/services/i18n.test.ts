import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';
import { createI18n } from '../../src/services/i18n';
import { describeVehicle } from '../../src/utils/vehicles';

function extractPlaceholders(translations) {
  if (typeof translations === 'string') {
    return [...translations.matchAll(/{{(\w+)/g)]
      .map(([, name]) => name)
      .filter((name) => name !== 'count')
      .sort();
  }
  return Object.fromEntries(Object.entries(translations).map(([key, value]) => [key, extractPlaceholders(value)]));
}

test.each([
  [['de-CH', 'en-GB'], 'de'],
  [['fr-FR', 'de-DE'], 'de'],
  [['fr-FR'], 'en'],
])('a phone set to %j gets %s', (languageTags, expectedLanguage) => {
  expect(createI18n(languageTags).language).toBe(expectedLanguage);
});

test('every German text has the placeholders of its English text', () => {
  expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
});

test.each([
  ['van', 'white', 'Weißer Transporter'],
  ['car', 'silver', 'Silbernes Auto'],
])('inflects the German colour of a %s', (vehicleType, vehicleColour, expectedText) => {
  expect(describeVehicle({ vehicleType, vehicleColour }, createI18n(['de']).t)).toBe(expectedText);
});
