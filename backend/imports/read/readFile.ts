import type { Day } from '@pbm/shared/helpers/dates/day';
import {
  invalid,
  Refusal,
  type ErrorBody,
} from '@pbm/shared/helpers/errors/Refusal';
import type {
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { looksLikeBookings } from './bookingColumns';
import { describeColumns } from './describeColumns';
import type { FileContents } from './entries';
import { findTable, rateRows } from './findTable';
import { guessKind } from './guessKind';
import { BANK_STATEMENT, otherListIn } from './otherLists';
import { needsChoice, quoted } from './problems';
import { readSheet } from './readSheet';
import { readTable } from './readTable';
import { settleColumns } from './settleColumns';
import { unreadableFile } from './Sheet';

export interface FileToRead {
  bytes: Uint8Array;
  name: string;
  /** The account's. */
  currency: string;
  today: Day;
  choices: ImportChoices;
}

/** A file that was read, or why it was not. With that comes the layout, from which to put it right. */
export type FileReading = { layout: FileLayout } & (
  { contents: FileContents } | { error: ErrorBody }
);

function whatIsIt(other: string | undefined): string {
  if (other === BANK_STATEMENT)
    return 'This looks like a bank statement, which is matched with invoices and not imported. If it is something else, say what it lists.';
  return other
    ? `This looks like ${other}, which is not imported. If it is something else, say what it lists.`
    : 'What does this file list? Its headings do not tell.';
}

function remarksOn(
  { sheet, sheets, encoding, looksLike }: FileLayout,
  choices: ImportChoices,
): string[] {
  const unread = sheets.filter((name) => name !== sheet).map(quoted);
  return [
    unread.length > 0 &&
      `Only the sheet ${quoted(sheet ?? '')} is read. Import the others in turn: ${unread.join(', ')}.`,
    encoding === 'windows-1252' &&
      !choices.encoding &&
      'The file is read as Western European. If names look wrong, choose another encoding.',
    looksLike === 'bookings' &&
      !choices.kind &&
      'This looks like a sheet of bookings. Send the kind “bookings” to get its orders and shoots.',
  ].filter((remark) => remark !== false);
}

/** From a file's bytes to what it says. It knows nothing of the account but its currency. */
export async function readFile(file: FileToRead): Promise<FileReading> {
  const { choices } = file;
  const { rows, ...source } = await readSheet(file, (top) =>
    rateRows(top, choices.columns),
  );
  const table = findTable(rows, choices.columns);
  for (const heading of Object.keys(choices.columns ?? {})) {
    if (!table.headings.includes(heading))
      throw invalid('columns', `This file has no column ${quoted(heading)}.`);
  }
  const described = describeColumns(table, choices.columns);
  const titles = [file.name, source.sheet ?? '', ...table.titles];
  const other = otherListIn(described, titles);
  const guess = other ? undefined : guessKind(described, titles);
  const likeliest = !other && looksLikeBookings(described) ? 'bookings' : guess;
  const kind = choices.kind ?? guess;
  const columns = kind ? settleColumns(described, kind) : described;
  // An answer may still give a column its meaning.
  const layoutNow = (): FileLayout => ({
    ...source,
    looksLike: other === BANK_STATEMENT ? 'bank' : (likeliest ?? null),
    columns: Object.fromEntries(
      columns.map(({ heading, meaning }) => [heading, meaning ?? null]),
    ),
    samples: Object.fromEntries(
      columns.map(({ heading, values }) => [heading, values[0] ?? '']),
    ),
  });
  try {
    if (table.rows.length === 0)
      throw unreadableFile('This file has headings, and no rows under them.');
    if (!kind) throw needsChoice('kind', whatIsIt(other));
    const contents = readTable(table, columns, {
      ...file,
      kind,
      isCsv: !source.sheet,
    });
    const layout = layoutNow();
    contents.notices.unshift(...remarksOn(layout, choices));
    return { layout, contents };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { layout: layoutNow(), error: error.toBody() };
  }
}
