import { createI18n } from '../../../src/services/i18n';
import { renderDocument } from '../../../src/services/reportExport/document/renderDocument';
import { createReportSource } from '../../../src/utils/exportSource';
import { buildMatch, buildReport } from '../../support/factories';

const FIELD_NAMES = ['name', 'address', 'phone', 'plate', 'landmark', 'driverDescription'];
const statement = {
  id: 'offer-1',
  witnessNumber: 2,
  statement: 'I saw it.',
  createdAt: '2027-01-07T08:00:00Z',
  imageUris: [],
};

function renderMarkup({ reportFields, fieldText = '', language = 'en', ...sections } = {}) {
  const reportDocument = {
    source: createReportSource(buildReport(reportFields), { plate: null, uploads: [], voiceNotes: [] }),
    fields: Object.fromEntries(FIELD_NAMES.map((name) => [name, fieldText])),
    exportedAt: '2027-01-09T11:00:00Z',
    exhibits: null,
    recordings: null,
    statements: null,
    matches: null,
    contacts: null,
    verificationUrl: null,
    ...sections,
  };
  return renderDocument(reportDocument, createI18n([language]), true);
}

function renderText(options) {
  return renderMarkup(options)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

test.each([
  ['2027-01-06T00:30:00+01:00', 'Wed 6 Jan 2027, 00:30 (UTC+01:00)'],
  ['2027-01-06T08:05:00+13:00', 'Wed 6 Jan 2027, 08:05 (UTC+13:00)'],
  ['2027-01-06T23:50:00Z', 'Wed 6 Jan 2027, 23:50 (UTC+00:00)'],
  ['2026-10-25T02:55:00+02:00', 'Sun 25 Oct 2026, 02:55 (UTC+02:00)'],
])('an incident at %s is printed in its own offset', (occurredAt, expected) => {
  expect(renderText({ reportFields: { occurredAt } })).toContain(`Date and local time ${expected}`);
});

test('"Last edited" is the last change of the content', () => {
  const reportFields = { contentEditedAt: '2027-01-07T09:00:00Z', updatedAt: '2027-01-08T09:00:00Z' };

  expect(renderText({ reportFields })).toContain('Last edited Thu 7 Jan 2027, 10:00 (UTC+01:00)');
});

test('no text that a person wrote becomes markup', () => {
  const text = '<script>';

  const markup = renderMarkup({
    reportFields: { description: text, hasPlate: true },
    fieldText: text,
    recordings: [{ durationSec: 42, transcript: text }],
    statements: [{ ...statement, statement: text }],
    matches: [buildMatch({ description: text })],
    contacts: [{ offerId: 'offer-1', otherDetail: text }],
  });

  expect(markup).not.toMatch(/<script/i);
  expect(markup.match(/&#60;script&#62;/gi)).toHaveLength(FIELD_NAMES.length + 5);
});

test('each blank field prints as lines to fill in', () => {
  const markup = renderMarkup({ reportFields: { hasPlate: true }, fieldText: ' \n' });

  expect(markup.match(/<td><div class="blank-line">/g)).toHaveLength(FIELD_NAMES.length);
});

test('the coordinates are printed to about a meter', () => {
  expect(renderText({ reportFields: { lat: -33.868819, lng: 151.2 } })).toContain('Coordinates -33.86882, 151.20000');
});

test.each(['en', 'de'])('no translation key or placeholder is printed in %s', (language) => {
  const text = renderText({
    language,
    exhibits: [{ photo: { sha256: 'ab', createdAt: '2027-01-06T16:46:00Z' } }],
    recordings: [{ durationSec: 42, transcript: '' }],
    statements: [{ ...statement, imageUris: ['data:'] }],
    matches: [buildMatch()],
    contacts: [{ matchId: 'match-1' }],
    verificationUrl: 'https://example.org',
  });

  expect(text).not.toMatch(/\b(pdf|match|vehicles|time)\.\w|\{\{/);
});

test('a report without a plate says so', () => {
  expect(renderText()).toContain('Licence plate Not recorded');
});

test('a match shows its reason, rounded time, distance band and vehicle', () => {
  expect(renderText({ matches: [buildMatch()] })).toContain(
    '1 Same plate Mon 28 Dec 2026, 08:05 (UTC+01:00) Over 300 m White van',
  );
});

test('a selected section without content says so', () => {
  expect(renderText({ contacts: [] })).toContain('Contact details of others None when this document was made.');
});

test('a recording without a transcript is still listed', () => {
  expect(renderText({ recordings: [{ durationSec: 42, transcript: '' }] })).toContain(
    'Recording 1 · Length 0:42 min This recording has no transcript.',
  );
});

test.each([
  [{ offerId: 'offer-1' }, 'Witness 2'],
  [{ offerId: 'unlisted-offer' }, 'A witness'],
  [{ matchId: 'match-1' }, 'Author of matching report 1'],
  [{ matchId: 'unlisted-match' }, 'Another reporter'],
])('the contact detail of %j is labelled "%s"', (subject, expectedLabel) => {
  const contacts = [{ ...subject, otherDetail: 'walker@example.org' }];

  expect(renderText({ statements: [statement], matches: [buildMatch()], contacts })).toContain(
    `${expectedLabel} walker@example.org`,
  );
});

test("the document is in the app's language", () => {
  expect(renderText({ language: 'de' })).toContain('Datum und Ortszeit Mi. 6. Jan. 2027, 17:42 (UTC+01:00)');
});
