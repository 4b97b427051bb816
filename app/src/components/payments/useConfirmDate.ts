import type { Day } from '@pbm/shared/dates/day';
import { formatDay } from '@pbm/shared/dates/formatDate';
import { useConfirm } from '@/hooks/useConfirm';
import { useToday } from '@/hooks/useToday';

/** A payment dated in the future is usually a slip, so it is confirmed first. */
export function useConfirmDate(): (date: Day | undefined) => Promise<boolean> {
  const today = useToday();
  const confirm = useConfirm();
  return async (date) =>
    !date ||
    date <= today ||
    confirm({
      title: `${formatDay(date)} is in the future`,
      message: 'It counts in the totals from now.',
      confirm: 'Keep this date',
      cancel: 'Change it',
    });
}
