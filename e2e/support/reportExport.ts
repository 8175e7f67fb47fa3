import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type Locator, type Page, test } from '@playwright/test';
import type { Report } from '@sightline/mobile/src/types/api';
import type { TFunction } from 'i18next';
import decodeQrCode from 'jsqr';
import { extractText } from 'unpdf';

import type { TestAccount } from './accounts';
import { launchApp } from './device';

/** As on the phone. */
const PAGE_MARGIN = '15mm';
/** The printed size at 200 dpi. */
const QR_CODE_SIZE_PX = 268;

export async function openReportExport(page: Page, report: Report, t: TFunction): Promise<void> {
  await launchApp(page);
  await page.getByRole('button', { name: report.caseNumber }).click();
  await page.getByRole('button', { name: t('report.export') }).click();
}

/** Attaches a recording as another phone would, so this phone has its transcript but not its key. */
export async function attachTranscript(account: TestAccount, report: Report, transcript: string): Promise<void> {
  const { data } = await account.api.post(`/reports/${report.id}/voice`, randomBytes(64), {
    params: { durationSec: 42, encKeyRef: `voice.${report.id}.note.key` },
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  await account.api.patch(`/voice/${data.id}`, { transcript });
}

/** Presses `button` and returns the file that reaches the share sheet. */
export async function shareFile(button: Locator): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download', { timeout: 60_000 }), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export interface PrintedDocument {
  /** The tab that shows the document's HTML. */
  page: Page;
  pageTexts: string[];
}

/** Exports the document, prints it with Chromium into the test's output directory, and reads the PDF back. */
export async function printDocument(appPage: Page, t: TFunction): Promise<PrintedDocument> {
  const { content } = await shareFile(appPage.getByRole('button', { name: t('reportExport.sharePdf') }));
  const page = await appPage.context().newPage();
  await page.setContent(content.toString());
  const pdf = await page.pdf({
    path: test.info().outputPath('report.pdf'),
    format: 'A4',
    margin: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  });
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return { page, pageTexts };
}

export async function scanQrCode({ page }: PrintedDocument): Promise<string> {
  const pixels = await page.locator('.verification svg').evaluate(async (svg, size) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg.outerHTML)}`;
    await image.decode();
    const context = new OffscreenCanvas(size, size).getContext('2d')!;
    context.drawImage(image, 0, 0, size, size);
    return context.getImageData(0, 0, size, size).data;
  }, QR_CODE_SIZE_PX);
  const result = decodeQrCode(new Uint8ClampedArray(pixels), QR_CODE_SIZE_PX, QR_CODE_SIZE_PX);
  if (!result) {
    throw new Error('The QR code of the document could not be decoded');
  }
  return result.data;
}
