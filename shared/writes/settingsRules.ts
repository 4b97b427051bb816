import { later } from '../helpers/dates/day';
import { linesTotal, priceOf } from '../rules/documents/documentTotal';
import { trimInstalments } from '../rules/documents/instalments';
import { isLiveInvoice } from '../rules/documents/invoiceBalance';
import { invalid, Refusal } from '../helpers/errors/Refusal';
import { AMOUNT_CEILING, roundAmount } from '../helpers/money/amount';
import { currencyDigits } from '../helpers/money/currency';
import { orderLinesCost } from '../rules/orders/orderFigures';
import { mapDecimals, RECORD_DECIMALS } from '../model/records/decimals';
import {
  RESOURCES,
  type AnyRecord,
  type Resource,
} from '../model/records/resources';
import { dequal } from 'dequal';
import type { BillingDocument, Payment } from '../model/records/types';
import type { PatchInput } from '../model/requests/bodies';
import { AMOUNT_TOO_LARGE } from '../helpers/input/fields';
import type { WritePlan } from './WritePlan';

const ROUNDED_RESOURCES = RESOURCES.filter(
  (resource) => Object.keys(RECORD_DECIMALS[resource]).length > 0,
);

/** True once a client has an invoice, or any money is recorded. */
export const isCurrencyLocked = (
  documents: readonly BillingDocument[],
  payments: readonly Payment[],
): boolean =>
  payments.length > 0 ||
  documents.some((each) => isLiveInvoice(each) && each.status !== 'draft');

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
  if ('total' in rounded) {
    Object.assign(rounded, priceOf(rounded, digits));
    rounded.instalments = trimInstalments(rounded).filter(
      ({ amount }) => amount > 0,
    );
  }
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
  const { source } = plan;
  if (
    (await source.some('payments', (row) => isCurrencyLocked([], [row]))) ||
    (await source.some('documents', (each) => isCurrencyLocked([each], [])))
  ) {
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
