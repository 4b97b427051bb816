import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import type { AnyRecord, RecordOf } from '@pbm/shared/model/records/resources';
import type { Payment } from '@pbm/shared/model/records/types';
import type { Write } from '@pbm/shared/model/requests/write';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { refusedRecord } from '@/sync/queue/correction';
import type { Studio } from '@/sync/Studio';
import type { NotSaved } from '@/sync/StudioSync';
import { ItemSheet } from '../catalog/ItemSheet';
import { ExpenseSheet } from '../expenses/ExpenseSheet';
import { NoteSheet } from '../notes/NoteSheet';
import { PaymentFormSheet } from '../payments/PaymentFormSheet';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { Correcting } from './Correcting';
import { FORM_SCREENS } from './CorrectionScreen';
import { withWholeTransfers } from './describeSave';

/** Money that was received is recorded afresh, since its invoice may be what has changed. */
function paymentSheet(
  row: Payment,
  { writes, atFault }: NotSaved,
  studio: Studio,
): ReactElement | undefined {
  const { id, kind, customerId, documentId, transferId, fromHeld } = row;
  if (!studio.get('customers', customerId) || fromHeld) return undefined;
  if (atFault?.op === 'create' && (kind === 'payment' || kind === 'tip')) {
    const whole = withWholeTransfers(writes).find(
      (write) =>
        write.op === 'create' &&
        (transferId ? write.body.transferId === transferId : write.id === id),
    );
    const amount = parseDecimal(String(whole?.body.amount)) ?? row.amount;
    return (
      <RecordPaymentSheet customerId={customerId} draft={{ ...row, amount }} />
    );
  }
  if (!documentId || !studio.get('documents', documentId)) return undefined;
  return (
    <PaymentFormSheet
      kind={kind}
      invoiceId={documentId}
      suggested={row.amount}
      payment={row}
    />
  );
}

function sheetFor(
  resource: Write['resource'],
  record: AnyRecord,
): ReactElement | undefined {
  if (resource === 'notes') {
    const note = record as RecordOf['notes'];
    return <NoteSheet customerId={note.customerId} note={note} />;
  }
  if (resource === 'expenses') {
    return <ExpenseSheet expense={record as RecordOf['expenses']} />;
  }
  if (resource !== 'catalog') return undefined;
  const item = record as RecordOf['catalog'];
  return <ItemSheet type={item.type} item={item} />;
}

/** A way to open a refused save in its form. Undefined where it has none, as a deletion or a change of status. */
export function useOpenInForm(
  notSaved: NotSaved,
  studio: Studio,
): (() => void) | undefined {
  const sheet = useSheet();
  const { key, atFault, isStuck } = notSaved;
  const record = isStuck ? undefined : refusedRecord(studio, notSaved);
  if (!atFault || !record) return undefined;

  const { resource, id } = atFault;
  if (resource in FORM_SCREENS) {
    return () =>
      router.push({ pathname: '/correct', params: { save: key, id } });
  }
  const form =
    resource === 'payments'
      ? paymentSheet(record as Payment, notSaved, studio)
      : sheetFor(resource, record);
  return (
    form &&
    (() =>
      sheet.open(
        <Correcting saveKey={key} record={record}>
          {form}
        </Correcting>,
      ))
  );
}
