import type { CustomerRecords } from '../history/customerHistory';
import type { BillTo, Customer } from '../records/types';
import type { ResourceRules } from './ResourceRules';

export const billToOf = ({ name, address }: Customer): BillTo => ({
  name,
  address,
});

/** Such a customer is hidden by a delete, and not removed. */
export const hasMoneyHistory = ({
  documents,
  payments,
}: Pick<CustomerRecords, 'documents' | 'payments'>): boolean =>
  payments.length > 0 || documents.some(({ kind }) => kind === 'invoice');

export const customerRules: ResourceRules<'customers'> = {
  create: (plan, input) => plan.put('customers', input),

  async update(plan, current, { deletedAt, ...patch }) {
    const customer = { ...current, ...patch };
    // A patch can restore. Hiding is a delete, which first looks for invoices and money.
    if (deletedAt === null) customer.deletedAt = null;
    plan.put('customers', customer);

    if (!('name' in patch || 'address' in patch)) return;
    const { source } = plan;
    for (const each of await source.list(
      'documents',
      'customerId',
      current.id,
    )) {
      if (each.billToFixed) continue;
      plan.put('documents', { ...each, billTo: billToOf(customer) });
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
