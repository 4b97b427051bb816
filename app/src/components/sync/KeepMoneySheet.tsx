import { moneyMovedBy } from '@pbm/shared/rules/payments/alikeTransfers';
import type { Transfer } from '@pbm/shared/rules/payments/transfers';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { customerOfRow } from '@/sync/queue/refusedMoney';
import type { NotSaved } from '@/sync/StudioSync';
import { customerOptions } from '../customers/customerOptions';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { Button } from '../ui/Button';
import type { PickerOption } from '../ui/Picker';
import { PickerButton } from '../ui/PickerButton';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { Correcting } from './Correcting';

interface Props {
  notSaved: NotSaved;
  received: Transfer;
}

/** Records refused money afresh, since its invoice may be what has changed. If its customer is gone, it first asks whose it is. */
export function KeepMoneySheet({ notSaved, received }: Props): ReactNode {
  const [row] = received;
  const { sync } = useSession();
  const today = useToday();
  const attempt = useAttempt();
  const [customerId, setCustomerId] = useState(
    () => customerOfRow(sync.studio(), row)?.id,
  );

  if (customerId) {
    return (
      <Correcting saveKey={notSaved.key}>
        <RecordPaymentSheet
          customerId={customerId}
          prefill={{ ...row, amount: moneyMovedBy(received).cash }}
        />
      </Correcting>
    );
  }

  const name =
    notSaved.about.find(({ id }) => id === row.customerId)?.name ??
    'The customer';
  const options = (search?: string): PickerOption[] =>
    customerOptions(sync.studio(), today, search);
  return (
    <Sheet title="Whose payment is it?">
      <ThemedText color="muted">
        {name} was deleted on another device.
      </ThemedText>
      <Button
        label={`Add ${name} again`}
        onPress={() =>
          attempt(() =>
            sync.addCustomerAgain(row.customerId, name).then(setCustomerId),
          )
        }
      />
      <PickerButton
        kind="secondary"
        label="Choose another customer"
        picker={() => ({
          title: 'Customer',
          options: options(),
          find: options,
          empty: 'You have no other customer.',
          onPick: setCustomerId,
        })}
      />
    </Sheet>
  );
}
