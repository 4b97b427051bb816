import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { TextField, type TextFieldProps } from './TextField';
import { amountText, readAmount, readRate } from './typedValues';

/** On leaving, it shows how it read the text. With `rate`, it takes a percentage. */
export function AmountField({
  rate,
  ...props
}: TextFieldProps & { rate?: boolean }): ReactNode {
  const { digits } = useMoney();
  const shownDigits = rate ? 0 : digits;
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      placeholder={amountText(0, shownDigits)}
      style={{ textAlign: 'right', fontVariant: ['tabular-nums'] }}
      tidy={(text) => {
        const read = rate ? readRate(text) : readAmount(text, digits);
        return 'amount' in read
          ? { text: amountText(read.amount, shownDigits) }
          : read;
      }}
      {...props}
    />
  );
}
