import { router, useNavigation } from 'expo-router';
import type { CustomerQuery } from '@/sync/Studio';

export type Filter = NonNullable<CustomerQuery['filter']>;

export const FILTER_LABELS: Record<Filter, string> = {
  all: 'All',
  owing: 'Owing',
  overdue: 'Overdue',
  hidden: 'Hidden',
};

/** Sets the list's own parameters. The router would set those of a customer who is open beside it. */
export function useShowFilter(): (filter: Filter) => void {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  return (filter) => navigation.setParams({ filter });
}

export const addCustomer = (): void => router.push('/customers/form');

export const importFile = (): void => router.push('/customers/import');
