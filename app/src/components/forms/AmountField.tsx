import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { TextField, type TextFieldProps } from './TextField';
import { amountText, readAmount, readRate } from './typedValues';

// A long amount widens its field, so that every digit shows.
const DIGIT_WIDTH = 10;

/** On leaving, it shows how it read the text. With `rate`, it takes a percentage. */
export function AmountField({
  rate,
  basis,
  ...props
}: TextFieldProps & { rate?: boolean }): ReactNode {
  const { digits } = useMoney();
  const { length } = useWatch<Record<string, string>, string>({
    name: props.name,
  });
  const shownDigits = rate ? 0 : digits;
  return (
    <TextField
      basis={basis && Math.max(basis, (length + 3) * DIGIT_WIDTH)}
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
