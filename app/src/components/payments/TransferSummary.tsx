import {
  HELD,
  splitTransfer,
  TIP,
  type SplitChoice,
} from '@pbm/shared/payments/splitTransfer';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { amountOrZero } from '../forms/typedValues';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { SplitPreview } from './SplitPreview';

interface Props extends Pick<SplitChoice, 'unpaid' | 'stored'> {
  onKeepExcess: (to: typeof HELD | typeof TIP) => void;
}

/** Under the payment form: how the amount is spread and, once too much was refused, what else can be done with it. */
export function TransferSummary({
  unpaid,
  stored,
  onKeepExcess,
}: Props): ReactNode {
  const { digits, format } = useMoney();
  const [amount, to] = useWatch<Record<string, string>, ['amount', 'to']>({
    name: ['amount', 'to'],
  });
  const { errors } = useFormState({ name: 'amount' });
  const { shares, excess } = splitTransfer(amountOrZero(amount, digits), {
    to,
    unpaid,
    stored,
  });
  const isPlain = shares.every(
    (share) => share.to === to || (unpaid.length === 1 && shares.length === 1),
  );
  return (
    <>
      {!isPlain && <SplitPreview shares={shares} unpaid={unpaid} />}
      {excess > 0 && errors.amount && (
        <Column gap="xs">
          <ThemedText variant="small" strong>
            Did they send {format(excess)} extra? Save it all, and:
          </ThemedText>
          <Row wrap>
            <Button
              grow
              kind="secondary"
              label="Hold the rest"
              onPress={() => onKeepExcess(HELD)}
            />
            <Button
              grow
              kind="secondary"
              label="Call it a tip"
              onPress={() => onKeepExcess(TIP)}
            />
          </Row>
        </Column>
      )}
    </>
  );
}
