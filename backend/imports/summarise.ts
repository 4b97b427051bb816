import { sumBy } from '@pbm/shared/helpers/money/amount';
import type {
  CustomerChange,
  ImportSummary,
  ImportTotals,
} from '@pbm/shared/model/imports/ImportReport';
import type { User } from '@pbm/shared/model/records/types';
import type { MoneyRecords } from '@pbm/shared/rules/standing/customerFigures';
import { standingOf } from '@pbm/shared/rules/standing/standing';
import { groupBy } from '@pbm/shared/helpers/groupBy';
import type { Plan } from './decide/Plan';
import type { ImportedLists } from './Imported';
import type { Edit } from './WorkingCopy';

export function totalsOf(
  { documents, payments }: Omit<MoneyRecords, 'orders'>,
  user: User,
): ImportTotals {
  const { billed, paid, outstanding, held } = standingOf(
    { documents, payments, orders: [] },
    user,
  );
  return { billed, paid, outstanding, held };
}

export const countCreated = ({
  customers,
  orders,
  documents,
  payments,
}: ImportedLists): ImportSummary['created'] => ({
  customers: customers.length,
  orders: orders.length,
  invoices: documents.length,
  payments: payments.length,
});

/** Each customer whom an import touches, before and after it. */
export function customerChanges(
  { records, user }: Plan,
  stored: ImportedLists,
  edits: Edit[],
): CustomerChange[] {
  const documents = groupBy(stored.documents, ({ customerId }) => customerId);
  const payments = groupBy(stored.payments, ({ customerId }) => customerId);
  const known = new Set(stored.customers.map(({ id }) => id));
  const ids = edits.map(({ id, before, record }) => {
    const either = record ?? before;
    return either && 'customerId' in either ? either.customerId : id;
  });
  return [...new Set(ids)].map((id) => ({
    name: records.get('customers', id)?.name ?? '',
    before: known.has(id)
      ? totalsOf(
          {
            documents: documents.get(id) ?? [],
            payments: payments.get(id) ?? [],
          },
          user,
        )
      : null,
    after: totalsOf(
      {
        documents: records.list('documents', id),
        payments: records.list('payments', id),
      },
      user,
    ),
  }));
}

export function changeOfTotals(
  customers: Omit<CustomerChange, 'name'>[],
): ImportTotals {
  const change = (name: keyof ImportTotals): number =>
    sumBy(
      customers,
      ({ before, after }) => after[name] - (before?.[name] ?? 0),
    );
  return {
    billed: change('billed'),
    paid: change('paid'),
    outstanding: change('outstanding'),
    held: change('held'),
  };
}
