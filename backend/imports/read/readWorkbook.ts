import type * as SheetJs from '@e965/xlsx';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { unzipSync } from 'fflate';
import {
  cleanText,
  MOST_ROWS,
  tooManyRows,
  unreadableFile,
  type Cell,
  type Row,
  type Sheet,
} from './Sheet';

interface NumberFormats {
  is_date(format: string): boolean;
  format(format: string, value: number, options: object): string;
}

const startsWith = (bytes: Buffer, hex: string): boolean =>
  bytes.toString('hex', 0, hex.length / 2) === hex;

const isZip = (bytes: Buffer): boolean => startsWith(bytes, '504b0304');

/** True for .xlsx, .ods and the older .xls, whatever the file is called. */
export const isWorkbook = (bytes: Buffer): boolean =>
  isZip(bytes) || startsWith(bytes, 'd0cf11e0');

export const tooLargeUnpacked = (): Refusal =>
  new Refusal('too_large', {
    detail: `${LIMITS.importUnpackedBytes / 1024 / 1024} MB once unpacked`,
  });

function unpackedBytes(bytes: Buffer): number {
  let sum = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      sum += originalSize;
      return false;
    },
  });
  return sum;
}

function readCell(
  { v: value, w: shown = '', z: format, t: type }: SheetJs.CellObject,
  formats: NumberFormats,
  date1904: boolean,
): Cell {
  if (type === 'e') return shown || '#ERROR';
  if (typeof value !== 'number') return cleanText(String(value ?? ''));
  if (typeof format === 'string' && formats.is_date(format)) {
    const parts = [value >= 1 && 'yyyy-mm-dd', value % 1 > 0 && 'hh:mm'];
    return formats.format(parts.filter(Boolean).join(' '), value, { date1904 });
  }
  // A sheet shows a long phone number as 4.47701E+11.
  return { value, text: /E\+/.test(shown) ? String(value) : shown.trim() };
}

/** A name that is merged over several rows belongs to each. An amount does not. */
function repeatMergedText(rows: Row[], merges: SheetJs.Range[]): void {
  const places = new Map(rows.map(({ number }, place) => [number - 1, place]));
  for (const { s: start, e: end } of merges) {
    const top = places.get(start.r) ?? rows.length;
    const text = rows[top]?.cells[start.c];
    if (typeof text !== 'string') continue;
    for (const row of rows.slice(top + 1, top + 1 + end.r - start.r)) {
      if (row.number - 1 <= end.r) row.cells[start.c] = text;
    }
  }
}

/** The cells are walked, not the sheet's range, which one stray cell can make endless. */
function readRows(
  xlsx: typeof SheetJs,
  sheet: SheetJs.WorkSheet,
  date1904: boolean,
): Row[] {
  const rows: Row[] = [];
  const lines = (sheet['!data'] ?? []) as SheetJs.CellObject[][];
  lines.forEach((line, index) => {
    const cells: Row['cells'] = [];
    line.forEach((source, column) => {
      const cell = readCell(source, xlsx.SSF as NumberFormats, date1904);
      if (cell !== '') cells[column] = cell;
    });
    if (cells.length > 0) rows.push({ number: index + 1, cells });
  });
  if (rows.length > MOST_ROWS) throw tooManyRows();
  repeatMergedText(rows, sheet['!merges'] ?? []);
  return rows;
}

function open(xlsx: typeof SheetJs, bytes: Buffer): SheetJs.WorkBook {
  try {
    if (isZip(bytes) && unpackedBytes(bytes) > LIMITS.importUnpackedBytes) {
      throw tooLargeUnpacked();
    }
    return xlsx.read(bytes, {
      dense: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile(
      'This file cannot be opened as a workbook. Unpack it if it is a ZIP file, remove its password if it has one, or save it as CSV.',
    );
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  // Loaded only here, since it takes longer to load than most CSV files take to read.
  const xlsx = await import('@e965/xlsx');
  const book = open(xlsx, bytes);
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  return Object.entries(book.Sheets).map(([name, sheet]) => ({
    name,
    rows: readRows(xlsx, sheet, date1904),
  }));
}
