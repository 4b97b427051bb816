export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** The encodings that the app offers for a CSV file. Over REST any name of the Encoding Standard works. */
export const ENCODING_LABELS = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16le': 'Unicode (UTF-16)',
  'windows-1252': 'Western European',
  macintosh: 'Western European (older Mac)',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  shift_jis: 'Japanese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
} as const;

/** What the user settles about how any file is written. */
export interface FileChoices {
  sheet?: string;
  encoding?: string;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** Which part of a file was read, and how. */
export interface SheetLayout {
  /** A workbook's sheets that hold anything, and the one that was read. */
  sheets: string[];
  sheet: string | null;
  /** Null for a workbook. */
  encoding: string | null;
}
