import { addDays, compareText } from '@pbm/shared/helpers/dates/day';
import { toDecimal } from '@pbm/shared/helpers/money/amount';
import {
  payFromHeld,
  refundHeld,
  voidIntoHeld,
} from '@pbm/shared/rules/payments/heldEdits';
import { planTransfer } from '@pbm/shared/rules/payments/planTransfer';
import { cashMoved } from '@pbm/shared/rules/payments/rowFigures';
import {
  AS_RECORDED,
  EARLIEST_DUE,
  HELD,
  TIP,
} from '@pbm/shared/rules/payments/splitTransfer';
import {
  groupByTransfer,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import { unpaidInvoices } from '@pbm/shared/rules/payments/unpaidInvoices';
import { isUnmerged } from '@pbm/shared/rules/people/survivorOf';
import type { Studio } from '../../../app/src/sync/Studio';
import type { Edit } from '../../../app/src/sync/StudioSync';
import type { Random } from '../support/seededRandom';

const byId = <T extends { id: string }>(records: readonly T[]): T[] =>
  records.toSorted((a, b) => compareText(a.id, b.id));

/** A save of the payment sheets: a transfer or its correction, or something done with held money. */
export function randomMoneyEdit(studio: Studio, random: Random): Edit[] {
  const { below, chance, pick, uuid } = random;
  // Few customers, so that devices often reach for the same held money.
  const customers = byId(studio.all('customers').filter(isUnmerged)).slice(
    0,
    2,
  );
  if (customers.length === 0) return [];
  const customerId = pick(customers).id;
  const documents = byId(studio.recordsOf(customerId).documents);
  const payments = byId(studio.recordsOf(customerId).payments);
  const context = { digits: 2, idOf: () => uuid(), format: String };
  const date = addDays('2027-01-01', below(90));
  const amount = (1 + below(90_000)) * 10;

  function transfer(stored?: Transfer): Edit[] {
    const unpaid = unpaidInvoices(
      documents,
      payments.filter((row) => !stored?.includes(row)),
    );
    const spread = stored ? AS_RECORDED : EARLIEST_DUE;
    const to = pick([
      spread,
      spread,
      HELD,
      ...unpaid.slice(-1).map(({ invoice }) => invoice.id),
    ]);
    return planTransfer(
      { customerId, amount: toDecimal(amount, 2), date, method: 'card' },
      { to, unpaid, stored, excessTo: chance(0.7) ? HELD : TIP },
      context,
    );
  }

  function spendHeld(): Edit[] {
    const { held } = studio.totalsOf(customerId, date);
    const { invoice, outstanding } = pick(unpaidInvoices(documents, payments));
    return held > 0
      ? [payFromHeld(invoice.id, Math.min(held, outstanding), date, context)]
      : transfer();
  }

  function voiding(): Edit[] {
    const invoice = pick(documents);
    const rows = payments.filter(({ documentId }) => documentId === invoice.id);
    return voidIntoHeld(invoice.id, rows, context);
  }

  const received = groupByTransfer(payments).filter(
    ([row]) => cashMoved(row) > 0,
  );
  try {
    return pick([
      transfer,
      transfer,
      () => transfer(pick(received)),
      spendHeld,
      spendHeld,
      voiding,
      () => refundHeld(payments, date, context),
    ])();
  } catch (error) {
    // The customer has nothing of the kind that this action needs.
    if (error instanceof RangeError) return transfer();
    // The sheet refuses to take a transfer below what is on a void invoice.
    if (/is on a void invoice/.test(String(error))) return transfer();
    throw error;
  }
}
