import type {
  FileChoices,
  SheetLayout,
} from '@pbm/shared/model/imports/FileChoices';
import { isDate } from './dates';
import { quoted } from './problems';
import { decodeText, readCsv } from './readCsv';
import { isWorkbook, readWorkbook } from './readWorkbook';
import { filledTexts, TOP_ROWS, unreadableFile, type Row } from './Sheet';

export interface ChosenSheet extends SheetLayout {
  /** All that hold anything, with titles and headings. */
  rows: Row[];
}

const FROM_BANK = 'Download the statement from your bank as CSV or Excel.';
// prettier-ignore
const OTHER_FORMATS: [start: RegExp, refusal: string][] = [
  [/^\W*BEGIN:VCARD/i, 'This is a vCard file. Export your contacts as CSV.'],
  [/^\W*OFXHEADER|<\??OFX[ >]/i, `This is an OFX file. ${FROM_BANK}`],
  [/<[^>]*xsd:camt\.|BkToCstmr/, `This is a CAMT file. ${FROM_BANK}`],
  [/^\W*!(Type:|Account\s|Option:)/i, `This is a QIF file. ${FROM_BANK}`],
  [/^%PDF-/, 'This is a PDF file. Export the list as CSV or Excel.'],
];

/** With the wrong separator no date stands alone in its cell, in whatever language the headings are. */
const countDatedRows = (rows: Row[]): number =>
  rows
    .slice(0, TOP_ROWS)
    .map(filledTexts)
    .filter((texts) => texts.length > 1)
    .filter((texts) =>
      texts.some((text) => !/[;|\t]/.test(text) && isDate(text)),
    ).length;

/** From a file's bytes to the rows of one sheet. `rate` says how well rows read as the table that is wanted. */
export async function readSheet(
  file: { bytes: Uint8Array; choices: FileChoices },
  rate: (rows: Row[]) => number = countDatedRows,
): Promise<ChosenSheet> {
  const { buffer, byteOffset, byteLength } = file.bytes;
  const bytes = Buffer.from(buffer, byteOffset, byteLength);
  const { sheet: name, encoding } = file.choices;
  for (const [start, refusal] of OTHER_FORMATS) {
    if (start.test(bytes.toString('latin1', 0, 1000)))
      throw unreadableFile(refusal);
  }
  const csv = isWorkbook(bytes) ? null : decodeText(bytes, encoding);
  const all = csv ? [readCsv(csv.text, rate)] : await readWorkbook(bytes);
  const sheets = all.filter(({ rows }) => rows.length > 0);
  const ratings = sheets.map(({ rows }) => (rows.length > 1 ? rate(rows) : 0));
  const sheet = name
    ? sheets.find((each) => each.name === name)
    : sheets[ratings.indexOf(Math.max(...ratings))];
  if (!sheet) {
    throw unreadableFile(
      name ? `This file has no sheet ${quoted(name)}.` : 'This file is empty.',
    );
  }
  return {
    rows: sheet.rows,
    sheet: sheet.name,
    sheets: sheets.flatMap((each) => each.name ?? []),
    encoding: csv?.encoding ?? null,
  };
}
