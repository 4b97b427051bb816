import type { AnyRecord, RecordOf } from '@pbm/shared/model/records/resources';
import type { Payment } from '@pbm/shared/model/records/types';
import type { Write } from '@pbm/shared/model/requests/write';
import { moneyMovedBy } from '@pbm/shared/rules/payments/alikeTransfers';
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
import { Correcting } from './Correcting';
import { FORM_SCREENS } from './CorrectionScreen';
import { KeepMoneySheet } from './KeepMoneySheet';

function paymentSheet(row: Payment, studio: Studio): ReactElement | undefined {
  const { kind, documentId, fromHeld } = row;
  if (fromHeld || !documentId || !studio.get('documents', documentId))
    return undefined;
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
  const { key, atFault, isStuck, recorded } = notSaved;
  const record = isStuck ? undefined : refusedRecord(studio, notSaved);
  const isReceived = recorded && moneyMovedBy(recorded).cash > 0;
  if (isReceived && (!record || atFault?.resource === 'payments'))
    return () =>
      sheet.open(<KeepMoneySheet notSaved={notSaved} received={recorded} />);
  if (!atFault || !record) return undefined;

  const { resource, id } = atFault;
  if (resource in FORM_SCREENS) {
    return () =>
      router.push({ pathname: '/correct', params: { save: key, id } });
  }
  const form =
    resource === 'payments'
      ? paymentSheet(record as Payment, studio)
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
