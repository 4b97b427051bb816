import { beforeEach, expect, test } from 'vitest';
import { isVoidEntry } from '../views/history/customerHistory';
import { oneLine, TestStudio } from '../testing/TestStudio';

let studio: TestStudio;
beforeEach(() => {
  studio = new TestStudio();
});
const edit = ({ id }: { id: string }, body: Record<string, unknown>) =>
  studio.update('documents', id, body);

test('check 4: a quotation converts once, until its invoice is voided', async () => {
  const quotation = await studio.sent(1000, { kind: 'quotation', taxRate: 10 });
  const convert = () =>
    studio.draft(1000, { orderId: null, sourceQuotationId: quotation.id });
  const invoice = await convert();
  expect(invoice).toMatchObject({
    total: 1_100_000,
    sourceQuotationId: quotation.id,
    orderId: quotation.orderId,
  });
  expect(studio.read('documents', quotation.id).status).toBe('accepted');

  await expect(convert()).rejects.toMatchObject({ code: 'already_converted' });
  await edit(invoice, { status: 'void' });
  await convert();
  expect(studio.header()).toEqual([1100, 0, 1100]);
});

test('a void invoice is not overdue, and is final', async () => {
  const invoice = await studio.sent(800, { dueDate: '2027-03-02' });
  await edit(invoice, { status: 'void' });
  await edit(invoice, { status: 'void' });
  expect((await edit(invoice, { status: 'sent' })).status).toBe('void');
  expect(studio.totals()).toMatchObject({ outstanding: 0, overdue: 0 });
  await expect(edit(invoice, { status: 'draft' })).rejects.toMatchObject({
    code: 'document_void',
  });
});

test('the discount comes off before tax', async () => {
  expect((await studio.draft(3000, { discount: 300, taxRate: 20 })).total).toBe(
    3_240_000,
  );
  expect(
    (await studio.draft(8500, { discount: 7500, taxRate: 19 })).total,
  ).toBe(1_190_000);
});

test('a part-paid invoice can be edited, but not below what is paid', async () => {
  const invoice = await studio.sent(1000);
  await studio.pay(invoice, 400);
  expect((await edit(invoice, { lines: oneLine(1200) })).status).toBe(
    'partially_paid',
  );
  expect(studio.header()).toEqual([1200, 400, 800]);
  await expect(edit(invoice, { lines: oneLine(300) })).rejects.toThrow(
    'below the $400.00',
  );
  expect((await edit(invoice, { lines: oneLine(400) })).status).toBe('paid');
});

test('a part-paid invoice is voided only after a refund, and its rows stay', async () => {
  const invoice = await studio.sent(1000);
  const payment = await studio.pay(invoice, 400);
  await expect(edit(invoice, { status: 'void' })).rejects.toMatchObject({
    code: 'void_needs_refund',
  });
  await expect(studio.remove('documents', invoice.id)).rejects.toMatchObject({
    code: 'not_a_draft',
  });

  await studio.pay(invoice, 400, { kind: 'refund' });
  await edit(invoice, { status: 'void' });
  expect(studio.header()).toEqual([0, 0, 0]);
  expect(
    studio
      .history()
      .filter(isVoidEntry)
      .map(({ kind }) => kind),
  ).toEqual(['invoice', 'payment', 'refund']);
  await expect(studio.remove('payments', payment.id)).rejects.toMatchObject({
    code: 'document_void',
  });
});

test('sending again keeps the first sentAt, and a derived status cannot be set', async () => {
  const invoice = await studio.sent(100);
  expect((await edit(invoice, { status: 'sent' })).sentAt).toBe(invoice.sentAt);
  await expect(edit(invoice, { status: 'paid' })).rejects.toMatchObject({
    code: 'status_derived',
  });
});

test('billTo follows the customer until a document is sent, paid or corrected', async () => {
  const { customerId } = await studio.draft(100);
  await studio.sent(100);
  await studio.pay(await studio.draft(100), 10);
  await edit(await studio.draft(100), { billTo: { name: 'Quinn Ltd' } });
  await studio.update('customers', customerId, { name: 'Ada Rowe' });

  expect(studio.rows('documents').map(({ billTo }) => billTo.name)).toEqual([
    'Ada Rowe',
    'Ada Quinn',
    'Ada Quinn',
    'Quinn Ltd',
  ]);
});

test.each([
  ['dueDate', { dueDate: '2027-02-28' }],
  ['issueDate', { issueDate: '2027-02-30' }],
  ['discount', { discount: '100.01' }],
  ['taxRate', { taxRate: '100.001' }],
  ['lines.0.unitPrice', { lines: oneLine('1.005') }],
  ['lines', { lines: [] }],
  ['lines', { lines: oneLine(99_999_999_999), taxRate: 1 }],
])('a bad %s is refused by name', async (field, body) => {
  await expect(studio.draft(100, body)).rejects.toMatchObject({
    status: 400,
    field,
  });
  await expect(edit(await studio.draft(100), body)).rejects.toMatchObject({
    status: 400,
    field,
  });
});
