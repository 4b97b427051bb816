import { PAGE_MARGIN } from './pageSetup';

const TEAL = '#14555a';
const MUTED = '#566365';
const SANS = `-apple-system, 'Helvetica Neue', 'Segoe UI', Roboto, 'Noto Sans', Arial, sans-serif`;
const SERIF = `'Iowan Old Style', Georgia, 'Noto Serif', serif`;

// Nothing depends on a background colour, since print dialogs drop those by default.
// The page's size is the printer's. The empty top box keeps a browser's own header off.
// The tables in .items run on as one, except in WebKit, where each takes a page: see splitRows.
export const PAPER_STYLES = `
@page {
  margin: ${PAGE_MARGIN}pt;
  @top-center { content: ''; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${SANS}; color: ${MUTED}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { font: 9.5pt/1.45 ${SANS}; color: #1c2627; }
@media screen { body { max-width: 595pt; margin: auto; padding: ${PAGE_MARGIN}pt; background: #fff; } }

.typed, .text, dd { white-space: pre-line; overflow-wrap: anywhere; }
.typed, .detail, td.text, dd { unicode-bidi: plaintext; text-align: left; }
.muted, .detail, dt { color: ${MUTED}; }
h2, th { font-size: 7.5pt; font-weight: 600; color: ${TEAL}; text-transform: uppercase; letter-spacing: 0.06em; }
h2 { margin-bottom: 3pt; break-after: avoid; }

header, .parties { display: flex; justify-content: space-between; gap: 28pt; }
header { padding-bottom: 16pt; border-bottom: 0.75pt solid ${TEAL}; }
.business { font: 19pt/1.25 ${SERIF}; color: ${TEAL}; margin-bottom: 6pt; }
.identity { flex: none; text-align: right; }
h1 { font: 19pt/1.25 ${SERIF}; margin-bottom: 6pt; }
.stamp { display: inline-block; margin-top: 7pt; padding: 2pt 9pt; border: 1pt solid; color: ${TEAL}; font-weight: 600; text-transform: uppercase; letter-spacing: 0.06em; }

.parties { margin: 20pt 0 22pt; }
.recipient { font-size: 11.5pt; font-weight: 600; }
dl { display: grid; grid-template-columns: auto 1fr; gap: 1pt 12pt; margin-top: 10pt; }
dt { white-space: nowrap; }
.headline { flex: none; text-align: right; }
.headline p { font: 21pt/1.2 ${SERIF}; color: ${TEAL}; white-space: nowrap; }

table { border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 6pt 0 6pt 14pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
.items { display: table; width: 100%; border-collapse: collapse; }
.items table { display: contents; }
.items table + table thead { display: none; }
@supports (font: -apple-system-body) or (-webkit-hyphens: none) {
  .items { display: block; }
  .items table { display: table; width: 100%; }
  .items table + table { break-before: page; }
  .items table + table thead { display: table-header-group; }
}
.items th { border-bottom: 0.75pt solid ${TEAL}; }
.items td { border-bottom: 0.5pt solid #d5dddd; }
.text { width: 100%; }
.detail { font-size: 8.5pt; }
.date, .figure { white-space: nowrap; }
.items .figure { min-width: 62pt; }
.figure { text-align: right; font-variant-numeric: tabular-nums; }

.sums { min-width: 46%; margin: 8pt 0 0 auto; break-inside: avoid; }
.sums td { padding-top: 3pt; padding-bottom: 3pt; }
.sums .strong td { font-weight: 600; border-top: 0.5pt solid ${TEAL}; padding-top: 5pt; padding-bottom: 6pt; }
.panels { display: flex; gap: 28pt; }
.panels section { flex: 1; max-width: 60%; padding-top: 22pt; break-inside: avoid; }
.panels table { width: 100%; margin-top: 3pt; }
.panels td { padding-top: 3pt; padding-bottom: 3pt; border-top: 0.5pt solid #d5dddd; }
.panels .strong td { font-weight: 600; }
.remarks { display: flex; gap: 28pt; padding-top: 22pt; break-inside: avoid; }
.remarks section { flex: 1; }
`;
