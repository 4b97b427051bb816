import { numberLabel } from '@pbm/shared/model/records/labels';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { ThemedText } from '../ui/ThemedText';
import { PaymentFormSheet } from './PaymentFormSheet';
import { usePayFromHeld } from './usePayFromHeld';
import { findUnpaid } from './useUnpaid';

/** What is held for a customer, and the two ways in which it ends. */
export function HeldSheet({ customerId }: { customerId: string }): ReactNode {
  const studio = useStudio();
  const { format } = useMoney();
  const sheet = useSheet();
  const payFromHeld = usePayFromHeld();
  const { held } = studio.totalsOf(customerId, useToday());
  const uses = findUnpaid(studio, customerId, () => true).map(
    ({ invoice, outstanding }): MenuItem => {
      const amount = Math.min(held, outstanding);
      return {
        label: `Use ${format(amount)} on ${numberLabel(invoice)}`,
        hint: invoice.orderTitle,
        icon: 'swap-horizontal-outline',
        onPress: () => payFromHeld(invoice.id, amount),
      };
    },
  );
  const refund: MenuItem = {
    label: 'Refund',
    hint: 'You gave some or all of it back',
    icon: 'return-up-back-outline',
    onPress: () =>
      sheet.open(
        <PaymentFormSheet
          kind="refund"
          customerId={customerId}
          invoiceId={null}
          suggested={held}
        />,
      ),
  };
  return (
    <MenuSheet title="Held money" items={held > 0 ? [...uses, refund] : []}>
      <View>
        <ThemedText variant="figure">{format(held)}</ThemedText>
        <ThemedText color="muted">
          Received, and on no invoice yet. Their next invoice offers to use it.
        </ThemedText>
      </View>
    </MenuSheet>
  );
}
