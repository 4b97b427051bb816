import { later } from '../dates/day';
import { documentTotal, linesTotal } from '../documents/documentTotal';
import { isLiveInvoice } from '../documents/invoiceBalance';
import { invalid, Refusal } from '../errors/Refusal';
import { AMOUNT_CEILING, roundAmount } from '../money/amount';
import { currencyDigits } from '../money/currency';
import { orderLinesCost } from '../orders/orderFigures';
import { mapDecimals, RECORD_DECIMALS } from '../records/decimals';
import { RESOURCES, type AnyRecord, type Resource } from '../records/resources';
import { dequal } from 'dequal';
import type { BillingDocument } from '../records/types';
import type { PatchInput } from '../schemas/bodies';
import { AMOUNT_TOO_LARGE } from '../schemas/fields';
import type { WritePlan } from './WritePlan';

// Only a void invoice can have payment rows by now, and those never change.
const ROUNDED_RESOURCES = RESOURCES.filter(
  (resource) =>
    resource !== 'payments' &&
    Object.keys(RECORD_DECIMALS[resource]).length > 0,
);

/** A live invoice leaves draft exactly when it is sent or gets a payment row. */
export const locksCurrency = (document: BillingDocument): boolean =>
  isLiveInvoice(document) && document.status !== 'draft';

function roundRecord<T extends AnyRecord>(
  resource: Resource,
  record: T,
  digits: number,
): T {
  const rounded = mapDecimals(
    record,
    RECORD_DECIMALS[resource],
    (value, kind) =>
      kind === 'amount' ? roundAmount(Number(value), digits) : value,
  ) as AnyRecord;
  if ('lines' in rounded) {
    rounded.discount = Math.min(rounded.discount, linesTotal(rounded.lines));
  }
  if ('total' in rounded) rounded.total = documentTotal(rounded, digits);
  return rounded as T;
}

/** A record that rounding took to the limit would be refused at its next edit. */
function reachesLimit(resource: Resource, record: AnyRecord): boolean {
  const amounts: number[] = [];
  mapDecimals(record, RECORD_DECIMALS[resource], (value) =>
    amounts.push(Number(value)),
  );
  if ('lines' in record) amounts.push(linesTotal(record.lines));
  if ('events' in record) amounts.push(orderLinesCost(record));
  return amounts.some((amount) => amount >= AMOUNT_CEILING);
}

async function changeCurrency(
  plan: WritePlan,
  currency: string,
): Promise<void> {
  if ((await plan.source.all('documents')).some(locksCurrency)) {
    throw new Refusal('currency_locked', { field: 'currency' });
  }
  const digits = currencyDigits(currency);
  if (digits === plan.digits) return;
  for (const resource of ROUNDED_RESOURCES) {
    for (const record of await plan.source.all(resource)) {
      const rounded = roundRecord(resource, record, digits);
      if (reachesLimit(resource, rounded)) {
        throw invalid(
          'currency',
          `Rounding to ${currency} would make an amount too large. It ${AMOUNT_TOO_LARGE}`,
        );
      }
      if (!dequal(rounded, record)) {
        plan.put(resource, rounded);
      }
    }
  }
}

export async function updateSettings(
  plan: WritePlan,
  patch: PatchInput<'me'>,
): Promise<void> {
  const { user } = plan.source;
  if (patch.currency && patch.currency !== user.currency) {
    await changeCurrency(plan, patch.currency);
  }
  plan.outcome.user = {
    ...user,
    ...patch,
    currencyConfirmed: user.currencyConfirmed || 'currency' in patch,
    updatedAt: later(user.updatedAt, plan.at),
  };
}
