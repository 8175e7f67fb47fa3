import type { TFunction } from 'i18next';

import { html, type HtmlContent, type SafeHtml } from '../../../utils/html';

export interface DocumentContext {
  t: TFunction;
  /** Writes an instant in the incident's time zone, with its UTC offset. */
  formatInstant(instant: string): string;
}

export interface DocumentSection {
  title: string;
  /** Explains the content to the reader. */
  note?: string;
  avoidsPageBreak?: boolean;
  content: HtmlContent;
}

export type Field = [label: string, value: HtmlContent];

export function renderSection({ title, note, avoidsPageBreak, content }: DocumentSection, index: number): SafeHtml {
  return html`<section class="${avoidsPageBreak && 'avoid-page-break'}">
    <h2><span class="number">${index + 1}</span> ${title}</h2>
    ${note && html`<p class="block lead note">${note}</p>`} ${content}
  </section>`;
}

/** Keeps the line breaks and the writing direction of `text`. */
export function renderUserText(text: string): SafeHtml {
  return html`<p class="user-text" dir="auto">${text}</p>`;
}

/** Renders `text`, or `lineCount` lines to fill in by hand if it is blank. */
export function renderFillableText(text: string, lineCount = 1): HtmlContent {
  if (text.trim()) {
    return renderUserText(text.trim());
  }
  return Array.from({ length: lineCount }, () => html`<div class="blank-line"></div>`);
}

export function renderFieldTable(fields: Field[]): SafeHtml {
  const rows = fields.map(
    ([label, value]) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="fields">
    ${rows}
  </table>`;
}
