import type { Day, Instant } from '@pbm/shared/helpers/dates/day';
import {
  invoiceBalance,
  invoiceStatus,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { setImmediate } from 'node:timers/promises';
import type { FileContents } from '../read/entries';
import { unreadableFile } from '../read/Sheet';
import { CustomerMatcher } from './CustomerMatcher';
import { ImportPlan, type AccountState } from './ImportPlan';
import { InvoiceBook } from './InvoiceBook';
import { planBalances } from './openingBalances';
import { planInvoices } from './planInvoices';
import { planMoney } from './planMoney';
import { reduceBalances } from './reduceBalances';

const TURN_MS = 20;

export const touchedCustomers = ({
  documents,
  payments,
}: ImportPlan): Set<string> =>
  new Set(
    [documents, payments].flatMap((copy) =>
      [...copy.written(), ...copy.replaced()].map((each) => each.customerId),
    ),
  );

function* settleStatuses(plan: ImportPlan): Generator<void> {
  for (const customerId of touchedCustomers(plan)) {
    const rowsOf = rowsByInvoice(plan.payments.ofCustomer(customerId));
    for (const invoice of plan.documents.ofCustomer(customerId)) {
      if (invoice.kind !== 'invoice') continue;
      const rows = rowsOf.get(invoice.id) ?? [];
      const { paid, outstanding } = invoiceBalance(invoice, rows);
      if (paid < 0 || outstanding < 0) {
        throw unreadableFile(
          `The payments, refunds and credits of invoice ${invoice.number} do not fit its total. Correct their rows, or take them out.`,
        );
      }
      const status = invoiceStatus(invoice, rows);
      if (status !== invoice.status)
        plan.documents.put({ ...invoice, status, billToFixed: true });
    }
    yield;
  }
}

function* steps(
  plan: ImportPlan,
  account: AccountState,
  file: FileContents,
): Generator<void> {
  const matcher = new CustomerMatcher(plan, account.memories, file.people);
  // A job needs its customer's own row taken first.
  const people = file.people.toSorted(
    (a, b) => Number(Boolean(a.job)) - Number(Boolean(b.job)),
  );
  for (const person of people) {
    const { before } = plan.customers;
    const count = before.size;
    const customer = plan.customers.get(matcher.idOf(person));
    const isKnown = before.size === count && customer?.importId !== plan.id;
    if (file.kind === 'customers' && isKnown)
      plan.skip(person, `${customer?.name} is here already.`);
    yield;
  }
  const isPaidStated = file.invoices.some((each) => each.isPaidStated);
  if (file.invoices.length > 0 && !isPaidStated) plan.memory.lacksPaid = true;
  const book = new InvoiceBook(plan, account.memories, file.invoices);
  yield* planBalances(plan, book, matcher, file.balances);
  yield* planInvoices(plan, book, matcher, file.invoices);
  yield* planMoney(plan, book, matcher, file.money);
  yield* reduceBalances(plan, isPaidStated);
  yield* settleStatuses(plan);
}

/** Works out what a file does to an account. It pauses between customers, so that other requests are answered. */
export async function planImport(
  account: AccountState,
  file: FileContents,
  now: Instant,
  today?: Day,
): Promise<ImportPlan> {
  const plan = new ImportPlan(account, now, today);
  const work = steps(plan, account, file);
  for (let since = performance.now(); !work.next().done;) {
    if (performance.now() - since < TURN_MS) continue;
    await setImmediate();
    since = performance.now();
  }
  return plan;
}
