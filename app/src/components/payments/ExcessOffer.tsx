import {
  HELD,
  TIP,
  type SplitChoice,
} from '@pbm/shared/rules/payments/splitTransfer';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { useTypedSplit, type SplitBasis } from './useTypedSplit';

interface Props extends SplitBasis {
  onChoose: (to: SplitChoice['excessTo']) => void;
}

/** Once too much has been refused, the two ways to save it all the same. */
export function ExcessOffer({ onChoose, ...basis }: Props): ReactNode {
  const { format } = useMoney();
  const { excess } = useTypedSplit(basis);
  const { errors } = useFormState({ name: 'amount' });
  if (excess === 0 || !errors.amount) return null;
  return (
    <Column gap="xs">
      <ThemedText variant="small" strong>
        Did they really send {format(excess)} more?
      </ThemedText>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label="Hold the rest"
          onPress={() => onChoose(HELD)}
        />
        <Button
          grow
          kind="secondary"
          label="Call it a tip"
          onPress={() => onChoose(TIP)}
        />
      </Row>
    </Column>
  );
}
