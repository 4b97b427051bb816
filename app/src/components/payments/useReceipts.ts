import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Payment } from '@pbm/shared/model/records/types';
import { awaitsNumber, isCredit } from '@pbm/shared/rules/payments/creditNotes';
import {
  transferOf,
  type Transfer,
} from '@pbm/shared/rules/payments/transfers';
import { creditNotePaper } from '@pbm/shared/views/papers/creditNotePaper';
import { receiptPaper } from '@pbm/shared/views/papers/receiptPaper';
import { usePapers, type PaperJob } from '@/hooks/usePapers';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { Studio } from '@/sync/Studio';
import { customerFile } from '../documents/customerFile';
import { invoicesOf } from './describePayment';

export const paperName = (row: Payment): string =>
  isCredit(row) ? 'credit note' : 'receipt';

/** A credit has a paper to itself. Any other row shares a receipt with the rest of its transfer. */
function rowsOnPaper(studio: Studio, rowId: string): Transfer {
  const row = studio.get('payments', rowId);
  if (!row) throw new Refusal('not_found', { detail: 'payment' });
  return isCredit(row)
    ? [row]
    : transferOf(row, studio.recordsOf(row.customerId).payments);
}

const paperJob = (rowId: string): PaperJob => ({
  waitsFor(studio) {
    const rows = rowsOnPaper(studio, rowId);
    return (
      rows.some(awaitsNumber) ||
      invoicesOf(rows, studio).some(({ number }) => !number)
    );
  },
  make(context, studio) {
    const rows = rowsOnPaper(studio, rowId);
    const [row] = rows;
    const [invoice] = invoicesOf(rows, studio);
    const file = customerFile(studio, row.customerId);
    return [
      invoice && isCredit(row)
        ? creditNotePaper(context, row, invoice, file)
        : receiptPaper(context, rows, file),
    ];
  },
  logged: { subject: 'receipt', recordId: rowId },
});

interface Receipts {
  share: (rowId: string) => void;
  print: (rowId: string) => void;
  /** Says that the row is saved, with a button that shares its paper. */
  offer: (rowId: string, message: string) => void;
}

/** A money row's receipt or credit note. */
export function useReceipts(): Receipts {
  const { sync } = useSession();
  const toast = useToast();
  const papers = usePapers();
  const share = (rowId: string): void => papers.share(paperJob(rowId));

  function offer(rowId: string, message: string): void {
    const row = sync.studio().get('payments', rowId);
    if (!row) return;
    const label = `Share ${paperName(row)}`;
    toast({ message, action: { label, onPress: () => share(rowId) } });
  }

  return { share, print: (rowId) => papers.print(paperJob(rowId)), offer };
}
