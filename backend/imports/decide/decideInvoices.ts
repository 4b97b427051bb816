import { compareText } from '@pbm/shared/helpers/dates/day';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { isLiveInvoice } from '@pbm/shared/rules/documents/invoiceBalance';
import { HERE_ALREADY, LeftOut } from '../Findings';
import type { InvoiceEntry } from '../read/entries';
import {
  addRow,
  awaitingInvoices,
  claimHeld,
  payAsShown,
} from './listedAmounts';
import { nameKey } from './personKeys';
import type { Plan } from './Plan';
import { askWhichJob, LESS_PAID, Pairs, wantsUpdate } from './sameRecord';
import {
  describeBill,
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

const describe = (
  plan: Plan,
  { number, issueDate, total, paid, refunded, stage }: InvoiceEntry,
): string =>
  describeBill(
    plan,
    `Invoice ${number}`.trim(),
    issueDate,
    total,
    paid - refunded,
  ) + (stage === 'sent' ? '' : `, ${stage}`);

function hasRoomFor(
  plan: Plan,
  entry: InvoiceEntry,
  invoice: BillingDocument,
): boolean {
  const { paid, credited } = plan.balanceOf(invoice);
  return entry.stage === 'void' ? paid === 0 : paid + credited <= entry.total;
}

/** The invoice that the entry is to be written over, or undefined where it is one more. */
function compare(
  plan: Plan,
  entry: Keyed,
  here: BillingDocument,
): BillingDocument | undefined {
  if (!hasRoomFor(plan, entry, here))
    throw new LeftOut(
      `More was paid on invoice ${here.number} than this row bills.`,
    );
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
      describe(plan, entry),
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

/** An invoice that was made from payments or from a booking may be this very one. */
function chooseStandIn(
  plan: Plan,
  entry: Keyed,
  standIns: Set<BillingDocument>,
): BillingDocument | undefined {
  const candidates = [...standIns]
    .filter((each) => entry.stage !== 'void' && hasRoomFor(plan, entry, each))
    .map((invoice) => ({
      invoice,
      id: invoice.id,
      text: describeInvoice(plan, invoice),
      isLikely: [entry.total, entry.paid].includes(invoice.total),
    }));
  const chosen = askWhichJob(
    plan,
    entry,
    () => describe(plan, entry),
    candidates,
  )?.invoice;
  if (chosen) standIns.delete(chosen);
  if (chosen?.number) plan.numbers.alsoCall(chosen, chosen.number);
  return chosen;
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

    for (const entry of entries) {
      await plan.take([entry], async () => {
        const same = found.get(entry);
        if (
          plan.wasSeen(entry) ||
          (!same && memory.has('entries', entry.identity))
        )
          throw new LeftOut(same ? HERE_ALREADY : 'It was imported before.');
        numbers.findOwn(entry.number, customerId);
        const current = same
          ? compare(plan, entry, same)
          : chooseStandIn(plan, entry, standIns);
        const title = entry.title || customers.jobOf(entry.person);
        const invoice = await writeInvoice(
          plan,
          customerId,
          { ...entry, title },
          current,
        );
        await settle(plan, invoice, entry, awaiting);
        if (current) memory.complete(current);
      });
    }
  }
}
