import fc from 'fast-check';
import { addDays, type Day } from '../helpers/dates/day';
import { invoiceBalance } from '../rules/documents/invoiceBalance';
import type { Milli } from '../helpers/money/amount';
import { moveToHeld, payFromHeld } from '../rules/payments/heldEdits';
import { deleteRow } from '../rules/payments/rowEdits';
import {
  AS_RECORDED,
  EARLIEST_DUE,
  HELD,
  TIP,
} from '../rules/payments/splitTransfer';
import { groupByTransfer } from '../rules/payments/transfers';
import type { Payment } from '../model/records/types';
import { oneLine, TODAY, type TestStudio } from './TestStudio';
import { EDIT_CONTEXT, receive } from './transferSteps';

export const anyDay = fc
  .integer({ min: -6, max: 6 })
  .map((days) => addDays(TODAY, days));

// prettier-ignore
const VERBS = [
  'order', 'invoice', 'invoice', 'instalments', 'quotation', 'send', 'send', 'reprice', 'void',
  'deleteDocument', 'deleteOrder', 'transfer', 'transfer', 'transfer', 'correct', 'useHeld',
  'useHeld', 'refundHeld', 'payment', 'refund', 'refund', 'credit', 'editRow', 'deleteTransfer',
] as const;

export const anyAction = fc.record({
  verb: fc.constantFrom(...VERBS),
  pick: fc.nat(20),
  // A few round sizes, so that invoices are often settled or emptied exactly.
  amount: fc.constantFrom(50, 50, 100, 100, 200, 33.33),
  taxRate: fc.constantFrom(0, 0, 8.875),
  flag: fc.boolean(),
  date: anyDay,
});
export type Action = typeof anyAction extends fc.Arbitrary<infer T> ? T : never;

/** Money that truly moved, as the bank would list it. */
export type BankLine = [Day, Milli];

const onBankStatement = ({
  kind,
  fromHeld,
}: Pick<Payment, 'kind' | 'fromHeld'>): number =>
  fromHeld || kind === 'credit' ? 0 : kind === 'refund' ? -1 : 1;

const takenBack = (rows: readonly Payment[]): BankLine[] =>
  rows.map((row) => [row.date, -onBankStatement(row) * row.amount]);

/** Does what a user might, or throws a Refusal. Returns how that changes the bank's list. */
export async function act(
  studio: TestStudio,
  action: Action,
): Promise<BankLine[]> {
  const { verb, pick, amount, taxRate, flag, date } = action;
  const milli = Math.round(amount * 1000);
  const oneOf = <T>(items: T[]): T | undefined => items[pick % items.length];
  const document = oneOf(studio.rows('documents'));
  const id = document?.id ?? studio.user.id;
  const orderId = oneOf(studio.rows('orders'))?.id;
  const transfer = oneOf(groupByTransfer(studio.rows('payments')));
  const excessTo = flag ? HELD : TIP;

  switch (verb) {
    case 'order':
      await studio.order({
        status: flag ? 'booked' : 'enquiry',
        lines: oneLine(amount * 3),
        taxRate,
      });
      return [];
    case 'invoice':
    case 'quotation':
      await studio.draft(amount * 2, {
        kind: verb,
        taxRate,
        issueDate: date,
        dueDate: date,
        ...(orderId && { orderId }),
      });
      return [];
    case 'instalments':
      await studio.sent(amount * 3, {
        issueDate: date,
        dueDate: addDays(date, 4),
        instalments: [0, 2].map((days) => ({
          dueDate: addDays(date, days),
          amount,
        })),
      });
      return [];
    case 'send':
      await studio.update('documents', id, { status: 'sent' });
      return [];
    case 'void':
    case 'reprice': {
      const rows = await studio.list('payments', 'documentId', id);
      const paid = document ? invoiceBalance(document, rows).paid : 0;
      const body =
        verb === 'void'
          ? { status: 'void' }
          : { lines: oneLine(amount), taxRate };
      const released = verb === 'void' ? paid : paid - milli;
      await studio.save([
        ...(flag ? moveToHeld(rows, released, EDIT_CONTEXT) : []),
        { resource: 'documents', op: 'update', id, body },
      ]);
      return [];
    }
    case 'deleteDocument':
      await studio.remove('documents', id);
      return [];
    case 'deleteOrder':
      await studio.remove('orders', orderId ?? id);
      return [];
    case 'transfer': {
      const to = oneOf([EARLIEST_DUE, EARLIEST_DUE, id, excessTo]);
      await receive(studio, amount, { to, excessTo }, { date });
      return [[date, milli]];
    }
    case 'correct': {
      if (!transfer || onBankStatement(transfer[0]) < 1) return [];
      const to = oneOf([AS_RECORDED, id, AS_RECORDED, HELD, TIP]);
      await receive(
        studio,
        amount,
        { to, excessTo, stored: transfer },
        { date },
      );
      return [...takenBack(transfer), [date, milli]];
    }
    case 'useHeld':
      await studio.save([payFromHeld(id, milli, date, EDIT_CONTEXT)]);
      return [];
    case 'refundHeld': {
      const customerId = studio.rows('customers')[0]?.id;
      await studio.create('payments', {
        kind: 'refund',
        customerId,
        amount,
        date,
        method: 'cash',
      });
      return [[date, -milli]];
    }
    case 'editRow': {
      const row = oneOf(studio.rows('payments'));
      if (!row) return [];
      await studio.update('payments', row.id, { amount, credited: flag, date });
      return [...takenBack([row]), [date, onBankStatement(row) * milli]];
    }
    case 'deleteTransfer':
      await studio.save(transfer?.map(deleteRow) ?? []);
      return takenBack(transfer ?? []);
    case 'payment':
    case 'refund':
    case 'credit':
      await studio.pay({ id }, amount, { kind: verb, credited: flag, date });
      return [[date, onBankStatement({ kind: verb, fromHeld: false }) * milli]];
  }
}
