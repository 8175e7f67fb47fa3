import type { i18n } from 'i18next';

import { renderDocument } from './document/renderDocument';
import { getPdfFileName } from './fileNames';
import { loadDocument } from './loadDocument';
import type { ExportOptions, ExportSource } from '../../types/reportExport';
import type { AccountData } from '../account';

export async function sharePdf(
  account: AccountData,
  { source, options, i18n }: { source: ExportSource; options: ExportOptions; i18n: i18n },
): Promise<void> {
  const { documents, files, locale } = account.adapters;
  const markup = renderDocument(await loadDocument(account, source, options), i18n, locale.uses24HourClock);
  const path = account.storage.getCachePath(getPdfFileName(source));
  await files.importFile(await documents.printToPdf(markup), path);
  await documents.shareFile(path, 'application/pdf');
}
