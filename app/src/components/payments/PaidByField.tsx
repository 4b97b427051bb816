import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSession } from '@/hooks/useSession';
import { PayerButtons } from '../customers/PayerButtons';
import { NAME_INPUT, TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';

interface Props {
  customerId: string;
  isRefund?: boolean;
}

/** Most customers pay for themselves, so the field waits behind a button. */
export function PaidByField({ customerId, isRefund }: Props): ReactNode {
  const { sync } = useSession();
  const [customer] = useState(() => sync.studio().get('customers', customerId));
  const { getValues, setValue } = useFormContext<{ paidBy: string }>();
  const chosen = useWatch<{ paidBy: string }, 'paidBy'>({ name: 'paidBy' });
  const [isFilled] = useState(() => getValues('paidBy') !== '');
  const [isAsked, setAsked] = useState(false);
  return isFilled || isAsked ? (
    <>
      <TextField
        name="paidBy"
        label={isRefund ? 'Refunded to' : 'Paid by'}
        placeholder="The name for the receipt"
        {...NAME_INPUT}
        // The keyboard would cover the contacts, one of whom is likely to be meant.
        autoFocus={isAsked && !customer?.contacts.length}
      />
      <PayerButtons
        customer={customer}
        chosen={chosen}
        onChoose={({ name }) => setValue('paidBy', name, { shouldDirty: true })}
      />
    </>
  ) : (
    <Row>
      <Button
        small
        kind="plain"
        icon="person-outline"
        label={isRefund ? 'Refund someone else' : 'Someone else paid'}
        onPress={() => setAsked(true)}
      />
    </Row>
  );
}
