import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { Item } from '@pbm/shared/writes/merge/Spot';
import { fieldsOf, type ModelName } from '@pbm/shared/model/models';
import { fieldLabel } from '@pbm/shared/model/records/fieldLabel';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import {
  dismissal,
  namesOfClash,
  recordOfClash,
  takingLostValue,
} from '@/sync/clashEdits';
import type { Studio } from '@/sync/Studio';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { itemName } from './describeSave';
import { valueText, within } from './describeValue';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useWording } from './useWording';

export interface ClashProps {
  clash: Clash;
  studio: Studio;
}

/** The value that lost to another device's, beside the one that is there now. */
export function LostValueCard({ clash, studio }: ClashProps): ReactNode {
  const { sync } = useSession();
  const attempt = useAttempt();
  const about = namesOfClash(studio, clash);
  const wording = useWording(studio, about);
  const { itemId, part, values } = clash;
  const name = clash.field ?? '';
  const whole = fieldsOf(clash.resource as ModelName)[name];
  const field = part ? whole?.parts?.[part] : whole;

  const stored = recordOfClash(studio, clash)?.[name];
  const items = itemId && Array.isArray(stored) ? (stored as Item[]) : [];
  const item = items.find(({ id }) => id === itemId);
  const now = itemId ? (part ? item?.[part] : item) : stored;
  const text = (value: unknown): string =>
    (field && valueText(field, value, within(item, wording))) ||
    (value === undefined || (itemId && !part) ? 'Removed' : 'Empty');
  const what = joinDetails(
    fieldLabel(name),
    itemId && itemName(item ?? values?.lost),
    part && fieldLabel(part),
  );
  const taking = takingLostValue(studio, clash);

  return (
    <ReviewCard
      tone="warning"
      about={about}
      message={`Two devices changed this: ${what}`}
    >
      <CardDetail title="Now" contents={text(now)} />
      <CardDetail title="The other version" contents={text(values?.lost)} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label="Dismiss"
          onPress={() => attempt(() => sync.save(dismissal(clash)))}
        />
        {taking && (
          <Button
            grow
            label="Use the other"
            onPress={() => attempt(() => sync.save(...taking))}
          />
        )}
      </Row>
    </ReviewCard>
  );
}
