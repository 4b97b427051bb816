import { receiptPaper } from '@pbm/shared/views/papers/receiptPaper';
import { transferOf } from '@pbm/shared/rules/payments/transfers';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useToast } from '@/hooks/useToast';
import type { Payment } from '@pbm/shared/model/records/types';
import { customerFile } from '../documents/customerFile';

export const shareLabel = ({ kind }: Pick<Payment, 'kind'>): string =>
  kind === 'credit' ? 'Share credit note' : 'Share receipt';

interface Receipts {
  /** Shares the paper for the transfer that this row is part of. */
  share: (rowId: string) => void;
  /** Says that the row is saved, with a button that shares its paper. */
  offer: (rowId: string, message: string) => void;
}

export function useReceipts(): Receipts {
  const { sync } = useSession();
  const attempt = useAttempt();
  const toast = useToast();
  const sharePaper = useSharePaper();

  function share(rowId: string): void {
    const studio = sync.studio();
    const row = studio.get('payments', rowId);
    const customer = row && studio.get('customers', row.customerId);
    if (!customer) return toast({ message: 'This payment was deleted.' });
    const rows = transferOf(row, studio.recordsOf(customer.id).payments);
    attempt(() =>
      sharePaper(
        rows.flatMap(({ documentId }) => documentId ?? []),
        (context, latest) =>
          receiptPaper(context, rows, customerFile(latest, customer.id)),
        { subject: 'receipt', recordId: rowId },
      ),
    );
  }

  function offer(rowId: string, message: string): void {
    const row = sync.studio().get('payments', rowId);
    const onPress = (): void => share(rowId);
    if (row) toast({ message, action: { label: shareLabel(row), onPress } });
  }

  return { share, offer };
}
