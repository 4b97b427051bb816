import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { MoneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import { transferOf } from '@pbm/shared/rules/payments/transfers';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { dismissal, namesOfClash } from '@/sync/clashEdits';
import type { Studio } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import type { ClashProps } from './LostValueCard';
import { CardDetail, ReviewCard } from './ReviewCard';

function describe(studio: Studio, id: string, format: MoneyFormatter): string {
  const invoice = studio.get('documents', id);
  if (invoice) return joinDetails(invoice.number, format(invoice.total));
  const row = studio.get('payments', id);
  if (!row) return '';
  const rows = transferOf(row, studio.recordsOf(row.customerId).payments);
  const total = format(sumBy(rows, ({ amount }) => amount));
  return joinDetails(total, formatDay(row.date), row.reference);
}

/** Money or an invoice that two devices may each have entered. */
export function DuplicateCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const { format } = useMoney();
  const attempt = useAttempt();
  const about = namesOfClash(studio, clash).filter(
    ({ resource }) => resource !== 'documents',
  );
  const customerId = about.find(({ resource }) => resource === 'customers')?.id;
  const contents = [clash.otherId ?? '', clash.recordId]
    .map((id) => describe(studio, id, format))
    .join('\n');

  return (
    <ReviewCard
      tone="warning"
      about={about}
      message={
        clash.resource === 'payments'
          ? 'Possible duplicate: two devices recorded the same amount for the same day.'
          : 'Possible duplicate: two devices each billed this order.'
      }
    >
      <CardDetail title="Both count until you remove one" contents={contents} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label="Keep both"
          onPress={() => attempt(() => sync.save(dismissal(clash)))}
        />
        {customerId && (
          <Button
            grow
            label="Open history"
            onPress={() => router.push(`/customers/${customerId}`)}
          />
        )}
      </Row>
    </ReviewCard>
  );
}
