import { Html } from './html';

/** Black and grey only, so that the statement survives a photocopier. */
export const STYLE = new Html(`
  @page { margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
  body { margin: 0; color: #000; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
  h1 { margin: 0 0 4pt; font-size: 21pt; }
  h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
  h3 { margin: 10pt 0 2pt; font-size: 10pt; break-after: avoid; }
  p, ul { margin: 3pt 0; }
  .summary { break-after: page; font-size: 11pt; }
  .summary table { font-size: 11pt; }
  .owed { margin: 16pt 0; padding: 10pt 12pt; border: 1.5pt solid #000; }
  .owed strong { display: block; font-size: 26pt; line-height: 1.2; }
  .quiet { color: #444; font-size: 0.92em; }
  .note { white-space: pre-line; overflow-wrap: anywhere; font-style: italic; }
  .whole { white-space: nowrap; }
  article { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td { padding: 2.5pt 4pt; border-bottom: 0.5pt solid #aaa; text-align: left; vertical-align: top; }
  th { border-bottom: 1.2pt solid #000; vertical-align: bottom; }
  .figures { text-align: right; }
  td.figures { white-space: nowrap; }
  .total td { border-top: 1.2pt solid #000; border-bottom: 0; font-weight: 700; }
`);
