import type { Paper } from '../views/papers/Paper';
import type { Labelled } from '../views/papers/PaperContent';

const pairs = (items: Labelled[]): string[] =>
  items.flatMap(({ label, value }) => (value ? [label, value] : []));

/** What a paper says, on one line, whatever its layout. What it asks the client to pay is in `paper.pay`. */
export const paperText = (paper: Paper): string =>
  [
    paper.business.businessName,
    paper.business.businessAddress,
    paper.business.businessPhone,
    paper.business.businessEmail,
    paper.business.taxId && `Tax number: ${paper.business.taxId}`,
    paper.kind,
    paper.reference,
    paper.stamp,
    paper.recipientLabel,
    paper.recipient.name,
    paper.recipient.address,
    paper.recipient.taxId && `Tax number: ${paper.recipient.taxId}`,
    ...pairs([...paper.facts, paper.headline]),
    ...paper.table.columns.map(({ heading }) => heading),
    ...paper.table.rows.flatMap(({ cells, detail }) =>
      paper.table.columns.flatMap(({ style }, index) => [
        cells[index],
        style === 'text' ? detail : '',
      ]),
    ),
    ...pairs(paper.sums),
    ...(paper.panels ?? []).flatMap(({ heading, text, sums }) => [
      heading,
      text,
      ...pairs(sums),
    ]),
    ...pairs([...paper.remarks, { label: 'Terms', value: paper.terms ?? '' }]),
  ]
    .join(' ')
    .replace(/\s+/g, ' ');
