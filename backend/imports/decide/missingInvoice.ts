import { compareText } from '@pbm/shared/helpers/dates/day';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { fingerprint } from '../ImportMemory';
import { looseNumber } from './InvoiceNumbers';
import { listedOn, sumOf } from './listedAmounts';
import { nameKey } from './personKeys';
import { sumOfKind, type Money } from './placeOnInvoice';
import type { Plan } from './Plan';
import { optionsAround } from './sameRecord';
import { describeInvoice, writeInvoice } from './writeInvoice';

/** The entries of one customer that name one invoice. */
export type Named = [Money, ...Money[]];

/** Makes or raises the invoice for payments that name one which no file has listed. */
export async function invoiceFromPayments(
  plan: Plan,
  entries: Named,
  current?: BillingDocument,
): Promise<BillingDocument> {
  const [{ row, customerId, invoiceNumber, title, date }] = entries;
  const stillOwed = sumOf(
    entries.filter(
      ({ kind, credited }) => kind === 'refund' && credited === false,
    ),
  );
  const settled =
    sumOfKind(entries, 'payment') + sumOfKind(entries, 'credit') - stillOwed;
  const days = [current?.issueDate ?? [], date ?? []].flat().sort(compareText);
  const facts = {
    row,
    number: current?.number ?? invoiceNumber,
    title:
      current?.orderTitle ?? (title.length <= LIMITS.nameLength ? title : ''),
    lines: [
      {
        description: current?.lines[0]?.description ?? title,
        qty: 1,
        unitPrice: 0,
      },
    ],
    issueDate: days[0] ?? plan.occasion.today,
    total: (current?.total ?? 0) + Math.max(0, settled),
    tax: (current?.tax ?? 0) + sumBy(entries, ({ tax }) => tax),
  };
  const invoice = await writeInvoice(plan, customerId, facts, current);
  plan.memory.add('provisional', invoice.id);
  plan.findings.notice(
    row,
    'its invoice is not here, so one is made for what was paid. A list of invoices can complete it later.',
  );
  return invoice;
}

/** Where payments go whose number is not here, if the customer has invoices that they may be for. */
export function askWhere(
  plan: Plan,
  entries: Named,
  invoices: BillingDocument[],
): string {
  const [{ invoiceNumber, person }] = entries;
  const paid = sumOfKind(entries, 'payment');
  const candidates = invoices.map((invoice) => ({
    id: invoice.importId === plan.id ? `number:${invoice.number}` : invoice.id,
    text: describeInvoice(plan, invoice),
    isLikely: [
      sumOf(listedOn(plan, invoice.id)),
      plan.balanceOf(invoice).outstanding,
      invoice.total,
    ].includes(paid),
  }));
  return plan.findings.ask({
    id: `number:${fingerprint(nameKey(person?.name ?? ''), looseNumber(invoiceNumber))}`,
    rows: entries.map(({ row }) => row),
    lines: [
      `Invoice ${invoiceNumber} is not here. What was this money for?`,
      `In the file: ${plan.money(paid)} from ${person?.name}`,
    ],
    options: optionsAround(candidates, [
      ['own', 'An invoice of its own'],
      ['held', 'Hold it for the customer'],
    ]),
  });
}
