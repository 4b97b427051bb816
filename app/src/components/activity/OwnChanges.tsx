import { readableLines } from '@pbm/shared/views/history/readableLines';
import type { BillingDocument, Order } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import type { Studio } from '@/sync/Studio';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { Section } from '../ui/Section';
import { ChangeRow } from './ChangeRow';

interface Props {
  of: BillingDocument | Order;
  studio: Studio;
}

/** A document's change lines with its money's, or an order's with its documents'. The newest is first. */
export function OwnChanges({
  of: { id, customerId },
  studio,
}: Props): ReactNode {
  const lines = readableLines(
    studio.list('activity', 'customerId', customerId),
    ({ orderId, documentId, formerDocumentId }) =>
      [orderId, documentId, formerDocumentId].includes(id),
  ).reverse();
  if (lines.length === 0) return null;
  return (
    <Section title="Changes">
      <FirstRowsFirst rows={lines} screenful={4}>
        {(line) => <ChangeRow key={line.id} line={line} withYear />}
      </FirstRowsFirst>
    </Section>
  );
}
