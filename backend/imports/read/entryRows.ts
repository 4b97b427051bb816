import { foldText } from '@pbm/shared/helpers/foldText';
import type { CellReader, Reading } from './CellReader';
import type { Person } from './entries';
import { readPerson } from './readPerson';
import { filledTexts, textOf, type Row } from './Sheet';
import { jobReader } from './subCustomers';

/** A row that lists something, and whose it is. */
export interface EntryRow extends Row {
  person: Person | null;
}

const TOTAL =
  /^(?:(?:grand|sub|report|overall)[- ]?)?(?:totals?|sum|summe|gesamt(?:summe)?|totale|totaal)(?: (?:for .*|due|outstanding|amount|general|paid|\(.*\)|[a-z]{3}$(?<=usd|eur|gbp|cad|aud|nzd)))?:?(?: \d+(?: \w+)?)?$|^percentage of total$/;
const FOOTER =
  /^(?:```|(?:accrual|cash) basis\b|(?:report )?(?:generated|exported|printed)(?: on| at| by|:)|page \d+|\d+ (?:rows|records|customers|contacts|clients)$)|\b\d{4},? (?:at )?\d{1,2}:\d\d/;

export const numberOf = (cells: CellReader, row: Row): string =>
  cells.identifier(row, 'invoiceNumber') || cells.identifier(row, 'number');

/** The rows of a table without its totals, footers and the headings of its groups. */
export function entryRows(
  { cells, findings }: Reading,
  rows: Row[],
  isContactList: boolean,
): { entries: EntryRow[]; totalRow: Row | undefined } {
  const isGrouped = !cells.has(
    'customer',
    'firstName',
    'lastName',
    'company',
    'email',
  );
  const people = new Map<string, Person>();
  const names = new Set<string>();
  const entries: EntryRow[] = [];
  const jobOf = jobReader(cells, rows);
  let groupName = '';
  let totalRow: Row | undefined;

  const isLabel = (text: string): boolean => {
    const folded = foldText(text);
    return (
      TOTAL.test(folded) ||
      (folded.startsWith('total ') && names.has(folded.slice(6)))
    );
  };
  /** True where nothing but a label tells whose or which the row is. */
  const isAnonymous = (row: Row): boolean =>
    (
      [
        'customer',
        'firstName',
        'lastName',
        'email',
        'invoiceNumber',
        'date',
        'paidDate',
        'dueDate',
      ] as const
    ).every((meaning) => cells.texts(row, meaning).every(isLabel));

  for (const row of rows) {
    const texts = filledTexts(row);
    const [first = ''] = texts;
    if (!texts.some((text) => /[\p{L}\d]/u.test(text))) continue;
    if (texts.length === 1 && FOOTER.test(foldText(first))) continue;
    // A total row may count or add up the invoice numbers too.
    const isTotal = cells.texts(row, 'customer').some(isLabel)
      ? !cells.text(row, 'date') &&
        !cells.text(row, 'paidDate') &&
        !cells.text(row, 'email')
      : isAnonymous(row) && texts.some(isLabel);
    if (isTotal) {
      totalRow = row;
      continue;
    }
    if (isGrouped && texts.length === 1 && textOf(row.cells[0])) {
      names.add(foldText((groupName = first)));
      continue;
    }
    const [read] = findings.attempt([row.number], () => {
      // Rows are grouped by their number, so one that is too long must go first.
      numberOf(cells, row);
      return [readPerson(cells, row, { isContactList, groupName, jobOf })];
    });
    if (read === undefined) continue;
    // A line of text between the rows of a report is a heading, such as "31 - 60 days past due".
    if (
      !read &&
      !isContactList &&
      texts.length === 1 &&
      isAnonymous(row) &&
      /\p{L}{4}/u.test(first) &&
      !cells.text(row, 'item')
    )
      continue;
    // Rows share one object for one person, who is then matched only once.
    const key = JSON.stringify({ ...read, row: 0 });
    if (read && !people.has(key)) {
      people.set(key, read);
      names.add(foldText(read.name));
    }
    entries.push({ person: people.get(key) ?? null, ...row });
    totalRow = undefined;
  }

  // Some reports end with their sums and no word for it.
  const last = entries.at(-1);
  if (
    last &&
    !isContactList &&
    isAnonymous(last) &&
    !numberOf(cells, last) &&
    !cells.text(last, 'item') &&
    (isGrouped || !last.person)
  )
    totalRow = entries.pop();
  return { entries, totalRow };
}
