import { createHash } from 'node:crypto';

import { evaluateOnDevice, expect, test, uploadPhotos } from '../support';
import { attachTranscript, openReportExport, printDocument, scanQrCode, shareFile } from '../support/reportExport';

const MIXED_TEXT = `Too close 🚲 Łódź <b>& Слишком близко 太近了 <script>document.body.remove()</script><img src="x"></p>`;
const PAGE_FOOTER_PATTERN = /^\d+ \/ \d+\s*Sightline · \d{6}-\w{5}/;

/** Each sentence has its own number, so that no missing part can go unnoticed. */
function createLongText(label: string, characterCount: number): string {
  const sentences = Array.from({ length: 100 }, (_, index) => `${label} ${index}: the van came closer and cut in.`);
  return `${[...`${MIXED_TEXT}\n${'W'.repeat(120)}\n${sentences.join(' ')}`].slice(0, characterCount - 1).join('')}.`;
}

/** Line and page breaks add white space anywhere. */
function removeWhiteSpace(text: string): string {
  return text.replace(/\s/g, '');
}

test('the largest report prints completely, with its markup as text', async ({
  user,
  createAccount,
  photos,
  plate,
  t,
}) => {
  const description = createLongText('Description', 4000);
  const transcripts = ['First', 'Second', 'Third'].map((name) => createLongText(`${name} recording`, 1200));
  const statements = ['A', 'B', 'C', 'D', 'E'].map((name) => createLongText(`Statement ${name}`, 2000));
  const matchDescription = `Tailgated me along the whole street. ${MIXED_TEXT}`;
  const report = await user.createReport({ description, plate, seekWitnesses: true });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos);
  for (const transcript of transcripts) {
    await attachTranscript(user, report, transcript);
  }
  for (const [index, statement] of statements.entries()) {
    const witness = await createAccount();
    const { data: offer } = await witness.api.post(`/reports/${report.id}/offers`, { statement });
    await uploadPhotos(witness, `/offers/${offer.id}/photos`, photos.slice(0, index % 4));
    await witness.createReport({ plate, description: matchDescription, shareDescriptionWithMatches: index === 0 });
  }
  await openReportExport(user.page, report, t);
  await user.page.getByLabel('Licence plate').fill(plate);
  await user.page.getByLabel('Street or landmark').fill('High Street, by the bridge');

  const { page, pageTexts } = await printDocument(user.page, t);

  const printedText = removeWhiteSpace(pageTexts.map((text) => text.replace(PAGE_FOOTER_PATTERN, '')).join(''));
  for (const expected of [plate, description, ...transcripts, ...statements, matchDescription, 'Exhibit 6']) {
    expect(printedText).toContain(removeWhiteSpace(expected));
  }
  await expect(page.locator('script, b, img[src="x"]')).toHaveCount(0);
});

for (const locale of ['en-GB', 'de-DE']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a minimal report prints in the language of the phone', async ({ user, t }) => {
      const report = await user.createReport({ description: 'Ran a red light.', vehicleColour: null });
      await openReportExport(user.page, report, t);

      const { pageTexts } = await printDocument(user.page, t);

      for (const expected of [t('pdf.title'), report.caseNumber, report.description, t('pdf.declaration.signature')]) {
        expect(pageTexts.join('\n')).toContain(expected);
      }
    });
  });
}

test('a shared photo has the hash that the PDF and the verification page show', async ({ user, photos, t }) => {
  const report = await user.createReport();
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos.slice(0, 2));
  await openReportExport(user.page, report, t);

  const photo = await shareFile(user.page.getByRole('button', { name: 'Exhibit 2 in full size' }));
  const printedDocument = await printDocument(user.page, t);

  const sha256 = createHash('sha256').update(photo.content).digest('hex');
  expect(printedDocument.pageTexts.join('\n')).toMatch(new RegExp(`Exhibit 2 · ${photo.name}.*\\sSHA-256 ${sha256}`));
  await printedDocument.page.goto(await scanQrCode(printedDocument));
  await expect(printedDocument.page.getByText(sha256)).toBeVisible();
});

test('the QR code opens the verification page until the link is revoked', async ({ user, request, t }) => {
  const report = await user.createReport();
  await openReportExport(user.page, report, t);
  const url = await scanQrCode(await printDocument(user.page, t));
  expect(await (await request.get(url)).text()).toContain(report.caseNumber);

  await user.page.getByRole('button', { name: 'Revoke' }).click();
  await user.page.getByRole('button', { name: 'Revoke link' }).click();

  await expect(user.page.getByText('Link revoked')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test('a copied link opens the verification page until the report is deleted', async ({ user, request, t }) => {
  const report = await user.createReport();
  await openReportExport(user.page, report, t);
  await user.page.getByRole('button', { name: 'Create link' }).click();
  await expect(user.page.getByText('Link copied')).toBeVisible();
  const url = await evaluateOnDevice(user.page, (device) => device.clipboard.text!);
  expect(await scanQrCode(await printDocument(user.page, t))).toBe(url);
  expect((await request.get(url)).status()).toBe(200);

  await user.api.delete(`/reports/${report.id}`);

  expect((await request.get(url)).status()).toBe(404);
});
