import {
  invalid,
  Refusal,
  type ErrorBody,
} from '@pbm/shared/helpers/errors/Refusal';
import type {
  FileLayout,
  ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import type { FileContents } from './entries';
import { findTable, rateRows } from './findTable';
import { describeColumns } from './describeColumns';
import { guessKind, otherRecordsIn } from './guessKind';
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
  choices: ImportChoices;
}

/** A file that was read, or why it was not. With a question comes the layout, from which to answer it. */
export type FileReading =
  { contents: FileContents } | { error: ErrorBody; layout: FileLayout };

/** From a file's bytes to what it says. It knows nothing of the account but its currency. */
export async function readFile(file: FileToRead): Promise<FileReading> {
  const { choices } = file;
  let layout: FileLayout | undefined;
  try {
    const { rows, ...source } = await readSheet(file, (top) =>
      rateRows(top, choices.columns),
    );
    const sheet = { name: source.sheet, rows };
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
      ...source,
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
    if (error instanceof Refusal && layout)
      return { error: error.toBody(), layout };
    throw error;
  }
}
