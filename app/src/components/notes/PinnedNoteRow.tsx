import type { Customer } from '@pbm/shared/model/records/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../ui/ListRow';

/** The notes on the customer themselves, which have no date and are edited in their form. */
export function PinnedNoteRow({
  customer: { id, notes },
  lines,
}: {
  customer: Customer;
  lines?: number;
}): ReactNode {
  return (
    <ListRow
      icon="pin-outline"
      title={notes}
      titleLines={lines}
      subtitle="Pinned note"
      onPress={() =>
        router.push({ pathname: '/customers/form', params: { id } })
      }
    />
  );
}
