import { MODELS } from '@pbm/shared/model/models';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { dismissal } from '@/sync/clashEdits';
import { lostEditIn } from '@/sync/queue/lostEdits';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { describeSave } from './describeSave';
import type { ClashProps } from './LostValueCard';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useWording } from './useWording';

// An album's file goes with it, and only a new upload brings that back.
const NEED_A_FILE: readonly string[] = ['albums', 'share-links'];

/** Another device's edit, which arrived after its record had been deleted. */
export function LostEditCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const attempt = useAttempt();
  const { write, record, about, currency } = lostEditIn(clash);
  const details = describeSave(
    { writes: [write], record },
    useWording(studio, about, currency),
  );
  const canComeBack =
    record !== undefined &&
    currency === studio.user.currency &&
    !NEED_A_FILE.includes(write.resource);

  return (
    <ReviewCard
      tone="warning"
      about={about}
      message={`One device changed this ${MODELS[write.resource].noun} after another had deleted it.`}
    >
      {details.map((detail) => (
        <CardDetail key={detail.title} {...detail} />
      ))}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label="Leave deleted"
          onPress={() => attempt(() => sync.save(dismissal(clash)))}
        />
        {canComeBack && (
          <Button
            grow
            label="Bring it back"
            onPress={() => attempt(() => sync.takeLostEdit(clash))}
          />
        )}
      </Row>
    </ReviewCard>
  );
}
