import { expect, test } from 'vitest';
import type { Period } from '../history/customerStatement';
import { isCredit } from '../../rules/payments/creditNotes';
import { fileOf } from '../../testing/fileOf';
import { paperText } from '../../testing/paperText';
import { TestStudio, TODAY } from '../../testing/TestStudio';
import { documentPaper } from './documentPaper';
import { payReference } from './payReference';
import { receiptPaper } from './receiptPaper';
import { renderPapers } from './renderPapers';
import { safeFileName } from './safeFileName';
import { statementPaper } from './statementPaper';

const contextOf = ({ user }: TestStudio) => ({
  user,
  locale: 'en-US',
  today: TODAY,
});

function papersOf(studio: TestStudio, id: string, period: Period = {}) {
  const context = contextOf(studio);
  const document = studio.read('documents', id);
  const file = fileOf(studio, document.customerId);
  return {
    document: documentPaper(context, document, file),
    receipts: file.payments
      .filter((row) => !isCredit(row))
      .map((row) => receiptPaper(context, [row], file)),
    statement: statementPaper(context, file.customer, file, period),
  };
}

async function changedWedding() {
  const studio = new TestStudio();
  const invoice = await studio.sent(3000, { discount: 300, taxRate: 20 });
  await studio.pay(invoice, 1000, { date: '2027-03-02' });
  await studio.pay(invoice, 400, { kind: 'refund', credited: true });
  await studio.pay(invoice, 240, { kind: 'credit' });
  return { studio, id: invoice.id };
}

test('an invoice adds up from its lines to the amount due', async () => {
  const { studio, id } = await changedWedding();
  expect(paperText(papersOf(studio, id).document)).toContain(
    'Subtotal $3,000.00 Discount -$300.00 Tax at 20% $540.00 Total $3,240.00 ' +
      'Less payment, 2 Mar 2027 $1,000.00 Plus refund, 15 Mar 2027 $400.00 Less credit note, 15 Mar 2027 $400.00 ' +
      'Less credit note, 15 Mar 2027 $240.00 Outstanding $2,000.00',
  );
});

test('a receipt says which way the money went', async () => {
  const { studio, id } = await changedWedding();
  await studio.pay(studio.read('documents', id), 50, { kind: 'refund' });
  const [payment, refund] = papersOf(studio, id).receipts.map(paperText);
  expect(payment).toContain('Received with thanks $1,000.00');
  expect(payment).toContain('$2,050.00');
  expect(refund).toContain('Amount refunded $50.00');
});

test('a statement adds up from its opening balance, also with no entries', async () => {
  const { studio, id } = await changedWedding();
  expect(
    paperText(papersOf(studio, id, { from: '2027-03-02' }).statement),
  ).toContain(
    'Brought forward $3,240.00 Billed -$640.00 Less received $600.00 Closing balance $2,000.00',
  );
  expect(
    paperText(papersOf(studio, id, { from: '2027-04-01' }).statement),
  ).toContain('No invoices or payments in this period. $2,000.00');
});

test('a void invoice says so and asks for nothing, and a draft has no mark', async () => {
  const studio = new TestStudio();
  await studio.settings({ paymentInstructions: 'Account 123' });
  const { id } = await studio.draft(100);
  expect(paperText(papersOf(studio, id).document)).not.toMatch(/draft|void/i);
  const html = () =>
    renderPapers(contextOf(studio), [papersOf(studio, id).document]).html;
  expect(html()).toContain('Account 123');

  await studio.update('documents', id, { status: 'void' });
  expect(paperText(papersOf(studio, id).document)).toMatch(
    /Void .* Outstanding \$0\.00/,
  );
  expect(html()).not.toMatch(/How to pay|Account 123/);
});

test('typed text stays text, and nothing private is printed', async () => {
  const typed = '</title><i>{{kind}}';
  const studio = new TestStudio();
  await studio.settings({
    businessName: typed,
    businessAddress: typed,
    businessPhone: typed,
    taxId: typed,
    paymentInstructions: typed,
    invoiceHeading: typed,
    invoiceTerms: typed,
  });
  const { id: customerId } = await studio.create('customers', {
    name: typed,
    address: typed,
    notes: 'SECRET',
  });
  const lines = [
    { description: typed, qty: 1, unitPrice: 100, unitCost: '77.77' },
  ];
  await studio.order({ title: typed, notes: 'SECRET', lines });
  await studio.create('notes', { customerId, date: TODAY, text: 'SECRET' });
  const invoice = await studio.sent(0, { lines, notes: typed });
  await studio.pay(invoice, 10, { reference: typed });

  for (const paper of Object.values(papersOf(studio, invoice.id)).flat()) {
    const { html, footer } = renderPapers(contextOf(studio), [paper]);
    expect(html).toContain('&lt;i&gt;{{kind}}');
    expect(html + footer).not.toMatch(/<i>|SECRET|77\.77|owner@example/);
  }
});

test.each([
  ['wide', 1000, 100, 'width: 190pt; height: 19pt'],
  ['square', 400, 400, 'width: 72pt; height: 72pt'],
  ['tall', 100, 312, 'width: 25pt; height: 78pt'],
])(
  'a %s logo keeps its shape within the letterhead',
  async (_, width, height, size) => {
    const { studio, id } = await changedWedding();
    const context = {
      ...contextOf(studio),
      logo: { image: '', width, height },
    };
    expect(
      renderPapers(context, [papersOf(studio, id).statement]).html,
    ).toContain(size);
  },
);

test('a payment of many invoices has a short reference', () => {
  const invoices = ['E', 'B', null, 'A', 'B', 'D', 'C'].map((number) => ({
    number,
  }));
  expect(payReference(invoices.slice(0, 5))).toBe('A B E');
  expect(payReference(invoices)).toBe('A B C +2');
});

test('a file name keeps its letters, and loses what a path gives a meaning to', () => {
  expect(safeFileName('Invoice INV-1, ../Zoë O’Neil: 山田 #1 😀?')).toBe(
    'Invoice-INV-1-Zoë-ONeil-山田-1',
  );
  expect(safeFileName('山'.repeat(200))).toHaveLength(60);
});
