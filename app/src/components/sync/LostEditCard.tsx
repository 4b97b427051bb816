import { MODELS } from '@pbm/shared/model/models';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { dismissal } from '@/sync/clashEdits';
import { canComeBack, lostEditIn } from '@/sync/queue/lostEdits';
import { describeSave } from './describeSave';
import type { ClashProps } from './LostValueCard';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useWording } from './useWording';

/** An edit that arrived after its record had been deleted. `saveKey` is its refused save, on the device that made it. */
export function LostEditCard({
  clash,
  studio,
  saveKey,
}: ClashProps & { saveKey?: string }): ReactNode {
  const { sync } = useSession();
  const lost = lostEditIn(clash);
  const { write, record, about, currency } = lost;
  const details = describeSave(
    { writes: [write], record },
    useWording(studio, about, currency),
  );
  const isOffered = canComeBack(studio, lost);

  const dismiss = (): Promise<void> =>
    saveKey ? sync.discardNotSaved(saveKey) : sync.save(dismissal(clash));

  async function bringBack(): Promise<void> {
    await sync.takeLostEdit(clash);
    if (saveKey) await sync.discardNotSaved(saveKey);
  }

  return (
    <ReviewCard
      about={about}
      message={`One device changed this ${MODELS[write.resource].noun} after another had deleted it.`}
      actions={[
        { label: isOffered ? 'Leave deleted' : 'Dismiss', run: dismiss },
        isOffered && {
          label: 'Bring it back',
          kind: 'primary',
          run: bringBack,
        },
      ]}
    >
      {details.map((detail) => (
        <CardDetail key={detail.title} {...detail} />
      ))}
    </ReviewCard>
  );
}
