import { formatDay } from '@pbm/shared/dates/formatDate';
import type { Expense } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { ExpenseSheet } from './ExpenseSheet';

interface Props {
  expense: Expense;
  pending: boolean;
  /** For lists that span several orders. */
  orderTitle?: string;
}

export function ExpenseRow({ expense, pending, orderTitle }: Props): ReactNode {
  const sheet = useSheet();
  return (
    <ListRow
      icon="wallet-outline"
      tone="muted"
      title={expense.category}
      subtitle={joinDetails(formatDay(expense.date), orderTitle, expense.note)}
      trailing={<Amount value={expense.amount} />}
      badges={[pending && PENDING_BADGE]}
      onPress={() => sheet.open(<ExpenseSheet expense={expense} />)}
    />
  );
}
