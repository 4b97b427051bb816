import type { ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';

/** Beside the list on a wide screen, until somebody is chosen. */
export const NoCustomerOpen = (): ReactNode => (
  <View style={[layout.fill, { justifyContent: 'center' }]}>
    <EmptyState
      icon="reader-outline"
      title="Choose a customer"
      message="Their orders, invoices, payments and notes open here."
    />
  </View>
);
