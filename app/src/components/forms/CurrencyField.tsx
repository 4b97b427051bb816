import { CURRENCY_CODES } from '@pbm/shared/helpers/money/currency';
import type { ReactNode } from 'react';
import type { PickerOption } from '../ui/Picker';
import { PickerField } from './PickerField';

// Hermes has no Intl.DisplayNames, so the name is taken from "1 euro".
const nameOf = (currency: string): string =>
  new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  })
    .format(1)
    .replace(/^[\d.\s]+/, '')
    .replace(/^./, (first) => first.toUpperCase());

const OPTIONS = CURRENCY_CODES.map((code): PickerOption => {
  let name: string | undefined;
  return {
    value: code,
    label: code,
    // Worked out when the list opens: a formatter for each currency would slow the launch.
    get detail() {
      return (name ??= nameOf(code));
    },
  };
});

export const CurrencyField = ({ hint }: { hint?: string }): ReactNode => (
  <PickerField name="currency" label="Currency" options={OPTIONS} hint={hint} />
);
