import type { ReactNode } from 'react';
import { MainActions } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import type { CustomerActions } from './useCustomerActions';

interface Props {
  actions: CustomerActions;
  owes: boolean;
  /** On the Notes tab, adding one takes the place of New order. */
  onNotes: boolean;
}

/** What is done most. The small buttons share one line on the narrowest phone. */
export function CustomerButtons({ actions, owes, onNotes }: Props): ReactNode {
  return (
    <MainActions>
      {onNotes ? (
        <Button
          small
          grow
          kind="secondary"
          label="Add note"
          onPress={actions.addNote}
        />
      ) : (
        <>
          <IconButton
            icon="chatbox-ellipses-outline"
            label="Add note"
            onPress={actions.addNote}
          />
          <Button
            small
            grow
            kind={owes ? 'secondary' : 'primary'}
            label="New order"
            onPress={actions.newOrder}
          />
        </>
      )}
      <Button
        small
        grow
        kind={owes ? 'primary' : 'secondary'}
        label="Record payment"
        onPress={actions.recordPayment}
      />
    </MainActions>
  );
}
