import type { Expense } from '@pbm/shared/records/types';
import * as field from '@pbm/shared/schemas/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDelete } from '@/hooks/useDelete';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { amountText, typedAmount, typedDay } from '../forms/typedValues';
import { Button } from '../ui/Button';

interface Props {
  /** The order that a new expense belongs to, if any. */
  orderId?: string;
  expense?: Expense;
}

function DeleteExpense({ expense }: { expense: Expense }): ReactNode {
  const { format } = useMoney();
  const { close } = useSheet();
  const remove = useDelete();
  return (
    <Button
      label="Delete expense"
      kind="danger"
      onPress={() =>
        remove({
          resource: 'expenses',
          id: expense.id,
          leave: close,
          title: 'Delete this expense?',
          message: `${expense.category}, ${format(expense.amount)}`,
        })
      }
    />
  );
}

export function ExpenseSheet({ orderId, expense }: Props): ReactNode {
  const { digits } = useMoney();
  const today = useToday();
  const { close } = useSheet();
  const form = useRecordForm({
    resource: 'expenses',
    id: expense?.id,
    origin: { orderId },
    schema: z.object({
      amount: typedAmount(digits),
      date: typedDay,
      category: field.requiredName('Category'),
      note: field.longText,
    }),
    defaults: {
      amount: expense ? amountText(expense.amount, digits) : '',
      date: expense?.date ?? today,
      category: expense?.category ?? '',
      note: expense?.note ?? '',
    },
    onSaved: close,
  });
  return (
    <FormSheet
      title={expense ? 'Edit expense' : 'New expense'}
      form={form}
      after={expense && <DeleteExpense expense={expense} />}
    >
      <FieldRow>
        <AmountField name="amount" label="Amount" basis={150} />
        <DateField name="date" label="Date" basis={150} />
      </FieldRow>
      <TextField
        name="category"
        label="Category"
        placeholder="Travel, equipment, assistant…"
      />
      <TextField name="note" label="Note" />
    </FormSheet>
  );
}
