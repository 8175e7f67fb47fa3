import type { i18n } from 'i18next';

import { type DocumentContext, type DocumentSection, renderSection } from './elements';
import {
  buildContactSection,
  buildExhibitSection,
  buildMatchSection,
  buildStatementSection,
  buildTranscriptSection,
} from './evidenceSections';
import {
  buildDeclarationSection,
  buildDescriptionSection,
  buildIncidentSection,
  buildRecordSection,
  buildReporterSection,
  buildVehicleSection,
} from './reportSections';
import { documentStyles, pageFooterStyles } from '../../../styles/documentStyles';
import { markPaths } from '../../../styles/mark';
import type { ReportDocument } from '../../../types/reportExport';
import { html, SafeHtml } from '../../../utils/html';
import { createTimeFormatter } from '../../../utils/timeFormatter';
import { getUtcOffset, toIncidentTimestamp } from '../../../utils/timestamps';

function buildSections(reportDocument: ReportDocument, context: DocumentContext): DocumentSection[] {
  const { source, fields, exhibits, recordings, statements, matches, contacts } = reportDocument;
  return [
    buildReporterSection(fields, context),
    buildIncidentSection(reportDocument, context),
    buildVehicleSection(reportDocument, context),
    buildDescriptionSection(source.description, context),
    exhibits && buildExhibitSection(exhibits, source, context),
    recordings && buildTranscriptSection(recordings, context),
    statements && buildStatementSection(statements, context),
    matches && buildMatchSection(matches, context),
    contacts && buildContactSection(contacts, reportDocument, context),
    buildRecordSection(reportDocument, context),
    buildDeclarationSection(source.occurredAt, context),
  ].filter((section) => section !== null);
}

/** Chromium (Android) prints these margin boxes on every page, and WebKit (iOS) ignores them. */
function renderPageFooter(caseNumber: string): SafeHtml {
  // prettier-ignore
  return html`<style>
    @page {
      @bottom-left { content: 'Sightline · ${caseNumber}'; ${pageFooterStyles} }
      @bottom-right { content: counter(page) ' / ' counter(pages); ${pageFooterStyles} }
    }
  </style>`;
}

function renderHeader(caseNumber: string, { t }: DocumentContext): SafeHtml {
  return html`<header>
    <div>
      <p class="brand">
        <svg viewBox="0 20 100 60"><path fill-rule="evenodd" d="${markPaths.eye}${markPaths.centerLine}" /></svg>
        Sightline
      </p>
      <h1>${t('pdf.title')}</h1>
    </div>
    <div class="case-number">
      <p class="note">${t('pdf.caseNumber')}</p>
      <strong>${caseNumber}</strong>
    </div>
  </header>`;
}

/** Returns the HTML of the PDF. It runs no script and loads nothing. */
export function renderDocument(reportDocument: ReportDocument, i18n: i18n, uses24HourClock: boolean): string {
  const { t } = i18n;
  const { report, occurredAt } = reportDocument.source;
  const { formatFullDateAndTime } = createTimeFormatter(i18n, uses24HourClock);
  const caseNumber = report?.caseNumber ?? t('pdf.notUploaded');

  function formatInstant(instant: string): string {
    const timestamp = toIncidentTimestamp(instant, occurredAt);
    return `${formatFullDateAndTime(timestamp)} (UTC${getUtcOffset(timestamp)})`;
  }

  const context = { t, formatInstant };
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${t('pdf.title')} · ${caseNumber}</title>
        <style>
          ${new SafeHtml(documentStyles)}
        </style>
        ${renderPageFooter(caseNumber)}
      </head>
      <body>
        ${renderHeader(caseNumber, context)} ${!report && html`<p class="pending">${t('pdf.pendingNotice')}</p>`}
        ${buildSections(reportDocument, context).map(renderSection)}
      </body>
    </html>`.markup;
}
