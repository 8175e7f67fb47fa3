import { renderSVG } from 'uqr';

import {
  type DocumentContext,
  type DocumentSection,
  type Field,
  renderFieldTable,
  renderFillableText,
  renderUserText,
} from './elements';
import type { ExportFields, ReportDocument } from '../../../types/reportExport';
import { formatCoordinates } from '../../../utils/geo';
import { html, type HtmlContent, SafeHtml } from '../../../utils/html';
import { describeVehicle } from '../../../utils/vehicles';

/** The QR code standard demands a margin of four modules. */
const QR_QUIET_ZONE = 4;

export function buildReporterSection(fields: ExportFields, { t }: DocumentContext): DocumentSection {
  return {
    title: t('pdf.reporter.title'),
    content: renderFieldTable([
      [t('pdf.reporter.name'), renderFillableText(fields.name)],
      [t('pdf.reporter.address'), renderFillableText(fields.address, 2)],
      [t('pdf.reporter.phone'), renderFillableText(fields.phone)],
    ]),
  };
}

export function buildIncidentSection({ source, fields }: ReportDocument, context: DocumentContext): DocumentSection {
  const { t, formatInstant } = context;
  const coordinates = formatCoordinates(source);
  return {
    title: t('pdf.incident.title'),
    content: renderFieldTable([
      [t('pdf.incident.time'), html`<strong>${formatInstant(source.occurredAt)}</strong>`],
      [t('pdf.incident.coordinates'), t('pdf.incident.coordinatesValue', { coordinates })],
      [t('pdf.incident.landmark'), renderFillableText(fields.landmark)],
    ]),
  };
}

function renderPlate({ source, fields }: ReportDocument, { t }: DocumentContext): HtmlContent {
  if (!source.hasPlate) {
    return t('pdf.notRecorded');
  }
  const plate = (source.plate ?? fields.plate).trim().toUpperCase();
  return plate ? html`<strong class="plate">${plate}</strong>` : renderFillableText('');
}

export function buildVehicleSection(reportDocument: ReportDocument, context: DocumentContext): DocumentSection {
  const { t } = context;
  return {
    title: t('pdf.vehicle.title'),
    content: renderFieldTable([
      [t('pdf.vehicle.plate'), renderPlate(reportDocument, context)],
      [t('pdf.vehicle.description'), describeVehicle(reportDocument.source, t)],
      [t('pdf.vehicle.driver'), renderFillableText(reportDocument.fields.driverDescription, 2)],
    ]),
  };
}

export function buildDescriptionSection(description: string, { t }: DocumentContext): DocumentSection {
  return { title: t('pdf.descriptionTitle'), content: html`<div class="block">${renderUserText(description)}</div>` };
}

function renderHistory({ source, exportedAt }: ReportDocument, { t, formatInstant }: DocumentContext): SafeHtml {
  const { report, createdAt } = source;
  const exportField: Field = [t('pdf.record.exported'), formatInstant(exportedAt)];
  if (!report) {
    return renderFieldTable([[t('pdf.record.started'), formatInstant(createdAt)], exportField]);
  }
  return renderFieldTable([
    [t('pdf.record.received'), formatInstant(createdAt)],
    [t('pdf.record.edited'), report.contentEditedAt ? formatInstant(report.contentEditedAt) : t('pdf.record.never')],
    exportField,
  ]);
}

export function buildRecordSection(reportDocument: ReportDocument, context: DocumentContext): DocumentSection {
  const { t } = context;
  const url = reportDocument.verificationUrl;
  const history = renderHistory(reportDocument, context);
  if (!url) {
    return { title: t('pdf.record.title'), avoidsPageBreak: true, content: history };
  }
  const qrCode = new SafeHtml(renderSVG(url, { ecc: 'M', border: QR_QUIET_ZONE }));
  return {
    title: t('pdf.verification.title'),
    avoidsPageBreak: true,
    content: html`<div class="verification">
        <div>
          ${history}
          <p class="block note">${t('pdf.verification.explanation')}</p>
        </div>
        ${qrCode}
      </div>
      <a class="verification-url" href="${url}"><code>${url}</code></a>`,
  };
}

/** It names the incident, because it can be alone on the last page. */
export function buildDeclarationSection(occurredAt: string, { t, formatInstant }: DocumentContext): DocumentSection {
  return {
    title: t('pdf.declaration.title'),
    avoidsPageBreak: true,
    content: html`<div class="block">
      <p>${t('pdf.declaration.text', { time: formatInstant(occurredAt) })}</p>
      <div class="signatures note">
        <p>${t('pdf.declaration.placeAndDate')}</p>
        <p>${t('pdf.declaration.signature')}</p>
      </div>
    </div>`,
  };
}
