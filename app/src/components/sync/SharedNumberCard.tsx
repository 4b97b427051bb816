import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { dismissal } from '@/sync/clashEdits';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import type { ClashProps } from './LostValueCard';
import { ReviewCard } from './ReviewCard';

/** Two documents that were given one number, before and after a restore. */
export function SharedNumberCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const { format } = useMoney();
  const attempt = useAttempt();
  const documents = [clash.otherId ?? '', clash.recordId].flatMap(
    (id) => studio.get('documents', id) ?? [],
  );
  return (
    <ReviewCard
      tone="warning"
      about={[]}
      message={`${documents[0]?.number ?? 'A number'} was given out again after the restore, so two documents have it. To give one a number of its own, void it and issue it again.`}
    >
      {documents.map(({ id, customerId, orderTitle, total }) => (
        <ListRow
          key={id}
          title={studio.get('customers', customerId)?.name ?? ''}
          subtitle={joinDetails(orderTitle, format(total))}
          onPress={() => router.push(`/documents/${id}`)}
        />
      ))}
      <Button
        kind="secondary"
        label="Keep both"
        onPress={() => attempt(() => sync.save(dismissal(clash)))}
      />
    </ReviewCard>
  );
}
