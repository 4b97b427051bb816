import {
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@pbm/shared/model/records/kinds';
import { METHOD_LABELS } from '@pbm/shared/model/records/labels';
import { oneOf, shortText } from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { SegmentField } from '../forms/SegmentField';
import { TextField } from '../forms/TextField';
import { typedAmount, typedDay } from '../forms/typedValues';
import { optionsOf } from '../ui/Segments';

export const paymentShape = (
  digits: number,
): Record<'amount' | 'date' | 'reference', z.ZodType<string, string>> & {
  method: z.ZodType<PaymentMethod, PaymentMethod>;
} => ({
  amount: typedAmount(digits),
  date: typedDay,
  method: oneOf(PAYMENT_METHODS),
  reference: shortText,
});

interface Props {
  /** Leaves out the method. */
  movesNoCash?: boolean;
  /** Leaves out the date. Held money is used on the day that the user says so. */
  keepsDate?: boolean;
  underAmount?: ReactNode;
}

export function PaymentFields({
  movesNoCash,
  keepsDate,
  underAmount,
}: Props): ReactNode {
  return (
    <>
      <FieldRow>
        <AmountField name="amount" label="Amount" basis={150} />
        {!keepsDate && <DateField name="date" label="Date" basis={150} />}
      </FieldRow>
      {underAmount}
      {!movesNoCash && (
        <SegmentField
          name="method"
          label="Method"
          options={optionsOf(METHOD_LABELS)}
        />
      )}
      <TextField
        name="reference"
        label="Reference"
        placeholder="Optional. The customer sees it."
      />
    </>
  );
}
