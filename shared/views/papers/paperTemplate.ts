import { PAPER_STYLES } from './paperStyles';

// To takumi-pdf, space between tags is a sibling, which would defeat the styles' `+` selectors.
const unindented = (html: string): string => html.replace(/\n */g, '');

/** Text that a user typed. Each of its lines runs in its own direction. */
const typed = (name: string): string =>
  `{{#${name}}}<p dir="{{direction}}">{{line}}</p>{{/${name}}}`;

const SUMS = `{{#sums}}
<div class="sum{{#strong}} strong{{/strong}}"><p>{{label}}</p><p class="figure">{{value}}</p></div>
{{/sums}}`;

const LETTERHEAD = `<header>
  {{#logo}}<img src="{{image}}" alt="" style="width: {{width}}pt; height: {{height}}pt">{{/logo}}
  {{^logo}}<div class="wordmark">${typed('businessName')}</div>{{/logo}}
  <div class="business">
    {{#logo}}<div class="name">${typed('businessName')}</div>{{/logo}}
    ${typed('businessDetails')}
  </div>
</header>`;

const OPENING = `<div class="title">
  <div>
    <h1>{{kind}}</h1>
    <div class="reference"><p>{{reference}}</p>{{#stamp}}<p class="stamp">{{.}}</p>{{/stamp}}</div>
  </div>
  <div class="headline"><p>{{headline.label}}</p><p class="amount">{{headline.value}}</p></div>
</div>
<div class="parties">
  <div class="recipient">
    <h2>{{recipientLabel}}</h2>
    <div class="name">${typed('recipientName')}</div>
    ${typed('recipientDetails')}
  </div>
  <div class="facts">
    {{#facts}}<div class="fact"><h2>{{label}}</h2><div>${typed('value')}</div></div>{{/facts}}
  </div>
</div>`;

const TABLES = `{{#tables}}
<table>
  <thead><tr>{{#columns}}<th class="{{style}}">{{heading}}</th>{{/columns}}</tr></thead>
  <tbody>
    {{#rows}}
    <tr>{{#cells}}<td class="{{style}}">{{text}}${typed('words')}{{#detail}}<p class="detail" dir="{{direction}}">{{line}}</p>{{/detail}}</td>{{/cells}}</tr>
    {{/rows}}
  </tbody>
</table>
{{/tables}}`;

const PANEL = `<section class="panel"><h3>{{heading}}</h3>${typed('text')}${SUMS}</section>`;

const FIGURES = `<div class="figures">
  <div class="reckoning">
    <div class="sums">${SUMS}</div>
    {{#panelsBeneath}}${PANEL}{{/panelsBeneath}}
  </div>
  <aside>
    {{#panelsBeside}}${PANEL}{{/panelsBeside}}
    {{#remarks}}<section><h3>{{label}}</h3>${typed('value')}</section>{{/remarks}}
  </aside>
</div>`;

const HOW_TO_PAY = `{{#pay}}
<section class="pay">
  <div class="ways">
    <h3>How to pay {{amount}}</h3>
    ${typed('instructions')}
    {{#ways}}
    <div class="fact">
      <h2>{{label}}</h2>
      <div>{{#href}}<a href="{{.}}">${typed('text')}</a>{{/href}}{{^href}}${typed('text')}{{/href}}</div>
    </div>
    {{/ways}}
  </div>
  {{#codes}}<figure><img src="{{image}}" alt="QR code"><p class="name">{{label}}</p></figure>{{/codes}}
</section>
{{/pay}}`;

const TERMS = `{{#terms.length}}<section class="terms"><h3>Terms</h3><div>${typed('terms')}</div></section>{{/terms.length}}`;

/** A Mustache template. It has no unescaped tag, so whatever users typed stays text. */
export const PAPER_TEMPLATE = unindented(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=794">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>{{title}}</title>
<style>${PAPER_STYLES}</style>
</head>
<body>
{{#papers}}
<article>${LETTERHEAD}${OPENING}${TABLES}${FIGURES}${HOW_TO_PAY}${TERMS}</article>
{{/papers}}
</body>
</html>`);

export const FOOTER_TEMPLATE = unindented(`<footer>
<p>{{subject}}</p>
<p class="figure">Page <span class="pageNumber"></span> of <span class="totalPages"></span></p>
</footer>`);
