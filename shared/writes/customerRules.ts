import { dequal } from 'dequal';
import { later } from '../helpers/dates/day';
import { Refusal } from '../helpers/errors/Refusal';
import type { CustomerRecords } from '../rules/standing/customerFigures';
import { carryDetails } from '../rules/people/carryDetails';
import { checkRoom, mergeCustomers } from './merge/mergeCustomers';
import {
  billToOf,
  withPartyKept,
  withPayerFollowing,
} from '../rules/people/payers';
import type { Customer } from '../model/records/types';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

/** Such a customer is hidden by a delete, and not removed. */
export const hasMoneyHistory = ({
  documents,
  payments,
}: Pick<CustomerRecords, 'documents' | 'payments'>): boolean =>
  payments.length > 0 || documents.some(({ kind }) => kind === 'invoice');

/** The customer who is given an order. New work brings back one who is hidden. */
export async function takeOrderFor(
  plan: WritePlan,
  customerId: string,
): Promise<Customer> {
  const customer = await plan.require('customers', customerId, 'customerId');
  if (customer.deletedAt)
    plan.put('customers', { ...customer, deletedAt: null });
  return customer;
}

async function putCustomer(
  plan: WritePlan,
  customer: Customer,
  before: Customer,
): Promise<void> {
  const { id, updatedAt } = customer;
  plan.put('customers', { ...customer, updatedAt: later(updatedAt, plan.at) });
  const payersOf = (each: Customer): unknown => [billToOf(each), each.contacts];
  if (dequal(payersOf(customer), payersOf(before))) return;
  for (const each of await plan.source.list('documents', 'customerId', id)) {
    const next = withPartyKept(
      withPayerFollowing(each, customer),
      before,
      customer,
    );
    if (!dequal(next, each)) plan.put('documents', next);
  }
}

export const customerRules: ResourceRules<'customers'> = {
  create: (plan, input) => plan.put('customers', input),

  async update(plan, current, { deletedAt, mergedInto, ...patch }) {
    const edited = { ...current, ...patch };
    // A patch can restore. Hiding is a delete, which first looks for invoices and money.
    const restored = deletedAt === null && { deletedAt };

    if (current.mergedInto) {
      const survivor = await plan.require('customers', current.mergedInto);
      if (mergedInto && mergedInto !== survivor.id)
        throw new Refusal('already_merged', { detail: survivor.name });
      plan.put('customers', edited);
      const next = checkRoom(carryDetails(survivor, edited, current));
      if (restored || !dequal(next, survivor))
        await putCustomer(plan, { ...next, ...restored }, survivor);
    } else if (mergedInto && mergedInto !== current.id) {
      const target = await plan.require('customers', mergedInto, 'into');
      const survivor = await mergeCustomers(plan, edited, target);
      await putCustomer(plan, survivor, target);
    } else {
      await putCustomer(plan, { ...edited, ...restored }, current);
    }
  },

  async remove(plan, customer) {
    const { source, at } = plan;
    // A repeat of the delete that hid them. Their last draft may have gone since.
    if (customer.deletedAt && customer.updatedAt === at) return;
    const documents = await source.list('documents', 'customerId', customer.id);
    const payments = await source.list('payments', 'customerId', customer.id);
    if (hasMoneyHistory({ documents, payments })) {
      const deletedAt = customer.deletedAt ?? at;
      plan.put('customers', { ...customer, deletedAt, updatedAt: at });
      plan.outcome.editedPaths = ['deletedAt'];
      return;
    }

    await plan.remove('customers', customer);
  },
};
