import mustache from 'mustache';
import type { User } from '../records/types';
import type { Paper } from './Paper';
import type { Labelled, PaperContent } from './PaperContent';
import { PAPER_TEMPLATE } from './paperTemplate';
import { safeFileName } from './safeFileName';

const filled = <T extends Labelled>(items: T[]): T[] =>
  items.filter(({ value }) => value !== '');

/** Sets `content` under the business's letterhead. */
export function renderPaper(user: User, content: PaperContent): Paper {
  const { kind, reference, recipient, table } = content;
  const title = `${kind} ${reference}, ${recipient.name}`;
  const html = mustache.render(PAPER_TEMPLATE, {
    ...content,
    title,
    businessName: user.businessName,
    businessDetails: [
      user.businessAddress,
      user.businessPhone,
      user.businessEmail,
      user.taxId && `Tax number: ${user.taxId}`,
    ].filter(Boolean),
    facts: filled(content.facts),
    sums: filled(content.sums),
    remarks: filled(content.remarks),
    columns: table.columns,
    rows: table.rows.map(({ cells, detail }) => ({
      cells: table.columns.map(({ style }, index) => ({
        style,
        text: cells[index],
        detail: style === 'text' && detail,
      })),
    })),
  });
  return { title, fileName: safeFileName(title), html };
}
