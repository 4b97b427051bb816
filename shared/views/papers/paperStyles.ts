import { PAGE_MARGIN } from './pageSetup';

// Ink and warm greys only, so that the one colour on a paper is the studio's logo.
const INK = '#1d1b19';
const MUTED = '#6a655f';
const RULE = '0.5pt solid #dcd8d2';
const TINT = '#f6f4f0';
// A browser's PDF embeds the first of each. A phone takes the first that it has.
const SANS = `'Noto Sans', -apple-system, 'Helvetica Neue', 'Segoe UI', Roboto, Arial, sans-serif`;
const SERIF = `'Source Serif 4', 'Iowan Old Style', Georgia, 'Noto Serif', serif`;

// takumi-pdf, which makes a browser's PDF, reads no `font` shorthand or @page rule, and keeps cells whole but not rows.
// The empty top box keeps a browser's own header off.
export const PAPER_STYLES = `
@page {
  margin: ${PAGE_MARGIN}pt;
  @top-center { content: ''; }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 7.5pt ${SANS}; color: ${MUTED}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body, footer { font-family: ${SANS}; font-size: 9pt; line-height: 1.45; color: ${INK}; overflow-wrap: anywhere; }
@media screen { body { max-width: 595pt; margin: auto; padding: ${PAGE_MARGIN}pt; background: #fff; } }
article + article, table + table { break-before: page; }
footer { display: flex; justify-content: space-between; gap: 28pt; width: 100%; padding: 0 ${PAGE_MARGIN}pt; font-size: 7.5pt; color: ${MUTED}; }

p { text-align: left; }
h2, th { font-size: 9pt; font-weight: 400; color: ${MUTED}; }
h3 { margin-bottom: 4pt; font-family: ${SERIF}; font-size: 12pt; font-weight: 500; break-after: avoid; }
.name, .strong { font-weight: 600; color: ${INK}; }
.date, .figure { white-space: nowrap; overflow-wrap: normal; }
.figure { flex: none; text-align: right; font-variant-numeric: tabular-nums; }

header, .title, .parties, .figures { display: flex; justify-content: space-between; align-items: flex-start; gap: 32pt; }
header img { flex: none; }
.wordmark { flex: 1; font-family: ${SERIF}; font-size: 17pt; font-weight: 500; line-height: 1.2; }
.business { max-width: 46%; font-size: 8.5pt; color: ${MUTED}; }
.business p, .headline p { text-align: right; }

.title { align-items: flex-end; margin-top: 20pt; padding-bottom: 12pt; border-bottom: 0.75pt solid ${INK}; }
h1, .amount { font-family: ${SERIF}; font-size: 28pt; font-weight: 350; line-height: 1.2; }
.reference { display: flex; align-items: center; gap: 8pt; }
.stamp { flex: none; padding: 0 7pt; border-radius: 7pt; border: 0.75pt solid ${INK}; font-size: 8pt; font-weight: 600; }
.headline { flex: none; display: flex; flex-direction: column-reverse; }

.parties { margin: 14pt 0; }
.recipient, .fact div, aside, .ways, .terms div { flex: 1; }
.recipient .name { font-size: 11pt; }
.facts, .reckoning { flex: none; width: 52%; }
.fact { display: flex; gap: 8pt; margin-bottom: 2pt; }
.fact h2 { flex: none; width: 68pt; }

table { width: 100%; border-collapse: collapse; }
tr, td, .sum, .sums, .panel, .pay { break-inside: avoid; }
th, td { padding: 6pt 0 6pt 18pt; border-bottom: ${RULE}; text-align: left; vertical-align: top; }
th { font-size: 8pt; }
th:first-child, td:first-child { padding-left: 0; }
.date { width: 58pt; }
.detail { font-size: 8pt; color: ${MUTED}; }

.figures { flex-direction: row-reverse; gap: 40pt; }
.sums .sum:first-child { margin-top: 6pt; }
.sum { display: flex; justify-content: space-between; gap: 12pt; padding: 2pt 0; }
.sums .sum + .strong { margin-top: 3pt; padding-top: 5pt; border-top: 0.75pt solid ${INK}; }
.sums .strong { font-size: 10pt; }
.panel { font-size: 8.5pt; }
.panel .sum { border-top: ${RULE}; }
.panel p + .sum { margin-top: 4pt; }

section { margin-top: 12pt; }
.terms { display: flex; gap: 14pt; font-size: 7.5pt; color: ${MUTED}; }
.terms h3 { flex: none; font-size: 9pt; line-height: 1.15; color: ${INK}; }
.pay { display: flex; align-items: flex-start; gap: 12pt; margin-top: 16pt; padding: 10pt 12pt 8pt; border-radius: 4pt; background: ${TINT}; }
.pay .fact { margin: 4pt 0 0; }
.pay a { display: block; color: ${INK}; }
.pay a p { text-decoration: underline; }
figure { flex: none; width: 80pt; font-size: 7.5pt; }
figure img { display: block; width: 80pt; height: 80pt; margin-bottom: 3pt; }
figure p { text-align: center; }
`;
