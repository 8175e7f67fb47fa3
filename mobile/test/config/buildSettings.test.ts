import { readReleaseSettings } from '../../config/buildSettings';

const ENVIRONMENT = {
  API_URL: 'https://api.example.org',
  OPERATOR_EMAIL: 'operator@example.org',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

test('white space and a trailing slash are removed from API_URL', () => {
  const settings = readReleaseSettings({ ...ENVIRONMENT, API_URL: ' https://example.org/api/ ' });

  expect(settings.apiUrl).toBe('https://example.org/api');
});

test.each([
  ['API_URL', undefined],
  ['API_URL', 'http://api.example.org'],
  ['API_URL', 'api.example.org'],
  ['API_URL', 'https://api.example.org:port'],
  ['API_URL', 'https://api.example.org?key=1'],
  ['OPERATOR_EMAIL', undefined],
  ['OPERATOR_EMAIL', 'operator'],
  ['GOOGLE_MAPS_IOS_KEY', ' '],
  ['GOOGLE_MAPS_ANDROID_KEY', undefined],
])('%s=%s fails with the name of the variable', (name, value) => {
  expect(() => readReleaseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must be`);
});

test('one error names every missing variable', () => {
  expect(() => readReleaseSettings({})).toThrow(/API_URL.*OPERATOR_EMAIL.*IOS_KEY.*ANDROID_KEY/s);
});
