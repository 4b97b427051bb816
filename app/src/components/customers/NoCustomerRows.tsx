import { countOf } from '@pbm/shared/helpers/countOf';
import type { ReactNode } from 'react';
import type { CustomerQuery, Studio } from '@/sync/Studio';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import {
  addCustomer,
  FILTER_LABELS,
  importFile,
  useShowFilter,
  type Filter,
} from './customerListActions';

const NOBODY: Record<Filter, EmptyStateProps> = {
  all: {
    icon: 'people-outline',
    title: 'No customers yet',
    message:
      'Add one, and their orders, invoices and payments gather in one place.',
    action: { label: 'Add your first customer', onPress: addCustomer },
    otherAction: { label: 'Import from a file', onPress: importFile },
  },
  owing: { icon: 'checkmark-done-outline', title: 'Nobody owes you anything' },
  overdue: { icon: 'checkmark-done-outline', title: 'Nothing is overdue' },
  hidden: {
    icon: 'eye-off-outline',
    title: 'No hidden customers',
    message:
      'A deleted customer who has invoices or payments is kept here, and can be restored.',
  },
};

interface Props {
  query: CustomerQuery & { filter: Filter };
  studio: Studio;
  /** Hidden customers would be listed here, and the notice above says so. */
  leavesOutHidden: boolean;
}

/** Says why the list is empty, and never that nobody fits where another filter has someone. */
export function NoCustomerRows({
  query,
  studio,
  leavesOutHidden,
}: Props): ReactNode {
  const { filter, search } = query;
  const showFilter = useShowFilter();
  const inAll =
    search && filter !== 'all'
      ? studio.customerRows({ ...query, filter: 'all' }).length
      : 0;
  if (inAll > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No match in ${FILTER_LABELS[filter]}`}
        message={`All has ${countOf(inAll, 'matching customer')}.`}
        action={{ label: 'Look in All', onPress: () => showFilter('all') }}
      />
    );
  }
  if (leavesOutHidden) return null;
  if (!search) return <EmptyState {...NOBODY[filter]} />;
  return (
    <EmptyState
      icon="search-outline"
      title="No customer matches"
      message="Try part of a name, phone number, e-mail address, order, venue, reference or tax number, or “invoice 57”."
    />
  );
}
