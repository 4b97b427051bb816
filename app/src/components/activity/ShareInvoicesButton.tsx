import type { PaymentReminder } from '@pbm/shared/views/history/reminder';
import { reminderPapers } from '@pbm/shared/views/papers/reminderPapers';
import type { ReactNode } from 'react';
import { numbersOf, usePapers } from '@/hooks/usePapers';
import { customerFile } from '../documents/customerFile';
import { Button } from '../ui/Button';

interface Props {
  customerId: string;
  reminder: PaymentReminder;
  onShared: () => void;
}

/** Shares a reminder and its invoices as one PDF. */
export function ShareInvoicesButton({
  customerId,
  reminder,
  onShared,
}: Props): ReactNode {
  const { share } = usePapers();
  const invoices = reminder.late.map(({ invoice }) => invoice);
  return (
    <Button
      kind="secondary"
      icon="documents-outline"
      label={`Share as a PDF, with the ${invoices.length > 1 ? 'invoices' : 'invoice'}`}
      onPress={() =>
        share({
          make: (context, studio) =>
            reminderPapers(context, reminder, customerFile(studio, customerId)),
          waitsFor: numbersOf(invoices),
          onShared,
          endsWithSheet: true,
        })
      }
    />
  );
}
