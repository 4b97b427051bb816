import { formatMonth } from '@pbm/shared/helpers/dates/formatDate';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { invoiceBalance } from '@pbm/shared/rules/documents/invoiceBalance';
import { isInEndedMonth } from '@pbm/shared/rules/endedMonth';
import { router } from 'expo-router';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { DocumentParams } from '../documents/openComposition';
import { PaymentFormSheet } from '../payments/PaymentFormSheet';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { ThemedText } from '../ui/ThemedText';

const openEditor = (params: DocumentParams): void =>
  router.push({ pathname: '/documents/form', params });

/** Opens a document's editor. A sent invoice of an ended month first offers the two ways that leave that month alone. */
export function useEditDocument(document: BillingDocument): () => void {
  const { id, kind, status, issueDate, orderId, customerId } = document;
  const { sync } = useSession();
  const today = useToday();
  const sheet = useSheet();

  return () => {
    const isSale =
      kind === 'invoice' && status !== 'draft' && !document.broughtForward;
    if (!isSale || !isInEndedMonth(issueDate, today)) return openEditor({ id });

    const month = formatMonth(issueDate);
    const rows = sync.studio().list('payments', 'documentId', id);
    const { paid, outstanding } = invoiceBalance(document, rows);
    const items: (MenuItem | false)[] = [
      paid + outstanding > 0 && {
        label: 'Credit some of it',
        hint:
          outstanding > 0
            ? 'A credit note, dated today'
            : 'A refund with a credit note, dated today',
        icon: 'remove-circle-outline',
        onPress: () =>
          sheet.open(
            <PaymentFormSheet
              kind={outstanding > 0 ? 'credit' : 'refund'}
              credited={outstanding === 0}
              invoiceId={id}
              customerId={customerId}
            />,
          ),
      },
      orderId !== null && {
        label: 'Invoice more',
        hint: 'A new invoice on its order',
        icon: 'add-circle-outline',
        onPress: () => openEditor({ orderId, kind }),
      },
      {
        label: 'Correct it',
        hint: `For a mistake. It can change ${month}`,
        icon: 'create-outline',
        onPress: () => openEditor({ id }),
      },
    ];
    sheet.open(
      <MenuSheet title={`Edit ${numberLabel(document)}`} items={items}>
        <ThemedText color="muted">
          This invoice is in the books of {month}, which has ended.
        </ThemedText>
      </MenuSheet>,
    );
  };
}
