import { MODELS } from '@pbm/shared/model/models';
import { RESOURCES, type Resource } from '@pbm/shared/model/records/resources';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Counted } from '@pbm/shared/model/requests/RecordEdit';
import type { ReactNode } from 'react';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { recordOfClash, dismissal, namesOfClash } from '@/sync/clashEdits';
import type { Studio } from '@/sync/Studio';
import { describeRecord } from './describeValue';
import type { ClashProps } from './LostValueCard';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useWording } from './useWording';

function whatGoes(studio: Studio, counted: Counted): string {
  const counts = RESOURCES.flatMap((resource) => {
    const ids = Object.keys(counted).filter((id) => studio.get(resource, id));
    return ids.length > 0 ? countOf(ids.length, MODELS[resource].noun) : [];
  });
  return counts.length > 0
    ? `This removes ${counts.join(', ')}.`
    : 'They are hidden, and their history is kept.';
}

/** A deletion that did not happen, since it would have taken work that its user had not seen. */
export function LostDeletionCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const confirm = useConfirm();
  const about = namesOfClash(studio, clash);
  const wording = useWording(studio, about);
  const resource = clash.resource as Resource;
  const { noun } = MODELS[resource];
  const id = clash.recordId;

  async function deleteAfterAll(): Promise<void> {
    const counted = await sync.countDeletion(resource, id);
    const agreed = await confirm({
      title: `Delete this ${noun}?`,
      message: whatGoes(studio, counted),
      confirm: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await sync.save({ op: 'delete', resource, id, counted }, dismissal(clash));
  }

  return (
    <ReviewCard
      about={about}
      message={`One device deleted this ${noun} while another changed it or added to it, so it was kept.`}
      actions={[
        { label: 'Delete anyway', kind: 'danger', run: deleteAfterAll },
        { label: 'Keep it', run: () => sync.save(dismissal(clash)) },
      ]}
    >
      <CardDetail
        title="Kept"
        contents={describeRecord(
          resource,
          { ...recordOfClash(studio, clash) },
          wording,
        )}
      />
    </ReviewCard>
  );
}
