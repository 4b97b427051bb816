import { CURRENCY_CODES } from '@pbm/shared/money/currency';
import type { ReactNode } from 'react';
import { PickerField } from './PickerField';

const OPTIONS = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

export const CurrencyField = ({ hint }: { hint?: string }): ReactNode => (
  <PickerField name="currency" label="Currency" options={OPTIONS} hint={hint} />
);
