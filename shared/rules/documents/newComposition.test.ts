import { beforeEach, expect, test } from 'vitest';
import { DocumentEditor, newLine, partOf } from '../../testing/DocumentEditor';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { contradictedQuotation } from './quotations';

let studio: TestStudio;
let editor: DocumentEditor;
let order;
beforeEach(async () => {
  studio = new TestStudio();
  order = await studio.order({ lines: oneLine(3000), taxRate: 20 });
  editor = new DocumentEditor(studio, order.id);
});

const RETAINER = partOf({ percent: 30_000 });
const quote = (body = {}) => studio.sent(3000, { kind: 'quotation', ...body });

test('a first invoice offers the sent quotation that differs from its order, until that expires', async () => {
  await quote();
  expect(contradictedQuotation(editor.records(), TODAY)).toBeUndefined();
  const quotation = await quote({ discount: 300 });
  expect(contradictedQuotation(editor.records(), TODAY)).toBe(quotation);
  expect(contradictedQuotation(editor.records(), '2027-04-01')).toBeUndefined();

  expect((await editor.convert(quotation, 'replace', RETAINER)).total).toBe(
    972_000,
  );
  await quote({ discount: 500 });
  expect(contradictedQuotation(editor.records(), TODAY)).toBeUndefined();
});

test('the next invoice has the payer, reference and notes of the latest that is not void, and today’s terms', async () => {
  const carried = {
    billTo: {
      name: 'Tom Quinn',
      address: '1 Elm Row',
      taxId: 'GB9',
      party: 'other',
    },
    reference: 'PO 77',
    notes: 'With thanks',
  };
  await studio.settings({ invoiceTerms: 'Old terms' });
  const retainer = await editor.create('invoice', { ...RETAINER, ...carried });
  const mistake = await studio.sent(5, { issueDate: TODAY, notes: 'Wrong' });
  await studio.update('documents', mistake.id, { status: 'void' });
  await studio.settings({ invoiceTerms: 'New terms' });

  expect(await editor.create('invoice')).toMatchObject({
    ...carried,
    terms: 'New terms',
    total: 2_520_000,
  });
  expect(studio.read('documents', retainer.id).terms).toBe('Old terms');
});

test.each(['customer', null])(
  'a payer who is the customer, with the party %s, is named as they are today',
  async (party) => {
    (await editor.accept(await quote({ notes: 'By phone' }))).billTo.party =
      party;
    await studio.update('customers', order.customerId, {
      name: 'Ada Stone',
      address: '2 New Street',
      taxId: 'GB1',
    });
    expect(await editor.create('invoice')).toMatchObject({
      billTo: { name: 'Ada Stone', address: '2 New Street', taxId: 'GB1' },
      notes: 'By phone',
    });
  },
);

test.each([undefined, { name: 'Tom Quinn' }])(
  'a quotation to %j converts to an invoice for the customer that its order has moved to',
  async (billTo) => {
    const { id } = await quote({ billTo });
    const bo = await studio.create('customers', { name: 'Bo Lind' });
    await studio.update('orders', order.id, { customerId: bo.id });

    const byScript = await studio.draft(3000, { sourceQuotationId: id });
    await studio.remove('documents', byScript.id);
    const inApp = await editor.convert(studio.read('documents', id));
    expect([byScript.billTo.name, inApp.billTo.name]).toEqual([
      'Bo Lind',
      'Bo Lind',
    ]);
  },
);

test('a quotation’s instalments carry on into the invoice for what is left, none before its issue', async () => {
  const instalments = [
    { dueDate: '2027-03-05', amount: 1080 },
    { dueDate: '2027-03-10', amount: 520 },
    { dueDate: '2027-06-01', amount: 1000 },
  ];
  await editor.convert(await quote({ instalments }), undefined, {
    ...RETAINER,
    instalments: [],
  });
  expect(
    await editor.create('invoice', { issueDate: '2027-03-20' }),
  ).toMatchObject({
    total: 2_520_000,
    instalments: [
      { dueDate: '2027-03-20', amount: 520_000 },
      { dueDate: '2027-06-01', amount: 1_000_000 },
    ],
    dueDate: '2027-06-15',
  });
});

test('an instalment that was invoiced is not asked for again when the price rises', async () => {
  const instalments = [{ dueDate: '2027-03-05', amount: 1080 }];
  await editor.convert(await quote({ instalments }), undefined, {
    ...RETAINER,
    instalments: [],
  });
  await studio.update('orders', order.id, { lines: oneLine(3500) });
  expect(await editor.create('invoice')).toMatchObject({
    total: 3_120_000,
    instalments: [],
  });
});

test('removing a line from an invoice asks about the price, and takes it off the order too', async () => {
  const invoice = await editor.create('invoice', RETAINER);
  const lines = [...invoice.lines, newLine('Travel', 100_000)];
  await editor.edit(invoice, { lines }, { added: true });
  await editor.edit(invoice, { lines: invoice.lines }, { lowered: true });
  expect(editor.asked).toEqual([{ about: 'lowered', amount: 120_000 }]);
  expect(editor.records().order).toMatchObject({
    lines: order.lines,
    discount: 0,
  });
});

test('swapping a line for a cheaper one asks about the difference', async () => {
  const invoice = await editor.create('invoice');
  await editor.edit(
    invoice,
    { lines: [newLine('Half day', 2_000_000)] },
    { added: false, lowered: true },
  );
  expect(editor.billing()).toMatchObject({ agreed: 2_400_000, toInvoice: 0 });
});
