import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import type { Expense } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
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
  /** For lists that also hold money coming in. */
  negative?: boolean;
}

export function ExpenseRow({
  expense,
  pending,
  orderTitle,
  negative,
}: Props): ReactNode {
  const sheet = useSheet();
  return (
    <ListRow
      icon="wallet-outline"
      tone="muted"
      title={expense.category}
      subtitle={joinDetails(formatDay(expense.date), orderTitle, expense.note)}
      trailing={<Amount value={negative ? -expense.amount : expense.amount} />}
      badges={[pending && PENDING_BADGE]}
      onPress={() => sheet.open(<ExpenseSheet expense={expense} />)}
    />
  );
}
