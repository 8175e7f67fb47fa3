import { createContactUrl, isValidContactDetail, normalizeContactDetail } from '../../src/utils/contactDetails';

test.each([
  [' rider@example.org ', 'rider@example.org'],
  ['mailto:rider@example.org', 'rider@example.org'],
  ['\u202A+49\u00A0151\u20112345678\u202C', '+49 151-2345678'],
  ['０１５１ ２３４５６７８', '0151 2345678'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeContactDetail(text)).toBe(expected);
});

test.each([
  ['email', 'Rider+witness@Example.ORG'],
  ['email', 'radler@münchen.example.org'],
  ['phone', '030 / 123 45 67'],
  ['phone', '(+49) 151–2345678'],
  ['phone', '+44 (0)20 7946 0000'],
  ['phone', '06.12.34.56.78'],
])('accepts the %s %j', (kind, text) => {
  expect(isValidContactDetail(kind, text)).toBe(true);
});

test.each([
  ['email', ''],
  ['email', 'rider@example'],
  ['email', 'rider@example,org'],
  ['email', 'rider@example.org, walker@example.org'],
  ['phone', '123456'],
  ['phone', '1234567890123456'],
  ['phone', '*21*01512345678#'],
])('refuses the %s %j', (kind, text) => {
  expect(isValidContactDetail(kind, text)).toBe(false);
});

test.each([
  ['(030) 123 45-67', 'tel:0301234567'],
  ['+49 (0)30 1234567', 'tel:+49301234567'],
  ['+49 (030) 1234567', 'tel:+49301234567'],
  ['rider@example.org', 'mailto:rider@example.org'],
])('links %j to %j', (detail, expected) => {
  expect(createContactUrl(detail)).toBe(expected);
});

test('an address cannot add headers to the mailto URL', () => {
  expect(createContactUrl('rider?bcc=driver@example.org')).toBe('mailto:rider%3Fbcc%3Ddriver@example.org');
});
