import { earliestDueFirst } from '@pbm/shared/views/dashboard/pendingActions';
import { hasOutstanding } from '@pbm/shared/rules/documents/invoiceBalance';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import { useMemo, type ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { everyCustomer } from '../customers/everyCustomer';
import { DocumentRow } from '../documents/DocumentRow';
import { EmptyState } from '../ui/EmptyState';
import { FigureRow } from '../ui/FigureRow';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ListSummary } from './ListSummary';

export function OutstandingScreen(): ReactNode {
  const studio = useStudio();
  const documents = studio.all('documents');
  const open = useMemo(
    () => earliestDueFirst(documents.filter(hasOutstanding)),
    [documents],
  );
  const customers = everyCustomer(studio, useToday());
  const parts = [
    {
      label: 'Of which in drafts',
      value: sumBy(customers, ({ totals }) => totals.unsent),
    },
    {
      label: 'Of which from hidden customers',
      value: sumBy(customers, ({ customer, totals }) =>
        customer.deletedAt ? totals.outstanding : 0,
      ),
    },
  ];
  return (
    <>
      <ScreenHeader title="Outstanding" />
      <RecordList
        data={open}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DocumentRow document={item} studio={studio} showCustomer />
        )}
        ListHeaderComponent={
          <ListSummary>
            <FigureRow
              strong
              label="Outstanding today"
              value={sumBy(customers, ({ totals }) => totals.outstanding)}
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
