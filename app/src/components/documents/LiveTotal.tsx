import { documentTotal } from '@pbm/shared/documents/documentTotal';
import { HUNDRED_PERCENT } from '@pbm/shared/money/amount';
import { AMOUNT_TOO_LARGE } from '@pbm/shared/schemas/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { rateOrZero } from '../forms/typedValues';
import { FigureRow } from '../ui/FigureRow';
import { ThemedText } from '../ui/ThemedText';
import { readPricing, type TypedPricing } from './typedLines';

/** The total of the surrounding form's lines, discount and any tax, as they are typed. */
export function LiveTotal(): ReactNode {
  const { digits } = useMoney();
  const [lines, discount, rate = ''] = useWatch<
    TypedPricing & { taxRate?: string },
    ['lines', 'discount', 'taxRate']
  >({ name: ['lines', 'discount', 'taxRate'] });
  const priced = readPricing({ lines, discount }, digits);
  if (!priced)
    return <ThemedText color="danger">The total {AMOUNT_TOO_LARGE}</ThemedText>;
  const taxRate = Math.min(HUNDRED_PERCENT, rateOrZero(rate));
  return (
    <FigureRow
      label="Total"
      strong
      value={documentTotal({ ...priced, taxRate }, digits)}
    />
  );
}
