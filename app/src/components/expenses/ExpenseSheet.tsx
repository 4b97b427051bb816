import type { Day } from '@pbm/shared/helpers/dates/day';
import { orderLinesCost } from '@pbm/shared/rules/orders/orderFigures';
import type { Expense } from '@pbm/shared/model/records/types';
import * as field from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDelete } from '@/hooks/useDelete';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { amountText, typedAmount, typedDay } from '../forms/typedValues';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface Props {
  /** The order that a new expense belongs to, if any. */
  orderId?: string;
  /** The day that a new expense starts with, in place of today. */
  date?: Day;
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

function LineCostsNotice({ orderId }: { orderId: string }): ReactNode {
  const { format } = useMoney();
  const order = useStudio().get('orders', orderId);
  const cost = order ? orderLinesCost(order) : 0;
  if (cost === 0) return null;
  return (
    <Banner
      tone="muted"
      message={`This order's lines already cost ${format(cost)}. An expense counts on top of that, so enter each cost once.`}
    />
  );
}

export function ExpenseSheet({ orderId, date, expense }: Props): ReactNode {
  const { digits } = useMoney();
  const today = useToday();
  const { close } = useSheet();
  const ownOrderId = expense?.orderId ?? orderId;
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
      date: expense?.date ?? date ?? today,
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
      {ownOrderId && <LineCostsNotice orderId={ownOrderId} />}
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
