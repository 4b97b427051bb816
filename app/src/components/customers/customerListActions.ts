import { router, useNavigation } from 'expo-router';
import { use } from 'react';
import type { CustomerQuery } from '@/sync/Studio';
import { DeskContext } from '../shell/deskContext';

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

export function useOpenCustomer(): (id: string) => void {
  return (
    use(DeskContext)?.showCustomer ?? ((id) => router.push(`/customers/${id}`))
  );
}

export const addCustomer = (): void => router.push('/customers/form');

export const importFile = (): void => router.push('/customers/import');
