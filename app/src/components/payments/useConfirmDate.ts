import type { Day } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { useConfirm } from '@/hooks/useConfirm';
import { useToday } from '@/hooks/useToday';

/** For a refund, `firstPaid` is the day of the first payment that it could give back. */
type ConfirmDate = (date: Day | undefined, firstPaid?: Day) => Promise<boolean>;

const BUTTONS = { confirm: 'Keep this date', cancel: 'Change it' };

/** Money dated in the future, or refunded before it came, is usually a slip, so it is confirmed first. */
export function useConfirmDate(): ConfirmDate {
  const today = useToday();
  const confirm = useConfirm();
  return async (date, firstPaid) => {
    if (date && firstPaid && date < firstPaid) {
      return confirm({
        title: `${formatDay(date)} is before any payment`,
        message: `The first payment is dated ${formatDay(firstPaid)}.`,
        ...BUTTONS,
      });
    }
    return (
      !date ||
      date <= today ||
      confirm({
        title: `${formatDay(date)} is in the future`,
        message: 'It counts in the totals from now.',
        ...BUTTONS,
      })
    );
  };
}
