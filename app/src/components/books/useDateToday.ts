import { formatDay, formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { updatesTo } from '@pbm/shared/model/requests/RecordEdit';
import { datedToday, isInEndedMonth } from '@pbm/shared/rules/endedMonth';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useDialog } from '@/platform/dialog';

/** Before a draft invoice of an ended month is first sent, offers to date it today. Resolves to false if the user backs out. */
export function useDateToday(): (
  document: BillingDocument,
) => Promise<boolean> {
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const today = useToday();
  const dialog = useDialog();
  return async (document) => {
    const { kind, status, issueDate, total } = document;
    const isOldDraft = status === 'draft' && isInEndedMonth(issueDate, today);
    if (kind !== 'invoice' || !isOldDraft) return true;
    const dates = datedToday(document, today);
    const choice = await dialog({
      title: 'Date it today?',
      message: `This draft is dated ${formatDay(issueDate)}, so it would add ${format(total)} to what was invoiced in ${formatMonth(issueDate)}, which has ended. Dated today, it is due on ${formatDay(dates.dueDate)}.`,
      choices: [
        { label: 'Date it today' },
        { label: 'Keep its date', destructive: true },
      ],
    });
    if (choice === 0)
      await sync.save(...updatesTo('documents', document, dates, digits));
    return choice !== null;
  };
}
