import { expect, test } from 'vitest';
import { upgradeDocument } from '../../rules/documents/upgradeDocument';
import { DocumentEditor, newLine, partOf } from '../../testing/DocumentEditor';
import { paperText } from '../../testing/paperText';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { documentPaper } from './documentPaper';

async function wedding() {
  const studio = new TestStudio();
  await studio.settings({
    businessName: 'Lumen',
    businessAddress: '1 Old Street',
    taxName: 'VAT',
    paymentInstructions: 'Old bank',
  });
  const order = await studio.order({
    lines: oneLine(3000),
    taxRate: 20,
    events: [{ startsAt: '2027-08-24T12:00:00Z', location: 'The Mill' }],
  });
  const editor = new DocumentEditor(studio, order.id);
  const textOf = ({ id }, today = TODAY) =>
    paperText(
      documentPaper(
        { user: studio.user, locale: 'en-US', today },
        studio.read('documents', id),
        studio.rows('payments').filter((row) => row.documentId === id),
        editor.records(),
      ),
    );
  const send = ({ id }) => studio.update('documents', id, { status: 'sent' });
  return { studio, order, editor, textOf, send };
}

test('case 37: a paper stays as it was issued until it is refreshed, apart from how to pay', async () => {
  const { studio, order, editor, textOf, send } = await wedding();
  const invoice = await editor.create('invoice', partOf({ percent: 30_000 }));
  const shared = textOf(invoice);
  await send(invoice);

  await studio.update('orders', order.id, {
    title: 'Do not rebook',
    lines: oneLine(5000),
    events: [],
  });
  await studio.update('customers', order.customerId, { name: 'Ada Stone' });
  await studio.settings({
    businessAddress: '2 New Street',
    taxName: 'GST',
    paymentInstructions: 'New bank',
  });
  await send(await editor.create('invoice'));
  expect(textOf(invoice)).toBe(shared.replace('Old bank', 'New bank'));

  await studio.update('documents', invoice.id, {
    refreshedAt: '2027-03-16T00:00:00Z',
  });
  expect(textOf(invoice)).toMatch(
    /2 New Street.*Do not rebook.*Agreed total \$6,000.00 This invoice/,
  );
});

test('a part invoice shows what was bought, the invoices before it and what is to come', async () => {
  const { editor, textOf, send } = await wedding();
  await send(await editor.create('invoice', partOf({ percent: 30_000 })));
  const second = await send(
    await editor.create('invoice', partOf({ percent: 35_000 })),
  );
  expect(textOf(second)).toContain('Shoot 24 Aug 2027 · The Mill');
  expect(textOf(second)).toContain(
    'Without VAT $1,050.00 VAT at 20% $210.00 Total $1,260.00',
  );
  expect(textOf(second)).toContain(
    'Photography Agreed total $3,600.00 Invoice, 15 Mar 2027 $1,080.00 This invoice $1,260.00 Still to be invoiced $1,260.00',
  );

  await editor.edit(
    second,
    ({ content }) => ({
      lines: [...content.lines, newLine('Travel', 100_000)],
    }),
    { added: true },
  );
  expect(textOf(second)).toMatch(
    /\$3,720.00 .* This invoice \$1,380.00 Still to be invoiced \$1,260.00/,
  );
});

test('an invoice for the whole price has no account of the order, and asks for one instalment at a time', async () => {
  const { studio, editor, textOf, send } = await wedding();
  const instalments = [
    { id: newLine('', 0).id, percent: 30_000, dueDate: '2027-03-20' },
  ];
  const invoice = await send(await editor.create('invoice', { instalments }));
  await studio.pay(invoice, 80);
  expect(textOf(invoice)).toContain('Due 20 Mar 2027 $1,000.00');
  expect(textOf(invoice)).not.toMatch(/Agreed total|Overdue/);
  expect(textOf(invoice, '2027-03-21')).toMatch(
    /Overdue .*Due now \$1,000.00.*\$1,000.00 left · Overdue/,
  );
});

test('a converted quotation keeps its price and stays accepted while its invoice stands', async () => {
  const { studio, editor } = await wedding();
  const { id } = await editor.create('quotation');
  const invoice = await editor.convert(studio.read('documents', id));
  for (const body of [{ discount: 1 }, { status: 'declined' }]) {
    await expect(studio.update('documents', id, body)).rejects.toMatchObject({
      code: 'already_converted',
    });
  }
  await studio.update('documents', id, { notes: 'Agreed by phone' });
  await studio.remove('documents', invoice.id);
  expect((await studio.update('documents', id, { discount: 1 })).total).toBe(
    3_598_800,
  );
});

test("a document in 0.1.0's cache gains its tax", () => {
  const stored = {
    lines: [{ qty: 2, unitPrice: 500_000 }],
    discount: 100_000,
    total: 990_000,
  };
  expect(upgradeDocument(stored)).toMatchObject({
    tax: 90_000,
    taxIncluded: false,
    instalments: [],
    issued: null,
  });
});
