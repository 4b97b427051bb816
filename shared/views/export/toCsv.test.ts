import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { balancesCsv } from './balancesCsv';
import { historyCsv } from './historyCsv';
import { fromCell, toCsv } from './toCsv';

const read = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;

test('a history keeps its accents and its negative amounts', async () => {
  const studio = new TestStudio();
  const { customerId } = await studio.order({ title: 'Zoë’s "big", day' });
  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 400, { reference: '00123' });
  await studio.pay(invoice, '99.5', { kind: 'refund', credited: true });
  await studio.create('notes', { customerId, date: TODAY, text: 'Rang\nback' });
  const csv = historyCsv(studio.history(), 'USD');

  expect(csv.startsWith('\ufeffDate,')).toBe(true);
  expect(read(csv)).toMatchObject([
    {
      Type: 'Invoice',
      Status: 'Partially paid',
      Billed: '1000.00',
      Currency: 'USD',
    },
    { Type: 'Order', Description: 'Zoë’s "big", day', Billed: '' },
    { Type: 'Payment', Reference: "'00123", Paid: '400.00', Balance: '600.00' },
    {
      Type: 'Refund',
      Amount: '99.50',
      Billed: '-99.50',
      Paid: '-99.50',
      Balance: '600.00',
    },
    { Type: 'Note', Description: 'Rang\nback', Amount: '' },
  ]);
});

test.each([
  ['+442079460958', "'+442079460958"],
  ['02079460958', "'02079460958"],
  ['020 7946 0958', '020 7946 0958'],
])('the phone number %s keeps its digits', async (phone, Phone) => {
  const studio = new TestStudio();
  const customer = await studio.create('customers', { name: '=Ada', phone });
  await studio.draft(500);
  expect(
    read(balancesCsv([{ customer, totals: studio.totals() }], 'JPY')),
  ).toMatchObject([
    {
      Customer: "'=Ada",
      Phone,
      Outstanding: '500',
      'In drafts': '500',
      Hidden: '',
    },
  ]);
});

test('no text becomes a formula, whichever separator the spreadsheet expects', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n,;"a1') });
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom(',', ';', '\t'),
      (a, b, delimiter) => {
        const { data } = Papa.parse<string[]>(
          toCsv(['A', 'B'], [[a, b]], 'USD'),
          { delimiter },
        );
        expect(data.flat().filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual(
          [],
        );
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
});

test('text comes back from its cell unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\'=+ \t\n;"a1e.') });
  fc.assert(
    fc.property(text, (written) => {
      const [row] = read(toCsv(['A', 'B'], [[written, 'b']], 'USD'));
      expect(fromCell(row?.A ?? '')).toBe(written);
    }),
    { seed: 7, numRuns: 3000 },
  );
});
