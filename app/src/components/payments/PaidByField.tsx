import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

/** Most clients pay for themselves, so the field waits behind a button. */
export function PaidByField(): ReactNode {
  const { getValues } = useFormContext<{ paidBy: string }>();
  const [isFilled] = useState(() => getValues('paidBy') !== '');
  const [isAsked, setAsked] = useState(false);
  return isFilled || isAsked ? (
    <TextField
      name="paidBy"
      label="Paid by"
      placeholder="The name for the receipt"
      autoCapitalize="words"
      autoFocus={isAsked}
    />
  ) : (
    <Row>
      <Button
        small
        kind="plain"
        icon="person-outline"
        label="Someone else paid"
        onPress={() => setAsked(true)}
      />
    </Row>
  );
}
