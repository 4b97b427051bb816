import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { Item } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf, type ModelName } from '@pbm/shared/model/models';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import {
  dismissal,
  namesOfClash,
  recordOfClash,
  takingLostValue,
} from '@/sync/clashEdits';
import type { Studio } from '@/sync/Studio';
import { itemName, valueText, within } from './describeValue';
import { labelAt } from './fieldWords';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useWording } from './useWording';

export interface ClashProps {
  clash: Clash;
  studio: Studio;
}

/** The value that lost to another device's, beside the one that is there now. */
export function LostValueCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const about = namesOfClash(studio, clash);
  const wording = useWording(studio, about);
  const { itemId, part, values } = clash;
  const name = clash.field ?? '';
  const whole = fieldsOf(clash.resource as ModelName)[name];
  const field = part ? whole?.parts?.[part] : whole;

  const path = [clash.resource, name, ...(part ? [part] : [])];
  const stored = recordOfClash(studio, clash)?.[name];
  const items = itemId && Array.isArray(stored) ? (stored as Item[]) : [];
  const item = items.find(({ id }) => id === itemId);
  const now = itemId ? (part ? item?.[part] : item) : stored;
  const text = (value: unknown): string =>
    (field && valueText({ path, field }, value, within(item, wording))) ||
    (value === undefined || (itemId && !part) ? 'Removed' : 'Empty');
  const what = joinDetails(
    labelAt([clash.resource, name]),
    itemId && itemName(item ?? values?.lost),
    part && labelAt(path),
  );
  const taking = takingLostValue(studio, clash);

  return (
    <ReviewCard
      about={about}
      message={`Two devices changed this: ${what}`}
      actions={[
        { label: 'Dismiss', run: () => sync.save(dismissal(clash)) },
        taking && {
          label: 'Use the other',
          kind: 'primary',
          run: () => sync.save(...taking),
        },
      ]}
    >
      <CardDetail title="Now" contents={text(now)} />
      <CardDetail title="The other version" contents={text(values?.lost)} />
    </ReviewCard>
  );
}
