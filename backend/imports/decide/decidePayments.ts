import { compareText } from '@pbm/shared/helpers/dates/day';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { hasOutstanding } from '@pbm/shared/rules/documents/invoiceBalance';
import { LeftOut } from '../Findings';
import type { FileContents, MoneyEntry } from '../read/entries';
import { alreadyCounted } from './alreadyCounted';
import { listedOn, sumOf } from './listedAmounts';
import { askWhere, invoiceFromPayments, type Named } from './missingInvoice';
import { nameKey } from './personKeys';
import { placeOnInvoice, sumOfKind, type Money } from './placeOnInvoice';
import { placeUnnamed, replaceListed } from './placeUnnamed';
import type { Plan } from './Plan';
import { compareWithRecorded } from './samePayment';
import { invoicesFor } from './writeInvoice';

const SEVERAL_NUMBERS = /\d\s*(?:[,;&+]|and)\s*\S*\d/;

/** An entry with its customer. A payer who is only a part of that customer is named as such. */
function withCustomer(plan: Plan, entry: MoneyEntry): Money {
  const { customers, numbers } = plan;
  const { row, person, date, kind, amount } = entry;
  // Nothing says how much each of several invoices got.
  const namesSeveral =
    person &&
    SEVERAL_NUMBERS.test(entry.invoiceNumber) &&
    !numbers.find(entry.invoiceNumber);
  if (namesSeveral)
    plan.findings.notice(
      row,
      'it names several invoices, so it goes to the customer’s oldest first.',
    );
  const invoiceNumber = namesSeveral ? '' : entry.invoiceNumber;
  const key = plan.keyOf(
    nameKey(person?.name ?? ''),
    date,
    kind,
    amount,
    invoiceNumber,
  );
  const billed = numbers.find(invoiceNumber)?.customerId;
  const customerId = person ? customers.idOf(person, row, billed) : billed;
  if (!customerId)
    throw new LeftOut(
      `It names no customer, and invoice ${invoiceNumber} is not here.`,
    );
  const paidBy = person && customers.otherNameOf(person);
  return {
    key,
    customerId,
    paidBy,
    transferId: '',
    sent: amount,
    ...entry,
    invoiceNumber,
  };
}

async function decideForCustomer(
  plan: Plan,
  customerId: string,
  all: Money[],
  isOwnExport: boolean,
): Promise<void> {
  const { numbers, memory } = plan;
  const {
    fresh,
    listed: same,
    spokenFor,
  } = compareWithRecorded(plan, customerId, all);
  // Taken now, since the undated payments of this very file would pass for listed amounts.
  const replaceable = new Set(
    listedOn(plan, customerId).flatMap(({ id }) =>
      spokenFor.has(id) ? [] : id,
    ),
  );
  for (const [entry, row] of same)
    await plan.take([entry], () => replaceListed(plan, entry, [row]));
  const listedFor = (id: string): Payment[] =>
    listedOn(plan, id).filter((row) => replaceable.has(row.id));
  const listedAsHeld = listedFor(customerId).filter(
    ({ documentId }) => !documentId,
  );

  async function place(
    entries: Named,
    invoice: BillingDocument,
  ): Promise<void> {
    const listed = alreadyCounted(
      plan,
      entries,
      listedFor(invoice.id),
      isOwnExport,
    );
    if (listed.length === 0 && memory.isMadeFromPayments(invoice))
      await invoiceFromPayments(plan, entries, invoice);
    await placeOnInvoice(
      plan,
      invoice,
      entries,
      listed.length > 0 ? [...listed, ...listedAsHeld] : [],
    );
  }

  async function placeWithout(
    entries: Money[],
    within: Payment[],
  ): Promise<void> {
    if (entries.length === 0) return;
    const rows = entries.map(({ row }) => row);
    const [listed] = plan.findings.attempt(rows, () => [
      alreadyCounted(plan, entries, within, isOwnExport),
    ]);
    if (listed) await placeUnnamed(plan, customerId, entries, listed);
  }

  // What our own export holds goes in first, since its other rows may use that.
  const isHeld = ({ held, kind }: Money): boolean =>
    isOwnExport && held && kind === 'payment';
  await placeWithout(fresh.filter(isHeld), listedAsHeld);
  const groups = groupBy(
    fresh.filter(
      (entry) => !isHeld(entry) && !plan.findings.isLeftOut(entry.row),
    ),
    ({ kind, held, invoiceNumber }) =>
      kind === 'tip' || held ? '' : invoiceNumber.toLowerCase(),
  );
  const unnamed: Money[] = [];
  const unknown: Named[] = [];
  for (const [number, group] of groups) {
    const rows = group.map(({ row }) => row);
    const [invoice] = plan.findings.attempt(rows, () => [
      numbers.findOwn(number, customerId) ?? null,
    ]);
    if (invoice === undefined) continue;
    // A refund of more than its invoice was paid comes out of the customer's other money.
    let paid =
      sumOfKind(group, 'payment') +
      (invoice ? plan.balanceOf(invoice).paid : 0);
    const fits = groupBy(
      group,
      ({ kind, amount }) =>
        number !== '' && (kind !== 'refund' || (paid -= amount) >= 0),
    );
    for (const entry of fits.get(false) ?? []) unnamed.push(entry);
    const entries = fits.get(true) as Named | undefined;
    if (entries && invoice)
      await plan.take(entries, () => place(entries, invoice));
    else if (entries) unknown.push(entries);
  }

  const possible = (
    unknown.length > 0 ? invoicesFor(plan, customerId) : []
  ).filter((each) => hasOutstanding(each) || listedFor(each.id).length > 0);
  for (const entries of unknown) {
    await plan.take(entries, async () => {
      const answer =
        possible.length + listedAsHeld.length > 0
          ? askWhere(plan, entries, possible)
          : 'own';
      const chosen = possible.find(
        ({ id, number }) => answer === id || answer === `number:${number}`,
      );
      if (chosen) {
        await place(entries, chosen);
        if (!chosen.broughtForward)
          numbers.alsoCall(chosen, entries[0].invoiceNumber);
      } else if (answer === 'own') {
        await placeOnInvoice(
          plan,
          await invoiceFromPayments(plan, entries),
          entries,
        );
      } else {
        const listed = alreadyCounted(plan, entries, listedAsHeld, isOwnExport);
        await placeUnnamed(
          plan,
          customerId,
          entries.map((each) => ({ ...each, held: true })),
          listed,
        );
      }
    });
  }

  await placeWithout(
    unnamed,
    unnamed.every(({ held }) => held) ? listedAsHeld : listedFor(customerId),
  );
}

/** Adds a file's payments, refunds, credits and tips, one customer at a time and oldest first. */
export async function decidePayments(
  plan: Plan,
  { money, isOwnExport }: FileContents,
): Promise<void> {
  const entries = money
    .toSorted((a, b) => compareText(a.date ?? '', b.date ?? ''))
    .flatMap((entry) =>
      plan.findings.attempt([entry.row], () => [withCustomer(plan, entry)]),
    );
  for (const [customerId, own] of groupBy(entries, (each) => each.customerId)) {
    for (const sum of groupBy(own, (each) =>
      each.transfer ? `${each.transfer} ${each.date}` : each,
    ).values()) {
      const transfer = { transferId: plan.newId(), sent: sumOf(sum) };
      for (const entry of sum) Object.assign(entry, transfer);
    }
    await decideForCustomer(plan, customerId, own, isOwnExport);
  }
}
