import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';

/** A workbook's number needs no guess about its decimal mark. `text` is what the sheet shows. */
export interface NumberCell {
  value: number;
  text: string;
}

export type Cell = string | NumberCell;

export interface Row {
  /** As a spreadsheet counts, from 1. */
  number: number;
  cells: (Cell | undefined)[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Sheet {
  name: string | null;
  rows: Row[];
}

/** The headings are looked for in this many rows. */
export const TOP_ROWS = 50;

/** The limit counts a table's rows, so its titles and headings come on top. */
export const MOST_ROWS = LIMITS.importRows + TOP_ROWS;

export const tooManyRows = (): Refusal =>
  new Refusal('too_large', {
    detail: `${LIMITS.importRows.toLocaleString('en-US')} rows`,
  });

export const unreadableFile = (detail: string): Refusal =>
  new Refusal('invalid', { field: 'file', detail });

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'object' ? cell.text : (cell ?? '');

/** Text that the database can store, without stray space or control characters. */
export const cleanText = (text: string): string =>
  text.replace(/[^\P{Cc}\t\r\n]|\p{Cs}|\ufeff/gu, '').trim();

export const filledTexts = ({ cells }: Row): string[] =>
  cells.map(textOf).filter(Boolean);

/** Text within a field's limit, without half of a character at its end. */
export const cutTo = (text: string, length: number): string =>
  text.length > length ? text.slice(0, length).replace(/\p{Cs}$/u, '') : text;
