import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type {
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import type { FileContents } from './entries';
import { findTable, rateRows } from './findTable';
import { describeColumns } from './describeColumns';
import { guessKind, otherRecordsIn } from './guessKind';
import { needsChoice, quoted } from './problems';
import { readCsv } from './readCsv';
import { readTable } from './readTable';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { settleColumns } from './settleColumns';
import { unreadableFile, type Sheet } from './Sheet';

export interface FileToRead {
  bytes: Uint8Array;
  name: string;
  /** The account's. */
  currency: string;
  choices: ImportChoices;
}

async function readSheets({
  bytes: view,
  choices,
}: FileToRead): Promise<Sheet[]> {
  const bytes = Buffer.from(view.buffer, view.byteOffset, view.byteLength);
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [readCsv(bytes, (rows) => rateRows(rows, choices.columns))];
  return sheets.filter(({ rows }) => rows.length > 0);
}

function chooseSheet(
  sheets: Sheet[],
  { sheet: name, columns }: ImportChoices,
): Sheet {
  const ratings = sheets.map(({ rows }) =>
    rows.length > 1 ? rateRows(rows, columns) : 0,
  );
  const sheet = name
    ? sheets.find((each) => each.name === name)
    : sheets[ratings.indexOf(Math.max(...ratings))];
  if (sheet) return sheet;
  throw unreadableFile(
    name ? `This file has no sheet ${quoted(name)}.` : 'This file is empty.',
  );
}

/** A file that was read, or why it was not. With a question comes the layout, from which to answer it. */
export type FileReading =
  { contents: FileContents } | { refusal: Refusal; layout?: FileLayout };

/** From a file's bytes to what it says. It knows nothing of the account but its currency. */
export async function readFile(file: FileToRead): Promise<FileReading> {
  const { choices } = file;
  let layout: FileLayout | undefined;
  try {
    const sheets = await readSheets(file);
    const sheet = chooseSheet(sheets, choices);
    const table = findTable(sheet, choices.columns);
    const stranger = Object.keys(choices.columns ?? {}).find(
      (each) => !table.headings.includes(each),
    );
    if (stranger !== undefined)
      throw invalid('columns', `This file has no column ${quoted(stranger)}.`);

    const described = describeColumns(table, choices.columns);
    const kind =
      choices.kind ??
      guessKind(described, [file.name, sheet.name ?? '', ...table.titles]);
    const columns = kind ? settleColumns(described, kind) : described;
    layout = {
      columns: Object.fromEntries(
        columns.map(({ heading, meaning }) => [heading, meaning ?? null]),
      ),
      samples: Object.fromEntries(
        columns.map(({ heading, values }) => [heading, values[0] ?? '']),
      ),
      sheets: sheets.flatMap(({ name }) => name ?? []),
      sheet: sheet.name,
    };
    if (table.rows.length === 0)
      throw unreadableFile('This file has headings, and no rows under them.');
    const others =
      !choices.kind && kind !== 'customers' && otherRecordsIn(described);
    if (others) {
      throw needsChoice(
        'kind',
        `This looks like a list of ${others}, which are not imported. If it is something else, or you want only its customers, say what it lists.`,
      );
    }
    if (!kind) {
      throw needsChoice(
        'kind',
        'Does this file list invoices, payments, opening balances or only customers? Its headings do not tell.',
      );
    }
    const contents = {
      ...layout,
      ...readTable(table, columns, {
        ...file,
        kind,
        isCsv: sheet.name === null,
      }),
    };
    const unread = layout.sheets.filter((name) => name !== sheet.name);
    if (unread.length > 0) {
      contents.notices.unshift(
        `Only the sheet ${quoted(sheet.name ?? '')} is read. Import the others in turn: ${unread.map(quoted).join(', ')}.`,
      );
    }
    return { contents };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error, layout };
    throw error;
  }
}
