import { loadPrintImage } from './mediaFiles';
import { obtainVerificationUrl } from './verificationLink';
import type { ContactRequest, Match } from '../../types/api';
import { listContactRequests, listReceivedOffers, listReportMatches } from '../../types/api/sdk.gen';
import type {
  ExportOptions,
  ExportSection,
  ExportSource,
  PhotoExhibit,
  ReportDocument,
  WitnessStatement,
} from '../../types/reportExport';
import { listAvailableSections } from '../../utils/exportSource';
import { fetchAllItems } from '../../utils/pagination';
import type { AccountData } from '../account';

// Images are loaded one after another, since each is decoded at its full size.
async function loadExhibits(account: AccountData, source: ExportSource): Promise<PhotoExhibit[]> {
  const exhibits: PhotoExhibit[] = [];
  for (const photo of source.photos) {
    exhibits.push({ photo, imageUri: await loadPrintImage(account, photo) });
  }
  return exhibits;
}

async function loadStatements(account: AccountData, reportId: string): Promise<WitnessStatement[]> {
  const offers = await fetchAllItems((request) => listReceivedOffers({ ...request, path: { id: reportId } }));
  const statements: WitnessStatement[] = [];
  for (const offer of offers) {
    const imageUris: string[] = [];
    for (const photo of offer.photos) {
      imageUris.push(await loadPrintImage(account, photo));
    }
    statements.push({ ...offer, imageUris });
  }
  return statements.sort((a, b) => a.witnessNumber - b.witnessNumber);
}

async function loadMatches(reportId: string): Promise<Match[]> {
  const matches = await fetchAllItems((request) => listReportMatches({ ...request, path: { id: reportId } }));
  return matches.sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
}

async function loadContacts(reportId: string): Promise<ContactRequest[]> {
  const requests = await fetchAllItems((request) => listContactRequests(request));
  return requests.filter((request) => request.reportId === reportId && request.otherDetail !== null);
}

/** Rejects if any part of a selected section cannot be loaded, so a document is never incomplete. */
export async function loadDocument(
  account: AccountData,
  source: ExportSource,
  { sections, ...fields }: ExportOptions,
): Promise<ReportDocument> {
  const { report } = source;
  const availableNames = listAvailableSections(source).map(({ name }) => name);
  const isSelected = (name: ExportSection): boolean => sections[name] && availableNames.includes(name);
  return {
    source,
    fields,
    exportedAt: new Date().toISOString(),
    recordings: isSelected('transcripts') ? source.recordings : null,
    exhibits: isSelected('photos') ? await loadExhibits(account, source) : null,
    statements: report && isSelected('statements') ? await loadStatements(account, report.id) : null,
    matches: report && isSelected('matches') ? await loadMatches(report.id) : null,
    contacts: report && isSelected('contacts') ? await loadContacts(report.id) : null,
    verificationUrl: report && isSelected('verificationLink') ? await obtainVerificationUrl(account, report.id) : null,
  };
}
