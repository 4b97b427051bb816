import { transferOf } from '@pbm/shared/rules/payments/transfers';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { recordOfClash, dismissal } from '@/sync/clashEdits';
import type { Studio } from '@/sync/Studio';
import { MergePreview } from '../customers/MergePreview';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import type { ClashProps } from './LostValueCard';
import { describeTransfer } from './RecordedTwiceCard';
import { ReviewCard } from './ReviewCard';

const MESSAGES: Partial<Record<string, string>> = {
  payments: 'Possible duplicate: the same money may have been recorded twice.',
  documents: 'Possible duplicate: two devices each billed this order.',
  customers: 'Possible duplicate: two devices each added this customer.',
};

/** One of the two, which opens where it can be put right. */
function TwinRow({ id, studio }: { id: string; studio: Studio }): ReactNode {
  const { format } = useMoney();
  const [document, row] = [
    studio.get('documents', id),
    studio.get('payments', id),
  ];
  const customer = studio.get('customers', (document ?? row)?.customerId ?? id);
  if (!customer) return null;
  const details = document
    ? joinDetails(document.orderTitle, format(document.total))
    : row
      ? describeTransfer(
          transferOf(row, studio.recordsOf(customer.id).payments),
          format,
        )
      : joinDetails(customer.phone, customer.email);
  return (
    <ListRow
      title={joinDetails(customer.name, (document ?? row)?.number)}
      subtitle={details}
      onPress={() =>
        router.push(document ? `/documents/${id}` : `/customers/${customer.id}`)
      }
    />
  );
}

/** Two records that may be one, or that were given one number before and after a restore. */
export function DuplicateCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const sheet = useSheet();
  const ids = [clash.otherId ?? '', clash.recordId];
  const [customer, other] = ids.map((id) => studio.get('customers', id));
  const message =
    clash.field === 'number'
      ? `${String(recordOfClash(studio, clash)?.number)} was given out again after the restore. To give one a number of its own, ${clash.resource === 'payments' ? 'delete' : 'void'} it and issue it again.`
      : `${MESSAGES[clash.resource]}${customer ? '' : ' Both count until you open one and remove it.'}`;

  return (
    <ReviewCard
      about={[]}
      message={message}
      actions={[
        { label: 'Keep both', run: () => sync.save(dismissal(clash)) },
        customer &&
          other && {
            label: 'Merge',
            kind: 'primary',
            run: () =>
              sheet.open(
                <Sheet title="Merge customers">
                  <MergePreview
                    customer={customer}
                    other={other}
                    studio={studio}
                  />
                </Sheet>,
              ),
          },
      ]}
    >
      {ids.map((id) => (
        <TwinRow key={id} id={id} studio={studio} />
      ))}
    </ReviewCard>
  );
}
