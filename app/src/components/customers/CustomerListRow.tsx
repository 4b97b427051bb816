import { use, type ReactNode } from 'react';
import type { CustomerRow } from '@/sync/Studio';
import { DeskContext } from '../shell/deskContext';
import { Amount } from '../ui/Amount';
import { Avatar } from '../ui/Avatar';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { useOpenCustomer } from './customerListActions';

export function CustomerListRow({
  row,
  foundBy,
  reminded,
  pending,
  overdueOnly,
}: {
  row: CustomerRow;
  /** What a search matched, where that is not the name. */
  foundBy?: string;
  /** When they were last reminded, in the Overdue list. */
  reminded?: string;
  pending: boolean;
  /** Shows what is overdue in place of what is outstanding. */
  overdueOnly: boolean;
}): ReactNode {
  const { id, name, phone, email } = row.customer;
  const { outstanding, overdue } = row.totals;
  const desk = use(DeskContext);
  const openCustomer = useOpenCustomer();
  return (
    <ListRow
      leading={<Avatar name={name} size={desk ? 32 : 40} />}
      title={name}
      current={desk?.customerId === id}
      subtitle={foundBy ?? reminded ?? phone ?? email ?? undefined}
      badges={[
        overdue > 0 && { label: 'Overdue', tone: 'danger' },
        pending && PENDING_BADGE,
      ]}
      trailing={
        <Amount
          value={overdueOnly ? overdue : outstanding}
          strong={outstanding > 0}
          color={overdue > 0 ? 'danger' : outstanding > 0 ? 'text' : 'muted'}
        />
      }
      onPress={() => openCustomer(id)}
    />
  );
}
