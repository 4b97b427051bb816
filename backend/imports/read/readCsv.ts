import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  cleanText,
  MOST_ROWS,
  tooManyRows,
  TOP_ROWS,
  unreadableFile,
  type Row,
  type Sheet,
} from './Sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 100_000;

/** Papa knows one kind of line end, and no space before a quote. Quoted text stays as it is. */
const evenOut = (text: string, separator: string): string =>
  text.replace(
    new RegExp(
      `(?<=^|[${separator}\\r\\n]) *("[^"]*(?:""[^"]*)*")|\\r\\n?`,
      'g',
    ),
    (_whole, quoted?: string) => quoted ?? '\n',
  );

function parseRows(
  text: string,
  delimiter: string,
  limit: number,
): { rows: Row[]; brokenRow?: number } {
  const rows: Row[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(evenOut(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) brokenRow ??= number;
      const cells = data.map(cleanText);
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length > limit) parser.abort();
    },
  });
  return { rows, brokenRow };
}

/** `rate` says how well rows read as a table. The separator that reads best is the file's. */
export function readCsv(bytes: Buffer, rate: (rows: Row[]) => number): Sheet {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw unreadableFile('Save this file as CSV in UTF-8, and try again.');
  }
  const text = iconv.decode(bytes, encoding);
  const top = text.slice(0, TOP_CHARACTERS);
  const ratings = SEPARATORS.map((each) =>
    rate(parseRows(top, each, TOP_ROWS).rows),
  );
  const separator = SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',';

  const { rows, brokenRow } = parseRows(text, separator, MOST_ROWS);
  if (rows.length > MOST_ROWS) throw tooManyRows();
  // An open quote swallows the rows after it, so none of them can be trusted.
  if (brokenRow) {
    throw unreadableFile(
      `Row ${brokenRow} has a quotation mark that is not closed. Correct it, or save the file again from a spreadsheet.`,
    );
  }
  return { name: null, rows };
}
