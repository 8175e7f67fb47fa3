import { loadDocument } from '../../../src/services/reportExport/loadDocument';
import { createReportSource } from '../../../src/utils/exportSource';
import { apiMock } from '../../support/apiMock';
import { buildMatch, buildPage, buildReport } from '../../support/factories';
import { createSignedInServices } from '../../support/signedInServices';

const photo = { id: 'photo-1', width: 2800, height: 2100 };
const report = buildReport({ photos: [photo], matchCount: 3, offerCount: 3 });
const source = createReportSource(report, { plate: null, uploads: [], voiceNotes: [] });
let account;

beforeEach(async () => {
  ({ account } = await createSignedInServices());
  account.adapters.fileTransfer.handleDownload = () => ({ status: 200, content: JSON.stringify(photo) });
});

function mockOneItemPerPage(url, items) {
  apiMock.onGet(url).reply(({ params }) => {
    const index = Number(params.cursor ?? 0);
    return [200, buildPage([items[index]], { nextCursor: index + 1 < items.length ? String(index + 1) : null })];
  });
}

test('matches of all pages are listed in the order of their incidents', async () => {
  const times = ['2027-01-03T10:00:00Z', '2027-01-01T10:00:00Z', '2027-01-02T10:00:00Z'];
  mockOneItemPerPage(
    '/reports/report-1/matches',
    times.map((occurredAt) => buildMatch({ occurredAt })),
  );

  const { matches } = await loadDocument(account, source, { sections: { matches: true } });

  expect(matches.map(({ occurredAt }) => occurredAt)).toEqual([times[1], times[2], times[0]]);
});

test('statements of all pages are listed by witness number', async () => {
  mockOneItemPerPage(
    '/reports/report-1/offers',
    [3, 2, 1].map((witnessNumber) => ({ witnessNumber, photos: [] })),
  );

  const { statements } = await loadDocument(account, source, { sections: { statements: true } });

  expect(statements.map(({ witnessNumber }) => witnessNumber)).toEqual([1, 2, 3]);
});

test('only the revealed contact details of this report are included', async () => {
  mockOneItemPerPage('/contact-requests', [
    { reportId: 'report-2', otherDetail: 'walker@example.org' },
    { reportId: 'report-1', otherDetail: null },
    { reportId: 'report-1', otherDetail: 'witness@example.org' },
  ]);

  const { contacts } = await loadDocument(account, source, { sections: { contacts: true } });

  expect(contacts).toEqual([{ reportId: 'report-1', otherDetail: 'witness@example.org' }]);
});

test('sections that are switched off are neither requested nor included', async () => {
  const reportDocument = await loadDocument(account, source, { sections: {} });

  expect(reportDocument).toMatchObject({
    exhibits: null,
    statements: null,
    matches: null,
    contacts: null,
    verificationUrl: null,
  });
  expect(apiMock.history).toHaveLength(0);
});

test('a photo is embedded as a reduced copy that leaves no file behind', async () => {
  const { exhibits } = await loadDocument(account, source, { sections: { photos: true } });

  expect(JSON.parse(atob(exhibits[0].imageUri.split(',')[1]))).toMatchObject({ width: 1400, height: 1050 });
  expect([...account.adapters.files.contents.keys()]).not.toContainEqual(expect.stringMatching(/\.jpg$/));
});

test.each(['photos', 'statements'])('a photo that fails to download rejects the export of %s', async (section) => {
  mockOneItemPerPage('/reports/report-1/offers', [{ witnessNumber: 1, photos: [photo] }]);
  account.adapters.fileTransfer.handleDownload = () => ({ status: 503, content: '' });

  await expect(loadDocument(account, source, { sections: { [section]: true } })).rejects.toMatchObject({ status: 503 });
});
