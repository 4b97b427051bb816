import { expect, test } from 'vitest';
import { upgradeDocument } from '../../rules/documents/upgradeDocument';
import { DocumentEditor, newLine, partOf } from '../../testing/DocumentEditor';
import { oneLine, TestStudio } from '../../testing/TestStudio';
import { PaperReader } from '../../testing/PaperReader';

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
  const read = new PaperReader(studio);
  const send = ({ id }) => studio.update('documents', id, { status: 'sent' });
  return { studio, order, editor, read, send };
}

test('what was billed stays as it was issued until it is refreshed', async () => {
  const { studio, order, editor, read, send } = await wedding();
  await studio.settings({
    invoiceHeading: 'Tax invoice',
    invoiceTerms: 'Old terms',
  });
  const invoice = await editor.create('invoice', { reference: 'PO 77' });
  const shared = read.document(invoice);
  expect(shared).toMatch(
    /Tax invoice .*Your reference PO 77 .*Terms Old terms/,
  );
  await send(invoice);

  await studio.update('orders', order.id, { title: 'Do not rebook' });
  await studio.update('customers', order.customerId, { name: 'Ada Stone' });
  await studio.settings({
    businessAddress: '2 New Street',
    taxName: 'GST',
    invoiceHeading: 'Bill',
    invoiceTerms: 'New terms',
  });
  expect(read.document(invoice)).toBe(shared);

  await studio.update('documents', invoice.id, {
    refreshedAt: '2027-03-16T00:00:00Z',
  });
  expect(read.document(invoice)).toMatch(
    /2 New Street Bill .*Do not rebook.*Old terms/,
  );
});

test('a sent invoice gives the shoot and the order as they are today, under today’s date', async () => {
  const { studio, order, editor, read, send } = await wedding();
  const retainer = await send(
    await editor.create('invoice', partOf({ percent: 30_000 })),
  );
  const second = await send(
    await editor.create('invoice', partOf({ amount: 500_000 })),
  );
  await editor.create('invoice', partOf({ amount: 77_000 }));
  await studio.update('orders', order.id, {
    discount: 500,
    events: [{ startsAt: '2028-05-06T12:00:00Z' }],
  });
  read.today = '2027-03-20';
  expect(read.document(retainer)).toMatch(
    /Shoot 6 May 2028 .*As of 20 Mar 2027/,
  );
  expect(read.document(retainer)).toContain(
    'Agreed total $3,000.00 This invoice $1,080.00 Invoice, 15 Mar 2027 $500.00 Still to invoice $1,420.00',
  );

  await studio.update('documents', retainer.id, { status: 'void' });
  expect(read.document(retainer)).not.toContain('to invoice');
  expect(read.document(second)).toContain(
    '$3,000.00 This invoice $500.00 Still to invoice $2,500.00',
  );
  await studio.update('orders', order.id, { status: 'cancelled' });
  expect(read.document(second)).not.toMatch(/Agreed total|to invoice/);
});

test('an empty business name and address are filled in later, and a tax number and terms are not', async () => {
  const studio = new TestStudio();
  const invoice = await studio.sent(100);
  await studio.settings({
    businessName: 'Lumen',
    businessAddress: '1 Old Street',
    taxId: 'GB1',
    invoiceTerms: 'Pay soon',
  });
  const text = new PaperReader(studio).document(invoice);
  expect(text).toContain('Lumen 1 Old Street');
  expect(text).not.toMatch(/GB1|Pay soon|Tax/);
});

test.each(['invoice', 'quotation'])(
  'a tax number puts net, tax and total on any %s, also at 0%%',
  async (kind) => {
    const studio = new TestStudio();
    await studio.settings({ taxId: 'GB1' });
    expect(
      new PaperReader(studio).document(await studio.sent(100, { kind })),
    ).toContain('Subtotal $100.00 Tax at 0% $0.00 Total $100.00');
  },
);

test('a company gets its tax number, and each price without the tax that it includes', async () => {
  const studio = new TestStudio();
  await studio.create('customers', { name: 'Quinn Ltd', taxId: 'DE99' });
  const lines = [{ description: 'Print', qty: 3, unitPrice: 9.99 }];
  const text = new PaperReader(studio).document(
    await studio.sent(0, { lines, taxRate: 20, taxIncluded: true }),
  );
  expect(text).toContain('Quinn Ltd Tax number: DE99');
  expect(text).toContain('Net price Price Amount Print 3 $8.32 $9.99 $29.97');
});

test('a part invoice shows what was bought, the other invoices and what is to come', async () => {
  const { editor, read, send } = await wedding();
  await send(await editor.create('invoice', partOf({ percent: 30_000 })));
  const second = await send(
    await editor.create('invoice', partOf({ percent: 35_000 })),
  );
  expect(read.document(second)).toContain('Shoot 24 Aug 2027 · The Mill');
  expect(read.document(second)).toContain(
    'Without VAT $1,050.00 VAT at 20% $210.00 Total $1,260.00',
  );
  expect(read.document(second)).toContain(
    'Photography Agreed total $3,600.00 Invoice, 15 Mar 2027 $1,080.00 This invoice $1,260.00 Still to invoice $1,260.00',
  );

  await editor.edit(
    second,
    ({ content }) => ({
      lines: [...content.lines, newLine('Travel', 100_000)],
    }),
    { added: true },
  );
  expect(read.document(second)).toMatch(
    /\$3,720.00 .* This invoice \$1,380.00 Still to invoice \$1,260.00/,
  );
});

test('an invoice for the whole price has no account of the order, and asks for one instalment at a time', async () => {
  const { studio, editor, read, send } = await wedding();
  const instalments = [
    { id: newLine('', 0).id, percent: 30_000, dueDate: '2027-03-20' },
  ];
  const invoice = await send(await editor.create('invoice', { instalments }));
  await studio.pay(invoice, 80);
  expect(read.document(invoice)).toContain('Due 20 Mar 2027 $1,000.00');
  expect(read.document(invoice)).not.toMatch(/Agreed total|Overdue/);
  read.today = '2027-03-21';
  expect(read.paperOf(invoice).pay.amount).toBe(1_000_000);
  expect(read.document(invoice)).toMatch(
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
