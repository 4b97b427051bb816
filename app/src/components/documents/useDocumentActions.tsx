import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/documents/invoiceBalance';
import { documentPaper } from '@pbm/shared/papers/documentPaper';
import type { DocumentStatus } from '@pbm/shared/records/kinds';
import { numberLabel } from '@pbm/shared/records/labels';
import type { BillingDocument } from '@pbm/shared/records/types';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useDelete } from '@/hooks/useDelete';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { PaymentFormSheet } from '../payments/PaymentFormSheet';
import type { MenuItem } from '../ui/MenuSheet';

interface DocumentActions {
  share: () => void;
  menu: (MenuItem | false)[];
}

export function useDocumentActions(
  document: BillingDocument,
  studio: Studio,
): DocumentActions {
  const { id, kind, status, sentAt } = document;
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const remove = useDelete();
  const goBack = useGoBack();
  const sheet = useSheet();
  const sharePaper = useSharePaper();
  const { paid, outstanding } = invoiceBalance(
    document,
    studio.list('payments', 'documentId', id),
  );
  const isVoid = status === 'void';
  const openQuotation = kind === 'quotation' && !isVoid;
  const unsent = !sentAt && !isVoid;

  const setStatus = (wanted: DocumentStatus): Promise<void> =>
    sync.save({
      op: 'update',
      resource: 'documents',
      id,
      body: { status: wanted },
    });

  async function share(): Promise<void> {
    const shared = await sharePaper([id], (context, latest) =>
      documentPaper(
        context,
        latest.get('documents', id) ?? document,
        latest.list('payments', 'documentId', id),
      ),
    );
    if (shared && unsent) await setStatus('sent');
  }

  async function makeVoid(): Promise<void> {
    // With money paid, the rule's refusal says what to do first.
    const agreed =
      paid > 0 ||
      (await confirm({
        title: `Void this ${kind}?`,
        message:
          'This is final. It keeps its number and stays in the history, struck through.',
        confirm: 'Void',
        destructive: true,
      }));
    if (agreed) await setStatus('void');
  }

  return {
    share: () => attempt(share),
    menu: [
      unsent && {
        label: 'Mark as sent',
        icon: 'paper-plane-outline',
        onPress: () => attempt(() => setStatus('sent')),
      },
      openQuotation &&
        status !== 'accepted' && {
          label: 'Mark as accepted',
          icon: 'checkmark-circle-outline',
          onPress: () => attempt(() => setStatus('accepted')),
        },
      openQuotation &&
        status !== 'declined' && {
          label: 'Mark as declined',
          icon: 'close-circle-outline',
          onPress: () => attempt(() => setStatus('declined')),
        },
      isLiveInvoice(document) &&
        paid > 0 && {
          label: 'Refund',
          hint: 'You gave money back',
          icon: 'return-up-back-outline',
          onPress: () =>
            sheet.open(
              <PaymentFormSheet
                kind="refund"
                invoiceId={id}
                suggested={paid}
              />,
            ),
        },
      outstanding > 0 && {
        label: 'Credit',
        hint: 'The client no longer owes some or all of it',
        icon: 'remove-circle-outline',
        onPress: () =>
          sheet.open(
            <PaymentFormSheet
              kind="credit"
              invoiceId={id}
              suggested={outstanding}
            />,
          ),
      },
      !isVoid && {
        label: 'Void',
        icon: 'ban-outline',
        destructive: true,
        onPress: () => attempt(makeVoid),
      },
      status === 'draft' && {
        label: 'Delete draft',
        icon: 'trash-outline',
        destructive: true,
        onPress: () =>
          remove({
            resource: 'documents',
            id,
            title: 'Delete this draft?',
            message: document.number
              ? `${numberLabel(document)} will not be given out again.`
              : undefined,
            leave: goBack,
          }),
      },
    ],
  };
}
