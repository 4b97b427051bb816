import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { voidIntoHeld } from '@pbm/shared/rules/payments/heldEdits';
import type { DocumentStatus } from '@pbm/shared/model/records/kinds';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { PatchBody } from '@pbm/shared/model/requests/bodies';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { payerToday } from '@pbm/shared/rules/people/payers';
import { withSendersKept } from '@pbm/shared/rules/people/senders';
import { dequal } from 'dequal';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useDelete } from '@/hooks/useDelete';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useDialog } from '@/platform/dialog';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import type { Edit } from '@/sync/StudioSync';
import { useDateToday } from '../books/useDateToday';
import { PaymentFormSheet } from '../payments/PaymentFormSheet';
import type { MenuItem } from '../ui/MenuSheet';
import { useQuotationActions } from './useQuotationActions';
import { customerFile } from './customerFile';

const VOID_IS_FINAL =
  'This is final. It keeps its number and stays in the history, struck through.';

/** A document's menu. `isConverted` says whether a quotation's invoice stands. */
export function useDocumentActions(
  document: BillingDocument,
  studio: Studio,
  isConverted: boolean,
): (MenuItem | false)[] {
  const { id, kind, status, sentAt, billTo } = document;
  const { sync } = useSession();
  const { digits, format } = useMoney();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dialog = useDialog();
  const remove = useDelete();
  const goBack = useGoBack();
  const sheet = useSheet();
  const dateToday = useDateToday();
  const { accept } = useQuotationActions(studio);
  const rows = studio.list('payments', 'documentId', id);
  const { paid, outstanding } = invoiceBalance(document, rows);
  const isVoid = status === 'void';
  const openQuotation = kind === 'quotation' && !isVoid && !isConverted;

  const update = (body: PatchBody<'documents'>): Edit =>
    updateOf('documents', id, body);
  const setStatus = (wanted: DocumentStatus): void =>
    attempt(() => sync.save(update({ status: wanted })));

  async function markAsSent(): Promise<void> {
    if (await dateToday(document)) setStatus('sent');
  }

  async function makeVoid(): Promise<void> {
    const agreed = await confirm({
      title: `Void this ${kind}?`,
      message:
        paid > 0
          ? `The ${format(paid)} paid on it will be held for the customer, with its dates, to pay another invoice or be refunded. ${VOID_IS_FINAL}`
          : VOID_IS_FINAL,
      confirm: paid > 0 ? 'Hold it and void' : 'Void',
      destructive: true,
    });
    if (!agreed) return;
    const edits = voidIntoHeld(id, rows, { digits, idOf: newId });
    const file = customerFile(studio, document.customerId);
    await sync.save(...withSendersKept(edits, file));
  }

  async function refresh(): Promise<void> {
    const current = payerToday(
      billTo,
      customerFile(studio, document.customerId),
    );
    const payers = dequal(current, { ...billTo, party: current.party })
      ? [{ label: 'Refresh', billTo }]
      : [
          { label: 'Refresh, and keep its payer', billTo },
          { label: "Refresh with the customer's details", billTo: current },
        ];
    const choice = await dialog({
      title: 'Refresh its details?',
      message: `This ${kind} keeps the business details and order title that you sent it with. Refreshing takes today's.`,
      choices: payers,
    });
    if (choice === null) return;
    const refreshedAt = new Date().toISOString();
    await sync.save(update({ refreshedAt, billTo: payers[choice]?.billTo }));
  }

  return [
    !sentAt &&
      !isVoid && {
        label: 'Mark as sent',
        icon: 'paper-plane-outline',
        onPress: () => attempt(markAsSent),
      },
    openQuotation &&
      status !== 'accepted' && {
        label: 'Mark as accepted',
        icon: 'checkmark-circle-outline',
        onPress: () => accept(document),
      },
    openQuotation &&
      status !== 'declined' && {
        label: 'Mark as declined',
        icon: 'close-circle-outline',
        onPress: () => setStatus('declined'),
      },
    isLiveInvoice(document) &&
      paid > 0 && {
        label: 'Refund',
        hint: 'You gave money back',
        icon: 'return-up-back-outline',
        onPress: () =>
          sheet.open(
            <PaymentFormSheet kind="refund" invoiceId={id} suggested={paid} />,
          ),
      },
    outstanding > 0 &&
      status !== 'draft' && {
        label: 'Credit',
        hint: 'Write off some or all of what is owed',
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
    document.issued !== null &&
      !isVoid && {
        label: 'Refresh details',
        hint: "Print today's business details and title",
        icon: 'refresh-outline',
        onPress: () => attempt(refresh),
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
  ];
}
