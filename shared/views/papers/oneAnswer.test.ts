import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../../helpers/errors/Refusal';
import { ORDER_STATUSES } from '../../model/records/kinds';
import { groupByTransfer } from '../../rules/payments/transfers';
import { PaperReader } from '../../testing/PaperReader';
import { act, anyAction } from '../../testing/randomMoney';
import { oneLine, TestStudio, TODAY } from '../../testing/TestStudio';
import { renderPapers } from './renderPapers';

const CUSTOMER = 'Ada Quinn';
const PAYERS = [CUSTOMER, 'Tom Quinn', 'Quinn Ltd'];

const anyStep = fc.oneof(
  { weight: 3, arbitrary: anyAction },
  {
    weight: 1,
    arbitrary: fc.record({
      verb: fc.constantFrom(
        'retainer',
        'retainer',
        'advance',
        'advance',
        'cancel',
        'paidBy',
      ),
      pick: fc.nat(20),
      payer: fc.constantFrom(...PAYERS),
    }),
  },
);

async function take(studio: TestStudio, step) {
  const { verb, pick, payer } = step;
  const oneOf = (resource) =>
    studio.rows(resource)[pick % studio.rows(resource).length] ?? studio.user;
  const order = oneOf('orders');
  if (verb === 'retainer') {
    await studio.sent(100, {
      orderId: order.id,
      billTo: { name: payer },
      dueDate: '2027-03-10',
    });
  } else if (verb === 'advance') {
    for (const status of ORDER_STATUSES.slice(1, 2 + (pick % 5)))
      await studio.update('orders', order.id, { status });
  } else if (verb === 'cancel') {
    await studio.update('orders', order.id, { status: 'cancelled' });
  } else if (verb === 'paidBy') {
    await studio.pay(oneOf('documents'), 20, { paidBy: payer });
  } else await act(studio, step);
}

// The sums below put the rules as plainly as they can be put, and share no code with the product.

const sum = (items, amountOf) =>
  items.reduce((total, each) => total + amountOf(each), 0);

function workOut({ orders, documents, payments }) {
  const rowsSum = (test) => sum(payments.filter(test), (row) => row.amount);
  const invoices = documents
    .filter(({ kind, status }) => kind === 'invoice' && status !== 'void')
    .map((invoice) => {
      const on = (test) =>
        rowsSum((row) => row.documentId === invoice.id && test(row));
      const covered =
        on((row) => row.kind === 'payment') -
        on((row) => row.kind === 'refund' && !row.credited);
      const left = invoice.total - covered - on((row) => row.kind === 'credit');
      const fallenDue =
        invoice.dueDate < TODAY
          ? invoice.total
          : sum(invoice.instalments, (each) =>
              each.dueDate < TODAY ? each.amount : 0,
            );
      return {
        ...invoice,
        left,
        overdue: Math.max(0, Math.min(left, fallenDue - covered)),
        isDraft: !invoice.sentAt && on(() => true) === 0,
        isCredited:
          on((row) => row.kind === 'credit' || row.credited) === invoice.total,
      };
    });

  /** By order, or by invoice where it has none: what its client has yet to pay. */
  const owed = new Map(
    invoices.filter((each) => !each.orderId).map(({ id, left }) => [id, left]),
  );
  let unagreed = 0;
  for (const { id, status, lines, taxRate } of orders) {
    const own = invoices.filter(({ orderId }) => orderId === id);
    const left = sum(own, (each) => each.left);
    if (
      status === 'enquiry' &&
      own.every((each) => each.isDraft || each.isCredited)
    ) {
      unagreed += left;
      continue;
    }
    const cents = sum(lines, (line) => line.unitPrice) / 10;
    const agreed =
      Math.floor((cents * (100_000 + taxRate) + 50_000) / 100_000) * 10;
    const gap = agreed - sum(own, (each) => each.total);
    const isOpen = status !== 'completed' && status !== 'cancelled';
    owed.set(id, left + (isOpen && gap > own.length * 10 ? gap : 0));
  }

  const held =
    rowsSum((row) => row.kind === 'payment' && !row.documentId) -
    rowsSum(
      (row) => row.fromHeld || (row.kind === 'refund' && !row.documentId),
    );
  const whole = sum([...owed.values()], Number);
  function leftOn(ids) {
    const part = sum([...new Set(ids)], (id) => owed.get(id) ?? 0);
    return part === whole ? part - held : part;
  }
  return { invoices, left: whole - held, unagreed, leftOn };
}

const rendered = (paper, context) =>
  renderPapers(context, [paper])
    .html.split('<body')[1]
    .replace(/(<[^>]*>|\s)+/g, ' ');

const amountIn = (text: string) => Number(text.replace(/\D/g, '')) * 10;

/** Each figure that a paper gives as left to pay. One in credit is below 0. */
const answersIn = (text: string) =>
  Array.from(
    text.matchAll(/(Left to pay|In credit) (\$\S+)/g),
    ([, label, amount]) =>
      label === 'In credit' ? -amountIn(amount) : amountIn(amount),
  );

/** A statement or receipt asks for no more than it says is left. */
function expectFairLink(text: string) {
  const [left = Infinity] = answersIn(text);
  const asked = /pay\.example\S*?(\d+\.\d\d)\b/.exec(text)?.[1] ?? '0';
  expect(amountIn(asked)).toBeLessThanOrEqual(Math.max(0, left));
}

function expectOneAnswer(studio: TestStudio, seen: Set<string>) {
  const records = studio.records();
  const { invoices, left, unagreed, leftOn } = workOut(records);
  const read = new PaperReader(studio, rendered);
  const header = studio.totals();

  expect(header.leftToPay - header.inCredit).toBe(left + unagreed);
  expect(answersIn(read.statement())).toEqual([left, left]);
  if (unagreed > 0) seen.add('draft of an enquiry');
  if (left < 0) seen.add('in credit');

  for (const { id: orderId, status } of records.orders) {
    const text = read.statement({ orderId });
    expectFairLink(text);
    expect(answersIn(text)).toEqual([leftOn([orderId]), leftOn([orderId])]);
    if (leftOn([orderId]) > 0) seen.add(status);
    if (text.includes('not yet used')) seen.add('held apart');
  }

  for (const invoice of invoices) {
    const text = read.document(invoice);
    const documents = records.documents.map((each) =>
      each.id === invoice.id ? { ...each, sentAt: TODAY } : each,
    );
    const panel = /Agreed total .*Still to invoice \S+/.exec(text)?.[0];
    const isTold = panel && invoice.billTo.name === CUSTOMER;
    expect(answersIn(text)).toEqual(
      isTold
        ? [workOut({ ...records, documents }).leftOn([invoice.orderId])]
        : [],
    );
    if (!panel) continue;
    const [agreed, ...parts] = panel.match(/\$\S+/g).map(amountIn);
    const order = studio.read('orders', invoice.orderId);
    const price = order.lines[0].unitPrice * (1 + order.taxRate / 100_000);
    expect(sum(parts, Number)).toBe(agreed);
    expect(Math.abs(agreed - price)).toBeLessThanOrEqual(10 * parts.length);
    expect(order.status).not.toBe('cancelled');
    seen.add(isTold ? 'part invoice' : 'part invoice to another');
  }

  for (const rows of groupByTransfer(records.payments)) {
    if (rows[0].kind === 'credit' || rows[0].credited) continue;
    const paid = records.documents.filter(({ id }) =>
      rows.some((row) => row.documentId === id),
    );
    const billed = [...new Set(paid.map(({ billTo }) => billTo.name))];
    const payer =
      rows[0].paidBy ?? (billed.length === 1 ? billed[0] : CUSTOMER);
    const isTold = payer === CUSTOMER && paid.length > 0;
    const text = read.receipt(rows);
    expectFairLink(text);
    expect(text).toMatch(new RegExp(`(Received from|Refunded to) ${payer}`));
    expect(answersIn(text)).toEqual(
      isTold ? [leftOn(paid.map(({ id, orderId }) => orderId ?? id))] : [],
    );
    seen.add(
      billed.length > 1 ? 'receipt for two payers' : `receipt to ${payer}`,
    );
  }

  const reminded = read
    .reminders()
    .map(({ payer, message }) => [
      payer,
      amountIn(/\$\S+ is overdue/.exec(message)[0]),
    ]);
  const late = PAYERS.map((name) => [
    name,
    sum(invoices, (each) =>
      each.billTo.name === name && !each.isDraft ? each.overdue : 0,
    ),
  ]);
  expect(new Map(reminded)).toEqual(
    new Map(late.filter(([, amount]) => amount > 0)),
  );
  expect(sum(reminded, ([, amount]) => amount)).toBe(header.overdue);
  if (reminded.length > 1) seen.add('several reminders');
}

test(
  'every paper and reminder gives the figure of the header, whatever has happened',
  { timeout: 120_000 },
  async () => {
    const seen = new Set<string>();
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, { maxLength: 30, size: 'max' }),
        async (steps) => {
          const studio = new TestStudio();
          await studio.create('customers', {
            name: CUSTOMER,
            contacts: [{ name: 'Tom Quinn' }],
          });
          await studio.settings({ payLink: 'https://pay.example/{amount}' });
          await studio.order({ lines: oneLine(1000), taxRate: 20 });
          for (const step of steps) {
            await take(studio, step).catch((error) => {
              if (!(error instanceof Refusal)) throw error;
            });
          }
          expectOneAnswer(studio, seen);
        },
      ),
      { seed: 20, numRuns: 300 },
    );
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...ORDER_STATUSES,
        ...PAYERS.map((name) => `receipt to ${name}`),
        'receipt for two payers',
        'draft of an enquiry',
        'in credit',
        'held apart',
        'part invoice',
        'part invoice to another',
        'several reminders',
      ]),
    );
  },
);
