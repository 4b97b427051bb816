import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { chardet } from 'jschardet';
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

// A few names are too little text to tell the old code pages apart, so the user picks any other.
const DETECTION = {
  includeEncodings:
    'utf-8 utf-8-sig utf-16 utf-16-le utf-16-be ascii windows-1252'.split(' '),
  maxBytes: LIMITS.importBytes,
};

export function decodeText(
  bytes: Buffer,
  name = chardet.detect(bytes, DETECTION).encoding,
): { text: string; encoding: string } {
  if (!name) throw unreadableFile('This is not a CSV or Excel file.');
  // The detector spells names as Python does.
  const encoding = normalizeEncoding(name.replace(/-sig$|-(?=[lb]e$)/i, ''));
  if (!encoding)
    throw invalid('encoding', 'Use an encoding such as windows-1250.');
  return {
    text: legacyHookDecode(bytes, encoding),
    encoding: name === 'ascii' ? 'utf-8' : encoding,
  };
}

/** `rate` says how well rows read as a table. The separator that reads best is the file's. */
export function readCsv(text: string, rate: (rows: Row[]) => number): Sheet {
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
