import { router } from 'expo-router';
import type { CustomerQuery } from '@/sync/Studio';

export type Filter = NonNullable<CustomerQuery['filter']>;

export const FILTER_LABELS: Record<Filter, string> = {
  all: 'All',
  owing: 'Owing',
  overdue: 'Overdue',
  hidden: 'Hidden',
};

export const showFilter = (filter: Filter): void =>
  router.setParams({ filter });

export const addCustomer = (): void => router.push('/customers/form');

export const importFile = (): void => router.push('/customers/import');
