import {
  dueLabel,
  dueState,
  invoiceDues,
} from '@pbm/shared/rules/documents/invoiceDues';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import { Amount } from '../ui/Amount';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** What falls due when, and how much of it is left. */
export function InstalmentRows({
  document,
  rows,
}: {
  document: BillingDocument;
  rows: readonly Payment[];
}): ReactNode {
  const today = useToday();
  if (document.instalments.length === 0 || document.status === 'void')
    return null;
  return (
    <Section title="Instalments">
      {invoiceDues(document, rows).map((due) => {
        const state = dueState(document, due, today);
        const tone = state === 'Overdue' ? 'danger' : 'success';
        return (
          <ListRow
            key={due.instalmentId ?? 'rest'}
            title={dueLabel(document, due)}
            badges={[state !== null && { label: state, tone }]}
            trailing={
              <>
                <Amount value={due.amount} />
                {due.left > 0 && due.left < due.amount && (
                  <Amount value={due.left} prefix="Left" />
                )}
              </>
            }
          />
        );
      })}
    </Section>
  );
}
