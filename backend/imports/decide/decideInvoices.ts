import { compareText } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { HERE_ALREADY, LeftOut } from '../Findings';
import type { InvoiceEntry } from '../read/entries';
import {
  addRow,
  awaitingInvoices,
  claimHeld,
  payAsShown,
  rowsOf,
  takeFrom,
} from './listedAmounts';
import { nameKey } from './personKeys';
import { ofKind } from './placeOnInvoice';
import type { Plan } from './Plan';
import { LESS_PAID, Pairs, wantsUpdate } from './sameRecord';
import { chooseStandIns, describeEntry } from './standIns';
import {
  describeInvoice,
  endedMonthWarning,
  invoicesFor,
  writeInvoice,
} from './writeInvoice';

/** `identity` leaves out what may change. Earlier releases remembered only that. */
type Keyed = InvoiceEntry & { key: string; identity: string };

function withKeys(plan: Plan, entry: InvoiceEntry): Keyed {
  const { number, person, issueDate, dueDate, total, title } = entry;
  const { paid, paidOn, refunded, credited, stage } = entry;
  const which = ['invoice', number.toLowerCase(), nameKey(person.name)];
  const identity = plan.keyOf(
    ...which,
    ...(number ? [] : [issueDate, total, title]),
  );
  const amounts = [total, paid, refunded, credited];
  const key = plan.keyOf(which, [issueDate, dueDate, paidOn], amounts, stage);
  return { identity, key, ...entry };
}

function requireRoom(
  plan: Plan,
  entry: InvoiceEntry,
  invoice: BillingDocument,
): void {
  const { paid, credited } = plan.balanceOf(invoice);
  if (entry.stage === 'void' ? paid > 0 : paid + credited > entry.total)
    throw new LeftOut(
      `More was paid on invoice ${invoice.number} than this row bills.`,
    );
}

/** The invoice that the entry is to be written over, or undefined where it is one more. */
function compare(
  plan: Plan,
  entry: Keyed,
  here: BillingDocument,
): BillingDocument | undefined {
  requireRoom(plan, entry, here);
  if (entry.number && plan.memory.isMadeFromPayments(here)) return here;
  const { paid, credited } = plan.balanceOf(here);
  const more =
    Math.min(entry.paid + entry.credited, entry.total) - paid - credited;
  const hasMovedOn =
    entry.stage === 'void' ||
    (entry.stage === 'sent' && here.status === 'draft');
  if (
    here.status !== 'void' &&
    (entry.total !== here.total || more > 0 || hasMovedOn)
  ) {
    const mayAdd =
      plan.numbers.find(entry.number, here.customerId) === undefined;
    return wantsUpdate(
      plan,
      entry,
      describeEntry(plan, entry),
      describeInvoice(plan, here) +
        endedMonthWarning(plan, here, entry.stage === 'void' ? 0 : entry.total),
      mayAdd,
    )
      ? here
      : undefined;
  }
  if (more < 0 && entry.isPaidStated)
    plan.findings.notice(entry.row, LESS_PAID);
  throw new LeftOut(HERE_ALREADY);
}

/** Adds the rows that bring an invoice from how it stands to how its entry has it. */
async function settle(
  plan: Plan,
  invoice: BillingDocument,
  entry: InvoiceEntry,
  awaiting: Payment[],
): Promise<void> {
  const { paidOn, method, issueDate: day } = entry;
  const { customerId, id: documentId } = invoice;
  if (!entry.isPaidStated && entry.stage === 'sent')
    await claimHeld(plan, invoice, awaiting, Infinity);
  if (entry.paid + entry.credited === 0) return;
  // An invoice that has money rows has its refunds and tips among them.
  const { refunded, tip } =
    plan.records.list('payments', documentId).length > 0
      ? { refunded: 0, tip: 0 }
      : entry;
  const paid = [
    { amount: entry.paid - entry.refunded + refunded, day: paidOn },
  ];
  await payAsShown(plan, [invoice], {
    customerId,
    method,
    paid,
    day,
    awaiting,
  });
  const row = {
    customerId,
    documentId,
    method,
    date: paidOn ?? day,
    undated: !paidOn,
  };
  await addRow(plan, { ...row, kind: 'tip', amount: tip }, 'listed');
  await addRow(
    plan,
    { ...row, kind: 'refund', amount: refunded, credited: true },
    'listed',
  );
  const { credited, outstanding } = plan.balanceOf(invoice);
  const amount = Math.min(
    entry.credited + entry.refunded - credited,
    outstanding,
  );
  await addRow(
    plan,
    {
      customerId,
      documentId,
      date: day,
      undated: true,
      kind: 'credit',
      amount,
    },
    'listed',
  );
}

/** Adds a file's invoices with what was paid on them, one customer at a time. */
export async function decideInvoices(
  plan: Plan,
  all: InvoiceEntry[],
): Promise<void> {
  const { memory, numbers, customers } = plan;
  const keyed = all.map((entry) => withKeys(plan, entry));
  for (const [customerId, entries] of plan.byCustomer(
    keyed,
    ({ person, row }) => customers.idOf(person, row),
  )) {
    const here = invoicesFor(plan, customerId);
    const lacksNumber = (entry: Keyed, invoice: BillingDocument): boolean =>
      !invoice.broughtForward &&
      !memory.isStandIn(invoice) &&
      (!entry.number || invoice.number?.startsWith('IMP-') === true);
    // 5 is 000005 too, but only where the day does not tell them apart.
    const isMeant = (entry: Keyed, invoice: BillingDocument): boolean =>
      invoice === numbers.find(entry.number) ||
      invoice.issueDate === entry.issueDate ||
      memory.isStandIn(invoice);
    const { found, free } = new Pairs(entries, here)
      .by(
        ({ id }) => id,
        ({ number }) => [numbers.find(number, customerId)?.id],
        isMeant,
      )
      .by(
        (each) => each.issueDate + each.total,
        (each) => [each.issueDate + each.total],
        lacksNumber,
      )
      .by(
        (each) => each.issueDate,
        (each) => [each.issueDate],
        lacksNumber,
      );
    const standIns = new Set(
      [...free].filter((each) => memory.isStandIn(each) && isLiveInvoice(each)),
    );
    const awaiting = awaitingInvoices(plan, customerId);
    if (awaiting.length > 0)
      entries.sort((a, b) => compareText(a.issueDate, b.issueDate));

    const cameBefore = (entry: Keyed): boolean =>
      plan.wasSeen(entry) ||
      (!found.has(entry) && memory.has('entries', entry.identity));
    const chosen = chooseStandIns(
      plan,
      entries.filter((each) => !found.has(each) && !cameBefore(each)),
      standIns,
    );
    const factsOf = (entry: Keyed): Keyed => ({
      ...entry,
      title: entry.title || customers.jobOf(entry.person),
    });

    const jobs = groupBy(
      entries.filter(({ row }) => !plan.findings.isLeftOut(row)),
      (entry) => chosen.get(entry) ?? entry,
    );
    for (const job of jobs.values()) {
      await plan.take(job, async () => {
        for (const [at, entry] of job.entries()) {
          const [same, standIn] = [found.get(entry), chosen.get(entry)];
          if (cameBefore(entry))
            throw new LeftOut(same ? HERE_ALREADY : 'It was imported before.');
          numbers.findOwn(entry.number, customerId);
          // Of a job's invoices the last is written over its stand-in, and the others take their money from it.
          const later = job.slice(at + 1);
          const replaced = later.length === 0 ? standIn : undefined;
          if (replaced) requireRoom(plan, entry, replaced);
          const current = same ? compare(plan, entry, same) : replaced;
          const orderId = current ? undefined : standIn?.orderId;
          const invoice = await writeInvoice(
            plan,
            customerId,
            { ...factsOf(entry), orderId },
            current,
          );
          if (standIn && !replaced) {
            const spare =
              plan.balanceOf(standIn).paid - sumBy(later, ({ total }) => total);
            const share = Math.min(entry.total, Math.max(entry.paid, spare));
            await takeFrom(
              plan,
              ofKind(rowsOf(plan, standIn.id), 'payment'),
              share,
              invoice,
            );
          }
          await settle(plan, invoice, entry, awaiting);
          if (replaced?.number) numbers.alsoCall(replaced, replaced.number);
          if (current) memory.complete(current);
        }
      });
    }
  }
}
