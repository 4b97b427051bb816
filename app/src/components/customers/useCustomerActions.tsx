import { historyCsv } from '@pbm/shared/views/export/historyCsv';
import { customerHistory } from '@pbm/shared/views/history/customerHistory';
import { safeFileName } from '@pbm/shared/views/papers/safeFileName';
import type { Customer } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { hasMoneyHistory } from '@pbm/shared/writes/customerRules';
import { router } from 'expo-router';
import { useAttempt } from '@/hooks/useAttempt';
import { useDelete } from '@/hooks/useDelete';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/platform/shareFile';
import type { Studio } from '@/sync/Studio';
import { NoteSheet } from '../notes/NoteSheet';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { MergeSheet } from './MergeSheet';
import { StatementSheet } from './StatementSheet';

export type CustomerActions = Record<
  | 'edit'
  | 'newOrder'
  | 'addNote'
  | 'recordPayment'
  | 'recordWithoutInvoice'
  | 'statement'
  | 'exportCsv'
  | 'merge'
  | 'remove',
  () => void
>;

function whatGoes(studio: Studio, customerId: string): string {
  const { orders, documents, notes } = studio.recordsOf(customerId);
  const albums = orders.flatMap(({ id }) =>
    studio.list('albums', 'orderId', id),
  );
  const counts = Object.entries({
    order: orders,
    quotation: documents,
    note: notes,
    album: albums,
  })
    .filter(([, records]) => records.length > 0)
    .map(([noun, records]) => countOf(records.length, noun));
  return counts.length
    ? `This also removes ${counts.join(', ')}. Expenses stay. It cannot be undone.`
    : 'This cannot be undone.';
}

// Going back could land on an order that goes with the customer.
const showCustomers = (): void => router.dismissTo('/customers');

export function useCustomerActions({
  id,
  name,
  notes,
}: Customer): CustomerActions {
  const { sync } = useSession();
  const { currency, format } = useMoney();
  const today = useToday();
  const sheet = useSheet();
  const attempt = useAttempt();
  const remove = useDelete();

  function deleteQuestion(): {
    title: string;
    message: string;
    confirm?: string;
  } {
    const studio = sync.studio();
    if (!hasMoneyHistory(studio.recordsOf(id))) {
      return { title: `Delete ${name}?`, message: whatGoes(studio, id) };
    }
    const { outstanding, held } = studio.totalsOf(id, today);
    const owed =
      (outstanding > 0 ? `${format(outstanding)} is still outstanding. ` : '') +
      (held > 0 ? `You hold ${format(held)} of theirs. ` : '');
    return {
      title: `Hide ${name}?`,
      message: `${owed}They have invoices or payments, so their history is kept and still counts on the dashboard. You can restore them from Hidden.`,
      confirm: 'Hide',
    };
  }

  return {
    edit: () => router.push({ pathname: '/customers/form', params: { id } }),
    newOrder: () =>
      router.push({ pathname: '/orders/form', params: { customerId: id } }),
    addNote: () => sheet.open(<NoteSheet customerId={id} />),
    recordPayment: () => sheet.open(<RecordPaymentSheet customerId={id} />),
    recordWithoutInvoice: () =>
      sheet.open(<RecordPaymentSheet customerId={id} invoiceId={null} />),
    statement: () => sheet.open(<StatementSheet customerId={id} />),
    exportCsv: () =>
      attempt(() =>
        shareCsv(
          safeFileName(`History ${today} ${name}`),
          historyCsv(
            customerHistory(sync.studio().recordsOf(id), sync.studio().user),
            currency,
            notes,
          ),
        ),
      ),
    merge: () => sheet.open(<MergeSheet customerId={id} />),
    remove: () =>
      remove({
        resource: 'customers',
        id,
        leave: showCustomers,
        ...deleteQuestion(),
      }),
  };
}
