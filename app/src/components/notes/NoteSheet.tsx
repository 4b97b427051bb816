import type { Note } from '@pbm/shared/model/records/types';
import { requiredText } from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDelete } from '@/hooks/useDelete';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSheet } from '../forms/FormSheet';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { typedDay } from '../forms/typedValues';
import { orderOption } from '../orders/orderRecords';

const schema = z.object({
  text: requiredText('Text'),
  date: typedDay,
  orderId: z.string().transform((id) => id || null),
});

export function NoteSheet({
  customerId,
  orderId = '',
  note,
}: {
  customerId: string;
  /** The order that a new note is about. */
  orderId?: string;
  note?: Note;
}): ReactNode {
  const orders = useStudio().list('orders', 'customerId', customerId);
  const today = useToday();
  const sheet = useSheet();
  const remove = useDelete();
  const form = useRecordForm({
    resource: 'notes',
    id: note?.id,
    origin: { customerId },
    schema,
    defaults: {
      text: note?.text ?? '',
      date: note?.date ?? today,
      orderId: note?.orderId ?? orderId,
    },
    onSaved: sheet.close,
  });
  const orderOptions = [
    { value: '', label: 'None' },
    ...orders.map(orderOption),
  ];

  return (
    <FormSheet
      title={note ? 'Edit note' : 'New note'}
      submitLabel="Save note"
      form={form}
      after={
        note && (
          <Button
            label="Delete note"
            kind="danger"
            onPress={() =>
              remove({
                resource: 'notes',
                id: note.id,
                title: 'Delete this note?',
                leave: sheet.close,
              })
            }
          />
        )
      }
    >
      <TextField
        name="text"
        label="Text"
        hint="Only you see notes."
        multiline
      />
      <FieldRow>
        <DateField name="date" label="Date" basis={150} />
        {orders.length > 0 && (
          <PickerField
            name="orderId"
            label="Order"
            options={orderOptions}
            basis={150}
          />
        )}
      </FieldRow>
    </FormSheet>
  );
}
