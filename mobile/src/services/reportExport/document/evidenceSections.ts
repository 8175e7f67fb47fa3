import { type DocumentContext, type DocumentSection, renderFieldTable, renderUserText } from './elements';
import type { ContactRequest, Match } from '../../../types/api';
import type { ExportSource, PhotoExhibit, ReportDocument, WitnessStatement } from '../../../types/reportExport';
import { formatDuration } from '../../../utils/duration';
import { html, type HtmlContent, type SafeHtml } from '../../../utils/html';
import { describeVehicle } from '../../../utils/vehicles';
import { getPhotoFileName } from '../fileNames';

function renderQuotation(title: string, detail: string, content: HtmlContent): SafeHtml {
  return html`<div class="block">
    <h3>${title} <span class="note">· ${detail}</span></h3>
    <blockquote>${content}</blockquote>
  </div>`;
}

export function buildExhibitSection(
  exhibits: PhotoExhibit[],
  source: ExportSource,
  { t, formatInstant }: DocumentContext,
): DocumentSection {
  const figures = exhibits.map(({ photo, imageUri }, index) => {
    const label = t('pdf.exhibits.label', { number: index + 1 });
    const isUploaded = 'sha256' in photo;
    const status = isUploaded ? t('pdf.received', { time: formatInstant(photo.createdAt) }) : t('pdf.notUploaded');
    return html`<figure class="block exhibit">
      <img src="${imageUri}" alt="${label}" />
      <figcaption>
        <p><strong>${label}</strong> <span class="note">· ${getPhotoFileName(source, index)} · ${status}</span></p>
        ${isUploaded && html`<code>SHA-256 ${photo.sha256}</code>`}
      </figcaption>
    </figure>`;
  });
  return { title: t('pdf.exhibits.title'), note: t('pdf.exhibits.note'), content: figures };
}

export function buildTranscriptSection(
  recordings: ExportSource['recordings'],
  { t }: DocumentContext,
): DocumentSection {
  return {
    title: t('pdf.transcripts.title'),
    note: t('pdf.transcripts.note'),
    content: recordings.map(({ durationSec, transcript }, index) =>
      renderQuotation(
        t('pdf.transcripts.label', { number: index + 1 }),
        t('pdf.transcripts.duration', { duration: formatDuration(durationSec) }),
        transcript ? renderUserText(transcript) : html`<p class="note">${t('pdf.transcripts.missing')}</p>`,
      ),
    ),
  };
}

export function buildStatementSection(statements: WitnessStatement[], context: DocumentContext): DocumentSection {
  const { t, formatInstant } = context;
  const quotations = statements.map(({ witnessNumber, createdAt, statement, imageUris }) => {
    const figures = imageUris.map((imageUri, index) => {
      const label = t('pdf.statements.photoLabel', { witnessNumber, number: index + 1 });
      return html`<figure class="witness-photo">
        <img src="${imageUri}" alt="${label}" />
        <figcaption class="note">${label}</figcaption>
      </figure>`;
    });
    return renderQuotation(
      t('pdf.statements.label', { number: witnessNumber }),
      t('pdf.received', { time: formatInstant(createdAt) }),
      [renderUserText(statement), figures],
    );
  });
  return {
    title: t('pdf.statements.title'),
    note: statements.length > 0 ? t('pdf.statements.note') : t('pdf.none'),
    content: quotations,
  };
}

export function buildMatchSection(matches: Match[], { t, formatInstant }: DocumentContext): DocumentSection {
  const rowGroups = matches.map(
    (match, index) =>
      html`<tbody>
        <tr class="facts">
          <td><strong>${index + 1}</strong></td>
          <td>${t(`match.reasons.${match.reason}`)}</td>
          <td>${formatInstant(match.occurredAt)}</td>
          <td>${t(`match.distanceBands.${match.distanceBand}`)}</td>
          <td>${describeVehicle(match, t)}</td>
        </tr>
        ${
          match.description &&
          html`<tr class="description">
            <td></td>
            <td colspan="4"><blockquote>${renderUserText(match.description)}</blockquote></td>
          </tr>`
        }
      </tbody>`,
  );
  const columns = ['number', 'reason', 'time', 'distance', 'vehicle'] as const;
  const table = html`<table class="matches">
    <thead>
      <tr>
        ${columns.map((column) => html`<th scope="col">${t(`pdf.matches.columns.${column}`)}</th>`)}
      </tr>
    </thead>
    ${rowGroups}
  </table>`;
  return {
    title: t('pdf.matches.title'),
    note: matches.length > 0 ? t('pdf.matches.note') : t('pdf.none'),
    content: matches.length > 0 && table,
  };
}

export function buildContactSection(
  contacts: ContactRequest[],
  { statements, matches }: ReportDocument,
  { t }: DocumentContext,
): DocumentSection {
  /** Refers to the person's statement or match by its number, if the document contains it. */
  function getLabel({ offerId, matchId }: ContactRequest): string {
    if (offerId) {
      const statement = statements?.find(({ id }) => id === offerId);
      return statement ? t('pdf.statements.label', { number: statement.witnessNumber }) : t('pdf.contacts.witness');
    }
    const matchIndex = (matches ?? []).findIndex(({ id }) => id === matchId);
    return matchIndex >= 0 ? t('pdf.contacts.matchAuthor', { number: matchIndex + 1 }) : t('pdf.contacts.reporter');
  }

  return {
    title: t('pdf.contacts.title'),
    note: contacts.length > 0 ? t('pdf.contacts.note') : t('pdf.none'),
    content: renderFieldTable(contacts.map((contact) => [getLabel(contact), contact.otherDetail])),
  };
}
