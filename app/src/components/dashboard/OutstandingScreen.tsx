import { byDueDate } from '@pbm/shared/dashboard/pendingActions';
import { openInvoices } from '@pbm/shared/documents/openInvoices';
import { sumBy } from '@pbm/shared/money/amount';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { DocumentRow } from '../documents/DocumentRow';
import { EmptyState } from '../ui/EmptyState';
import { FigureRow } from '../ui/FigureRow';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ListSummary } from './ListSummary';

export function OutstandingScreen(): ReactNode {
  const studio = useStudio();
  const open = openInvoices(studio.all('documents'), (id) =>
    studio.list('payments', 'documentId', id),
  ).sort((a, b) => byDueDate(a.invoice, b.invoice));
  const parts = [
    {
      label: 'Of which in drafts',
      value: sumBy(open, ({ invoice, outstanding }) =>
        invoice.status === 'draft' ? outstanding : 0,
      ),
    },
    {
      label: 'Of which from hidden customers',
      value: sumBy(open, ({ invoice, outstanding }) =>
        studio.get('customers', invoice.customerId)?.deletedAt
          ? outstanding
          : 0,
      ),
    },
  ];
  return (
    <>
      <ScreenHeader title="Outstanding" />
      <RecordList
        data={open}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={({ item }) => (
          <DocumentRow document={item.invoice} studio={studio} showCustomer />
        )}
        ListHeaderComponent={
          <ListSummary>
            <FigureRow
              strong
              label="Outstanding today"
              value={sumBy(open, ({ outstanding }) => outstanding)}
            />
            {parts.map(
              (part) =>
                part.value > 0 && (
                  <FigureRow key={part.label} small {...part} />
                ),
            )}
          </ListSummary>
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nobody owes you anything"
            message="Invoices stay here until they are paid."
          />
        }
      />
    </>
  );
}
