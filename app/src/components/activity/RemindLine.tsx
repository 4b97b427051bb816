import type { BillingDocument } from '@pbm/shared/model/records/types';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { remindedWords } from './remindedWords';
import { RemindSheet } from './RemindSheet';

interface Props {
  invoice: BillingDocument;
  studio: Studio;
}

/** When an overdue invoice was last chased, and the button that chases it. */
export function RemindLine({ invoice, studio }: Props): ReactNode {
  const { id, customerId } = invoice;
  const sheet = useSheet();
  const today = useToday();
  return (
    <Row>
      <ThemedText variant="small" color="muted" style={layout.fill}>
        {remindedWords(studio, today, customerId, id)}
      </ThemedText>
      <Button
        small
        kind="plain"
        icon="notifications-outline"
        label="Remind"
        spoken={`Remind about ${numberLabel(invoice)}`}
        onPress={() =>
          sheet.open(<RemindSheet customerId={customerId} invoiceId={id} />)
        }
      />
    </Row>
  );
}
