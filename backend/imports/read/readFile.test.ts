import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import * as xlsx from '@e965/xlsx';
import type { ImportChoices } from '@pbm/shared/model/imports/ImportReport';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readFile } from './readFile';

const attempt = (
  file: string | Uint8Array,
  choices: ImportChoices = {},
  currency = 'USD',
) =>
  readFile({
    bytes: Buffer.from(file),
    name: 'export',
    today: '2027-01-15',
    currency,
    choices,
  });

async function read(...args: Parameters<typeof attempt>) {
  const reading = await attempt(...args);
  if ('error' in reading) throw Refusal.fromBody(400, reading.error);
  return reading.contents;
}

/** Each invoice as one line, and then each row that is left out. */
async function invoicesOf(...args: Parameters<typeof attempt>) {
  const { invoices, skipped } = await read(...args);
  return [
    ...invoices.map(({ number, person, issueDate, total, paid }) =>
      [number, person.name, issueDate, total / 1000, paid / 1000].join('|'),
    ),
    ...skipped.map(({ row, reason }) => `${row}: ${reason}`),
  ];
}

function workbook(
  sheets: Record<string, unknown[][]>,
  bookType: xlsx.BookType = 'xlsx',
  edit?: (sheet: xlsx.WorkSheet) => void,
) {
  const book = xlsx.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = xlsx.utils.aoa_to_sheet(rows, { UTC: true });
    edit?.(sheet);
    xlsx.utils.book_append_sheet(book, sheet, name);
  }
  return xlsx.write(book, { type: 'buffer', bookType }) as Buffer;
}

const HEADINGS = 'Invoice #,Client,Date,Total,Paid';
const CLEAN = `${HEADINGS}
HR-0412,Zoë Müller,2025-03-04,1250.50,500.00
0413,Seán O’Brien,2025-04-15,900.00,0.00
`;
const EXPECTED = [
  'HR-0412|Zoë Müller|2025-03-04|1250.5|500',
  '0413|Seán O’Brien|2025-04-15|900|0',
];
const respelled = (separator: string, first: string[], second: string[]) =>
  [
    HEADINGS.split(','),
    ['HR-0412', 'Zoë Müller', ...first],
    ['0413', 'Seán O’Brien', ...second],
  ]
    .map((cells) => cells.join(separator))
    .join('\n');

describe('a file that is saved or typed another way gives the same invoices', () => {
  test.each(['utf-8', 'utf-16le', 'utf-16be'])(
    '%s with a byte order mark',
    async (encoding) => {
      expect(
        await invoicesOf(iconv.encode(CLEAN, encoding, { addBOM: true })),
      ).toEqual(EXPECTED);
    },
  );

  test.each(['utf-8', 'utf-16le', 'windows-1252'])(
    '%s without one',
    async (encoding) => {
      expect(await invoicesOf(iconv.encode(CLEAN, encoding))).toEqual(EXPECTED);
    },
  );

  test.each<[string, string]>([
    [
      'titles, a total and a footer',
      `My studio; 2025\nInvoices\n\n${CLEAN}Total,,,2150.50,500.00\nPrinted on 1 May`,
    ],
    [
      'sep=; and decimal commas',
      `sep=;\n${respelled(';', ['04.03.2025', '1.250,50', '500,00'], ['15.04.2025', '900', '-'])}`,
    ],
    [
      'tabs, month first and signs',
      respelled(
        '\t',
        ['3/4/25', '$1,250.50', 'USD 500'],
        ['4/15/25 2:30 PM', '$900', '$ -'],
      ),
    ],
    [
      'month names and float noise',
      respelled(
        '|',
        ['Tuesday, March 4th, 2025', '1250.4999999999', '5E2'],
        ['15. April 2025', '900', ''],
      ),
    ],
    [
      'serial dates and spaced thousands',
      respelled(
        ';',
        ['45720', '1\u00a0250,5', '500'],
        ['20250415', '900', '0'],
      ),
    ],
    [
      'spaces before quotes',
      respelled(
        ', ',
        ['"Mar 4, 2025"', '"1,250.50"', '500'],
        ['"Apr 15, 2025"', '900', '0'],
      ),
    ],
    [
      'mixed line ends',
      CLEAN.replace('\n', '\r\n').replace('500.00\n', '500.00\r'),
    ],
    [
      'headings on every page',
      CLEAN.replace('0413', `${HEADINGS.toUpperCase()}\n0413`).replace(
        HEADINGS,
        HEADINGS.toUpperCase(),
      ),
    ],
    [
      'German headings',
      CLEAN.replace(HEADINGS, 'Rechnungsnr.,Kunde,Datum,Betrag (USD),Bezahlt'),
    ],
  ])('%s', async (_name, file) => {
    expect(await invoicesOf(file)).toEqual(EXPECTED);
  });

  test.each(['xlsx', 'biff8', 'ods'] as const)(
    'a workbook, as %s',
    async (type) => {
      const Invoices = [
        HEADINGS.split(','),
        ['HR-0412', 'Zoë Müller', new Date('2025-03-04'), 1250.5, 500],
        ['0413', 'Seán O’Brien', new Date('2025-04-15'), 900, 0],
      ];
      expect(
        await invoicesOf(workbook({ Cover: [['My books']], Invoices }, type)),
      ).toEqual(EXPECTED);
    },
  );
});

test('a workbook’s formats give a number its zeros and an amount its currency, and a merged name covers its rows', async () => {
  const rows = [
    HEADINGS.split(','),
    [7, 'Ada', 45720, 100, 0],
    [8, null, 45720, 1.5, 0],
    [9, 'Bo', 45720, 50, 0],
  ];
  const file = workbook({ rows }, 'xlsx', (sheet) => {
    Object.assign(sheet.A2 as object, { z: '0000' });
    Object.assign(sheet.D4 as object, { z: '#,##0.00 "€"' });
    sheet['!merges'] = [xlsx.utils.decode_range('B2:B3')];
  });
  expect(await invoicesOf(file)).toEqual([
    '0007|Ada|2025-03-04|100|0',
    '8|Ada|2025-03-04|1.5|0',
    '4: The amount is in €, and your account is in USD.',
  ]);
});

describe('what the whole file leaves open is asked', () => {
  test.each<[keyof ImportChoices, string, ImportChoices, string]>([
    [
      'dateOrder',
      `${HEADINGS}\n1,Ada,03/04/2025,10,0`,
      { dateOrder: 'dmy' },
      '1|Ada|2025-04-03|10|0',
    ],
    [
      'decimalMark',
      `${HEADINGS}\n1,Ada,2025-04-03,1.250,`,
      { decimalMark: ',' },
      '1|Ada|2025-04-03|1250|0',
    ],
    [
      'kind',
      'Client,Date,Amount\nAda,2025-04-03,10',
      { kind: 'invoices' },
      '|Ada|2025-04-03|10|0',
    ],
    [
      'columns',
      'Invoice,Client,Date,Kwota\n1,Ada,2025-04-03,10',
      { columns: { Kwota: 'total' } },
      '1|Ada|2025-04-03|10|0',
    ],
    [
      'columns',
      'Invoice,Osoba,Date,Total\n1,Ada,2025-04-03,10',
      { columns: { Osoba: 'customer' } },
      '1|Ada|2025-04-03|10|0',
    ],
  ])('%s', async (field, file, answer, invoice) => {
    expect(await attempt(file)).toMatchObject({
      error: { code: 'choice_needed', field },
      layout: { columns: { Date: 'date' } },
    });
    expect(await invoicesOf(file, answer)).toEqual([invoice]);
  });

  test('dates that prove both orders, too', async () => {
    const file = `${HEADINGS}\n1,Ada,13/04/2025,10,0\n2,Ada,04/13/2025,10,0`;
    await expect(read(file)).rejects.toMatchObject({ field: 'dateOrder' });
    expect((await invoicesOf(file, { dateOrder: 'dmy' }))[1]).toBe(
      '3: Date “04/13/2025” is not a date.',
    );
  });

  test('a quantity of 1.000 is one where the prices have a decimal point, and is never taken for a thousand', async () => {
    const file = 'Invoice,Client,Date,Qty,Rate\n1,Ada,2025-04-03,1.000,';
    expect(await invoicesOf(`${file}99.50`)).toEqual([
      '1|Ada|2025-04-03|99.5|0',
    ]);
    await expect(read(`${file}99`)).rejects.toMatchObject({
      field: 'decimalMark',
    });
  });

  test('a third decimal is real in dinars', async () => {
    const file = `${HEADINGS}\n1,Ada,2025-04-03,1.250,0.500`;
    expect(await invoicesOf(file, {}, 'KWD')).toEqual([
      '1|Ada|2025-04-03|1.25|0.5',
    ]);
  });
});

test.each([
  ['2,Bo,2025-04-03,about 90,0', 'Total “about 90” is not an amount.'],
  ['2,Bo,2025-04-03,90,#REF!', 'Paid “#REF!” is not an amount.'],
  ['2,Bo,2025-04-03,,0', 'It has no amount.'],
  ['2,Bo,2025-02-30,90,0', 'Date “2025-02-30” is not a date.'],
  ['2,,2025-04-03,90,0', 'It names no customer.'],
  ['2,Bo,2025-04-03,£90,0', 'The amount is in £, and your account is in USD.'],
  [
    '2,Bo,2025-04-03,CA$90,0',
    'The amount is in CA$, and your account is in USD.',
  ],
  ['2,Bo,2025-04-03,1,250.50,', 'It has more cells than there are headings.'],
  ['1,Bo,2025-04-03,90,0', 'Row 2 has the number “1” too.'],
])('the row %s is left out, with its reason', async (row, reason) => {
  const lines = await invoicesOf(`${HEADINGS}\n1,Ada,2025-04-03,10,0\n${row}`);
  expect(lines).toEqual([
    '1|Ada|2025-04-03|10|0',
    expect.stringContaining(`3: ${reason}`),
  ]);
});

test.each([
  [
    'amounts that differ are lines',
    'Description,Amount',
    ['Day,900', 'Album,300'],
    1200,
  ],
  [
    'a repeated total counts once',
    'Item,Line amount,Total',
    ['Day,900,1200', 'Album,300,1200'],
    1200,
  ],
  [
    'equal lines count twice',
    'Item,Qty,Rate,Amount',
    ['Day,2,300,600', 'Album,1,600,600'],
    1200,
  ],
  [
    'tax is added to lines that lack it',
    'Item,Qty,Price,VAT',
    ['Day,1,900,180', 'Album,1,100,20'],
    1200,
  ],
])('with a row for each line, %s', async (_name, headings, lines, total) => {
  const file = [
    `Invoice,Client,Date,${headings}`,
    ...lines.map((line) => `1,Ada,2025-04-03,${line}`),
  ];
  expect(await invoicesOf(file.join('\n'))).toEqual([
    `1|Ada|2025-04-03|${total}|0`,
  ]);
});

test.each([
  ['Paid', '1|Ada|2025-04-03|10|10'],
  ['NOT PAID', '1|Ada|2025-04-03|10|0'],
  ['Past due', '1|Ada|2025-04-03|10|0'],
  [
    'Partially paid',
    '2: It is partly paid, and the file does not say by how much.',
  ],
  ['Green', '2: A question about it has no answer yet.'],
])('with no amount paid, the status %s decides', async (status, line) => {
  expect(
    await invoicesOf(
      `Invoice,Client,Date,Total,Status\n1,Ada,2025-04-03,10,${status}`,
    ),
  ).toEqual([line]);
});

test('instalments under one number are paid one by one', async () => {
  const file = `Invoice,Client,Payment name,Due date,Status,Total
1,Ada,Retainer,2025-04-03,Paid,500
1,Ada,Final payment,2025-08-03,Unpaid,500`;
  expect(await invoicesOf(file)).toEqual(['1|Ada|2025-04-03|1000|500']);
});

test('payments that failed, and amounts in a list of customers, are not passed over in silence', async () => {
  const payments = await read(
    'Payment date,Client,Amount,Status\n2025-04-03,Ada,10,Failed\n2025-04-03,Ada,-4,',
  );
  expect(payments.skipped).toMatchObject([{ row: 2 }]);
  expect(payments.money).toMatchObject([{ kind: 'refund', amount: 4000 }]);
  const customers = await read('Name,Zaległość\nAda,120.00');
  expect(customers.notices).toEqual([
    expect.stringContaining('“Zaległość” are not imported'),
  ]);
});

test.each<[string, () => string | Uint8Array, string]>([
  ['nothing', () => '', 'This file is empty.'],
  ['contact cards', () => 'BEGIN:VCARD\nFN:Ada', 'This is a vCard file.'],
  ['OFX', () => 'OFXHEADER:100\n<OFX>', 'This is an OFX file.'],
  ['CAMT', () => '<Document><BkToCstmrStmt>', 'This is a CAMT file.'],
  ['pages', () => '%PDF-1.7', 'This is a PDF file.'],
  [
    'an open quote',
    () => 'Name,Notes\nAda,"one\nBo,two',
    'Row 2 has a quotation mark',
  ],
  [
    'a ZIP of other things',
    () => zipSync({ 'a.txt': new Uint8Array(1) }),
    'cannot be opened as a workbook',
  ],
  [
    '200,001 rows',
    () => `Name\n${'Ada\n'.repeat(200_001)}`,
    'The limit is 200,000 rows.',
  ],
  [
    '101 MB packed small',
    () => zipSync({ a: new Uint8Array(101 << 20) }, { level: 1 }),
    '100 MB once unpacked',
  ],
])(
  'a file of %s is refused',
  { timeout: 120_000 },
  async (_name, make, words) => {
    await expect(read(make())).rejects.toThrow(words);
  },
);

test('a column that is headed as cents is read as cents', async () => {
  expect(
    await invoicesOf(
      'Customer,Invoice number,Date,Amount (cents),Paid (in cents)\nAda,7,2026-03-14,125050,5000\n',
    ),
  ).toEqual(['7|Ada|2026-03-14|1250.5|50']);
});

test('UTF-8 is read rightly however little of it there is, and another encoding can be chosen', async () => {
  const lastName = async (...args: Parameters<typeof read>) =>
    (await read(...args)).people.at(-1)?.name;
  expect(await lastName('Name\nZoë')).toBe('Zoë');
  expect(
    await lastName(
      `Name,Notes\n${`Ada,${'x'.repeat(9999)}\n`.repeat(30)}Łucja,`,
    ),
  ).toBe('Łucja');
  const czech = iconv.encode('Name\nJiří Dvořák', 'windows-1250');
  expect((await read(czech)).notices).toEqual([
    expect.stringContaining('another encoding'),
  ]);
  expect(await lastName(czech, { encoding: 'windows-1250' })).toBe(
    'Jiří Dvořák',
  );
});
