import { Refusal } from '../../helpers/errors/Refusal';
import { customers } from '../../model/customers';
import { groupByTransfer } from '../../rules/payments/transfers';
import { dependantsOf } from '../../model/records/resources';
import type { Customer, Payment } from '../../model/records/types';
import { foldText } from '../../helpers/foldText';
import type { WritePlan } from '../WritePlan';
import { carryDetails } from '../../rules/people/carryDetails';
import { withPayerFollowing } from '../../rules/people/payers';

/** Details are never cut to fit, so the survivor may have no room for them. */
export function checkRoom(survivor: Customer): Customer {
  for (const name of ['contacts', 'notes'] as const) {
    if (customers.fields[name].schema.safeParse(survivor[name]).success)
      continue;
    throw new Refusal('merge_too_large', { detail: name });
  }
  return survivor;
}

/** The rows whose receipts name the customer, because no invoice or `paidBy` names anyone. */
const namedAfterCustomer = (rows: readonly Payment[]): Payment[] =>
  groupByTransfer(rows)
    .filter(([{ documentId, paidBy }]) => !documentId && !paidBy)
    .flat();

/** Moves every record that names `merged`, who stays behind to lead to the survivor. Returns the survivor, yet to be stored. */
export async function mergeCustomers(
  plan: WritePlan,
  merged: Customer,
  target: Customer,
): Promise<Customer> {
  const survivor = checkRoom({
    ...carryDetails(target, merged),
    // Money that was in sight stays in sight.
    deletedAt: merged.deletedAt && target.deletedAt,
  });
  // To a script that knows nothing of merges, this is a hidden customer with an empty history.
  plan.put('customers', {
    ...merged,
    mergedInto: survivor.id,
    deletedAt: merged.deletedAt ?? plan.at,
  });

  const rows = await plan.source.list('payments', 'customerId', merged.id);
  const keepsName = new Set(
    foldText(merged.name) === foldText(survivor.name)
      ? []
      : namedAfterCustomer(rows).map(({ id }) => id),
  );
  for (const { resource, link } of dependantsOf('customers')) {
    for (const record of await plan.source.list(resource, link, merged.id)) {
      const payer = resource === 'payments' &&
        keepsName.has(record.id) && { paidBy: merged.name };
      const moved = { ...record, ...payer, [link]: survivor.id };
      plan.put(
        resource,
        'billTo' in moved ? withPayerFollowing(moved, survivor) : moved,
      );
    }
  }
  return survivor;
}
