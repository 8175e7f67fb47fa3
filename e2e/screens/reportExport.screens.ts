import { captureScreen, expect, launchApp, setAirplaneMode, test, uploadPhotos } from '../support';
import { attachTranscript, openReportExport } from '../support/reportExport';

test('export of a report', async ({ user, page, createAccount, photos, plate, t }) => {
  const scrollToSection = (name: string) =>
    page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
  const report = await user.createReport({ plate, seekWitnesses: true });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos.slice(0, 2));
  await attachTranscript(user, report, 'A white van passed so close that the mirror nearly hit my arm.');
  const witness = await createAccount();
  await witness.createReport({ plate });
  await witness.api.post(`/reports/${report.id}/offers`, { statement: 'I was at the bus stop and saw the van.' });

  await openReportExport(page, report, t);
  await captureScreen(page, 'export');

  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('B');
  await page.getByRole('button', { name: t('reportExport.sharePdf') }).click();
  await expect(page.getByText(t('errors.invalid_plate'))).toBeVisible();
  await captureScreen(page, 'export-invalid-plate');
  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill(plate);
  await scrollToSection(t('reportExport.incident.section'));
  await captureScreen(page, 'export-details');

  await page.getByRole('button', { name: t('reportExport.link.create') }).click();
  await expect(page.getByText(t('reportExport.link.copied'))).toBeVisible();
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: t('reportExport.sharePdf') }).click();
  await expect(page.getByText(t('reportExport.offline'))).toBeVisible();
  await scrollToSection(t('reportExport.files.section'));
  await captureScreen(page, 'export-files-offline');
});

test('export of a pending draft', async ({ user: { page }, t }) => {
  await launchApp(page);
  await page
    .getByRole('button', { name: t('home.recordIncident') })
    .first()
    .click();
  await setAirplaneMode(page, true);
  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('B-AB 123');
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill('Pulled out without looking.');
  await page.getByRole('button', { name: t('reportForm.save') }).click();
  await page.getByRole('button', { name: t('drafts.viewReport') }).click();

  await page.getByRole('button', { name: t('report.export') }).click();

  await expect(page.getByText(t('reportExport.draftNote'))).toBeVisible();
  await captureScreen(page, 'export-draft');
});
