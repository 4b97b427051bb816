import { PAPER_STYLES } from './paperStyles';

const SUM_ROW = `
  <tr{{#strong}} class="strong"{{/strong}}><td>{{label}}</td><td class="figure">{{value}}</td></tr>`;

/** A Mustache template. It has no unescaped tag, so whatever users typed stays text. */
export const PAPER_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{{title}}</title>
<style>${PAPER_STYLES}</style>
</head>
<body>
<header>
  <div>
    {{#businessName}}<p class="business typed">{{.}}</p>{{/businessName}}
    {{#businessDetails}}<p class="muted typed">{{.}}</p>{{/businessDetails}}
  </div>
  <div class="identity">
    <h1>{{kind}}</h1>
    <p>{{reference}}</p>
    {{#stamp}}<p class="stamp">{{.}}</p>{{/stamp}}
  </div>
</header>
<div class="parties">
  <div>
    <h2>{{recipientLabel}}</h2>
    <p class="recipient typed">{{recipient.name}}</p>
    {{#recipient.address}}<p class="typed">{{.}}</p>{{/recipient.address}}
    <dl>{{#facts}}<dt>{{label}}</dt><dd>{{value}}</dd>{{/facts}}</dl>
  </div>
  <div class="headline"><h2>{{headline.label}}</h2><p>{{headline.value}}</p></div>
</div>
<div class="items">
{{#pages}}
<table>
  <thead><tr>{{#columns}}<th class="{{style}}">{{heading}}</th>{{/columns}}</tr></thead>
  <tbody>
    {{#rows}}
    <tr>{{#cells}}<td class="{{style}}">{{text}}{{#detail}}<p class="detail">{{.}}</p>{{/detail}}</td>{{/cells}}</tr>
    {{/rows}}
  </tbody>
</table>
{{/pages}}
</div>
<table class="sums">
  {{#sums}}${SUM_ROW}{{/sums}}
</table>
<div class="panels">
{{#panels}}
<section>
  <h2>{{heading}}</h2>
  {{#text}}<p class="typed">{{.}}</p>{{/text}}
  <table>{{#sums}}${SUM_ROW}{{/sums}}</table>
</section>
{{/panels}}
</div>
<div class="remarks">
{{#remarks}}
<section><h2>{{label}}</h2><p class="typed">{{value}}</p></section>
{{/remarks}}
</div>
</body>
</html>
`;
