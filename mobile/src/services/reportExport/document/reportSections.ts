import { renderSVG } from 'uqr';

import {
  type DocumentContext,
  type DocumentSection,
  renderFieldTable,
  renderFillableText,
  renderUserText,
} from './elements';
import type { ExportFields, ReportDocument } from '../../../types/reportExport';
import { html, type HtmlContent, SafeHtml } from '../../../utils/html';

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
  const coordinates = { lat: source.lat.toFixed(5), lng: source.lng.toFixed(5) };
  return {
    title: t('pdf.incident.title'),
    content: renderFieldTable([
      [t('pdf.incident.time'), html`<strong>${formatInstant(source.occurredAt)}</strong>`],
      [t('pdf.incident.coordinates'), t('pdf.incident.coordinatesValue', coordinates)],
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
  const { vehicleType, vehicleColour } = reportDocument.source;
  return {
    title: t('pdf.vehicle.title'),
    content: renderFieldTable([
      [t('pdf.vehicle.plate'), renderPlate(reportDocument, context)],
      [t('pdf.vehicle.type'), t(`vehicles.names.${vehicleType}`)],
      [t('pdf.vehicle.colour'), vehicleColour ? t(`vehicles.colours.${vehicleColour}`) : t('pdf.notRecorded')],
      [t('pdf.vehicle.driver'), renderFillableText(reportDocument.fields.driverDescription, 2)],
    ]),
  };
}

export function buildDescriptionSection(description: string, { t }: DocumentContext): DocumentSection {
  return { title: t('pdf.descriptionTitle'), content: html`<div class="block">${renderUserText(description)}</div>` };
}

export function buildRecordSection({ source, exportedAt }: ReportDocument, context: DocumentContext): DocumentSection {
  const { t, formatInstant } = context;
  const { report, createdAt } = source;
  const history: [string, string][] = report
    ? [
        [t('pdf.record.received'), formatInstant(createdAt)],
        [
          t('pdf.record.edited'),
          report.contentEditedAt ? formatInstant(report.contentEditedAt) : t('pdf.record.never'),
        ],
      ]
    : [[t('pdf.record.started'), formatInstant(createdAt)]];
  return {
    title: t('pdf.record.title'),
    content: html`<div class="unbroken">
      ${renderFieldTable([...history, [t('pdf.record.exported'), formatInstant(exportedAt)]])}
    </div>`,
  };
}

export function buildVerificationSection(url: string, { t }: DocumentContext): DocumentSection {
  return {
    title: t('pdf.verification.title'),
    content: html`<div class="block unbroken verification">
      ${new SafeHtml(renderSVG(url, { ecc: 'M', border: QR_QUIET_ZONE }))}
      <div>
        <p>${t('pdf.verification.explanation')}</p>
        <a href="${url}"><code>${url}</code></a>
      </div>
    </div>`,
  };
}

export function buildDeclarationSection({ t }: DocumentContext): DocumentSection {
  return {
    title: t('pdf.declaration.title'),
    content: html`<div class="block unbroken">
      <p>${t('pdf.declaration.text')}</p>
      <div class="signatures note">
        <p>${t('pdf.declaration.placeAndDate')}</p>
        <p>${t('pdf.declaration.signature')}</p>
      </div>
    </div>`,
  };
}
