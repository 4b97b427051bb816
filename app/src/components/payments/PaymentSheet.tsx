import { formatDay } from '@pbm/shared/dates/formatDate';
import { receiptPaper } from '@pbm/shared/papers/receiptPaper';
import { numberLabel } from '@pbm/shared/records/labels';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { useDelete } from '@/hooks/useDelete';
import { useMoney } from '@/hooks/useMoney';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { MenuSheet } from '../ui/MenuSheet';
import { ThemedText } from '../ui/ThemedText';
import { paymentDetails, paymentTitle } from './describePayment';
import { PaymentFormSheet } from './PaymentFormSheet';

/** One payment, refund or credit, with what can be done to it. */
export function PaymentSheet({ id }: { id: string }): ReactNode {
  const studio = useStudio();
  const { format } = useMoney();
  const sheet = useSheet();
  const attempt = useAttempt();
  const remove = useDelete();
  const sharePaper = useSharePaper();
  const pathname = usePathname();
  const payment = studio.get('payments', id);
  const invoice = payment && studio.get('documents', payment.documentId ?? '');
  if (!payment || !invoice)
    return <MenuSheet title="This payment was deleted" items={[]} />;

  const { kind, amount, date } = payment;
  const editable = invoice.status !== 'void';
  const shareReceipt = (): Promise<boolean> =>
    sharePaper([invoice.id], (context, latest) =>
      receiptPaper(
        context,
        latest.get('payments', id) ?? payment,
        latest.get('documents', invoice.id) ?? invoice,
        latest.list('payments', 'documentId', invoice.id),
      ),
    );

  return (
    <MenuSheet
      title={paymentTitle(payment)}
      items={[
        {
          label: kind === 'credit' ? 'Share credit note' : 'Share receipt',
          icon: 'share-outline',
          onPress: () => attempt(shareReceipt),
        },
        pathname !== `/documents/${invoice.id}` && {
          label: 'Open invoice',
          hint: joinDetails(numberLabel(invoice), invoice.orderTitle),
          icon: 'document-text-outline',
          onPress: () => router.push(`/documents/${invoice.id}`),
        },
        editable && {
          label: `Edit ${kind}`,
          icon: 'create-outline',
          onPress: () =>
            sheet.open(
              <PaymentFormSheet
                kind={kind}
                invoiceId={invoice.id}
                suggested={amount}
                payment={payment}
              />,
            ),
        },
        editable && {
          label: `Delete ${kind}`,
          icon: 'trash-outline',
          destructive: true,
          onPress: () =>
            remove({
              resource: 'payments',
              id,
              title: `Delete this ${kind}?`,
              message: `The invoice and the customer's totals are worked out again without this ${format(amount)}.`,
            }),
        },
      ]}
    >
      <View>
        <ThemedText variant="figure">{format(amount)}</ThemedText>
        <ThemedText color="muted">
          {joinDetails(formatDay(date), paymentDetails(payment))}
        </ThemedText>
      </View>
    </MenuSheet>
  );
}
