import { lightColors as colors } from './colors';

/** The style sheet of the PDF. The `Documents` adapter sets the page size and margins. */
export const documentStyles = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    color: ${colors.text};
    font: 10pt/1.45 Helvetica, Arial, sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
  }

  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 16pt;
    padding: 0 1pt 10pt 0;
    border-bottom: 2pt solid ${colors.primary};
  }
  h1 { margin-top: 8pt; font-size: 20pt; line-height: 1.2; }
  .brand { display: flex; align-items: center; gap: 6pt; color: ${colors.primary}; font-weight: bold; }
  .brand svg { width: 26pt; height: 16pt; fill: currentColor; }
  .case-number { flex: none; padding: 6pt 10pt; border: 1pt solid ${colors.text}; }
  .case-number strong { font-size: 14pt; }
  .pending { margin-top: 10pt; padding: 7pt 10pt; border: 1pt solid; background: ${colors.warningContainer}; }

  section { margin-top: 12pt; }
  h2 { padding: 3pt 6pt; background: ${colors.surfaceMuted}; font-size: 11pt; }
  h2 .number { display: inline-block; min-width: 16pt; color: ${colors.primary}; }
  h3 { font-size: 10pt; }
  h2, h3, .lead { break-after: avoid; }
  tr, figure, .avoid-page-break { break-inside: avoid; }
  .block { padding: 6pt 6pt 0; }
  .block + .block { padding-top: 9pt; }
  .note { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: normal; }
  .user-text { white-space: pre-wrap; }
  blockquote { margin-top: 3pt; padding-left: 8pt; border-left: 1.5pt solid ${colors.outline}; }
  code { font: 8pt/1.5 Menlo, 'Liberation Mono', monospace; }
  a { color: inherit; text-decoration: none; }

  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3pt 6pt; text-align: left; vertical-align: top; }
  th { color: ${colors.textSecondary}; font-size: 9pt; font-weight: normal; line-height: 14.5pt; }
  .fields th { width: 140pt; }
  .fields tr, .matches tbody, .matches thead { border-bottom: 0.5pt solid ${colors.divider}; }
  .matches th, .matches .facts td { overflow-wrap: normal; }
  .matches .facts td { font-size: 9pt; }
  .matches .description { break-inside: auto; }
  .matches .description td { padding-top: 0; }
  .blank-line { height: 17pt; border-bottom: 0.75pt dotted ${colors.textSecondary}; }
  .plate { display: inline-block; padding: 0 6pt; border: 1pt solid; border-radius: 2pt; font-size: 12pt; }

  .exhibit img { display: block; width: 100%; height: 70mm; object-fit: contain; background: ${colors.background}; }
  figcaption { padding-top: 3pt; }
  .witness-photo { display: inline-block; width: 33.3%; padding: 6pt 6pt 0 0; vertical-align: top; }
  .witness-photo img { display: block; max-width: 100%; max-height: 55mm; }

  .verification { display: flex; align-items: center; }
  .verification svg { flex: none; width: 36mm; height: 36mm; shape-rendering: crispEdges; }
  .verification-url { display: block; padding: 0 6pt; }
  .signatures { display: flex; gap: 24pt; margin-top: 30pt; }
  .signatures p { flex: 1; padding-top: 2pt; border-top: 0.75pt solid ${colors.text}; }
`;

export const pageFooterStyles = `color: ${colors.textSecondary}; font: 8pt Helvetica, Arial, sans-serif;`;
