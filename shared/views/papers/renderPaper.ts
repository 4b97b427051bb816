import mustache from 'mustache';
import type { User } from '../../model/records/types';
import type { Paper } from './Paper';
import type { Labelled, PaperContent } from './PaperContent';
import { PAPER_TEMPLATE } from './paperTemplate';
import { safeFileName } from './safeFileName';
import { splitRows } from './splitRows';

const filled = <T extends Labelled>(items: T[]): T[] =>
  items.filter(({ value }) => value !== '');

/** Sets `content` under the business's letterhead. */
export function renderPaper(user: User, content: PaperContent): Paper {
  const { kind, reference, recipient, table } = content;
  const title = `${kind} ${reference}, ${recipient.name}`;
  const businessDetails = [
    user.businessAddress,
    user.businessPhone,
    user.businessEmail,
    user.taxId && `Tax number: ${user.taxId}`,
  ].filter(Boolean);
  const facts = filled(content.facts);
  const aboveTable = [
    user.businessName,
    ...businessDetails,
    recipient.name,
    recipient.address ?? '',
    ...facts.map(({ value }) => value),
  ];
  const html = mustache.render(PAPER_TEMPLATE, {
    ...content,
    title,
    businessName: user.businessName,
    businessDetails,
    facts,
    sums: filled(content.sums),
    remarks: filled(content.remarks),
    columns: table.columns,
    pages: splitRows(aboveTable, table).map((rows) => ({
      rows: rows.map(({ cells, detail }) => ({
        cells: table.columns.map(({ style }, index) => ({
          style,
          text: cells[index],
          detail: style === 'text' && detail,
        })),
      })),
    })),
  });
  return { title, fileName: safeFileName(title), html };
}
