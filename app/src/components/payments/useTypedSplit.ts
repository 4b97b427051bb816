import {
  splitTransfer,
  type Split,
  type SplitChoice,
} from '@pbm/shared/rules/payments/splitTransfer';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { amountOrZero } from '../forms/typedValues';

export type SplitBasis = Pick<SplitChoice, 'unpaid' | 'stored'>;

/** How the payment form's amount would be spread, as it is typed. */
export function useTypedSplit(basis: SplitBasis): Split & { to: string } {
  const { digits } = useMoney();
  const [amount, to] = useWatch<Record<string, string>, ['amount', 'to']>({
    name: ['amount', 'to'],
  });
  return {
    ...splitTransfer(amountOrZero(amount, digits), { ...basis, to }),
    to,
  };
}
