import { useState, type ReactNode } from 'react';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { targetOf } from '@/sync/queue/editTime';
import { clashIdOfSave, isWholeSave, lostEditIn } from '@/sync/queue/lostEdits';
import { recordedAlready } from '@/sync/queue/refusedMoney';
import type { Studio } from '@/sync/Studio';
import type { NotSaved } from '@/sync/StudioSync';
import { Button } from '../ui/Button';
import { describeSave } from './describeSave';
import { LostEditCard } from './LostEditCard';
import { RecordedTwiceCard } from './RecordedTwiceCard';
import { CardDetail, ReviewCard } from './ReviewCard';
import { useOpenInForm } from './useOpenInForm';
import { useWording } from './useWording';

// A refused customer can take a season's work along, and one Retry covers it all.
const FIRST_SHOWN = 10;

/** False where sending the same writes again is sure to be refused again. */
function mayRetry(
  { reason, about, writes, atFault }: NotSaved,
  studio: Studio,
): boolean {
  const isOtherCurrency = writes.some(
    ({ seen }) => seen?.currency && seen.currency !== studio.user.currency,
  );
  const isGone = ({ resource, id }: NotSaved['about'][number]): boolean =>
    !studio.get(resource, id) &&
    !writes.some((write) => write.op === 'create' && write.id === id);
  const editsGone = atFault?.op === 'update' && !targetOf(studio, atFault);
  if (reason.code === 'not_found') return !editsGone && !about.some(isGone);
  if (reason.code === 'currency_changed') return !isOtherCurrency;
  return reason.code !== 'changed_elsewhere';
}

export function NotSavedCard({
  notSaved,
  studio,
}: {
  notSaved: NotSaved;
  studio: Studio;
}): ReactNode {
  const { key, reason, about, isStuck, writes, recorded } = notSaved;
  const { sync } = useSession();
  const confirm = useConfirm();
  const openInForm = useOpenInForm(notSaved, studio);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const currency = writes.find(({ seen }) => seen?.currency)?.seen?.currency;
  const details = describeSave(notSaved, useWording(studio, about, currency));

  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this for good?',
      message: 'It is not stored anywhere else.',
      confirm: 'Discard',
      destructive: true,
    };
    if (await confirm(question)) await sync.discardNotSaved(key);
  }

  const standing = recordedAlready(studio, notSaved);
  if (recorded && standing)
    return (
      <RecordedTwiceCard
        notSaved={notSaved}
        refused={recorded}
        standing={standing}
        openInForm={openInForm}
      />
    );

  // No form can correct a deleted transfer, so its own device offers what the others do.
  const clash =
    notSaved.transfer && studio.get('clashes', clashIdOfSave(notSaved));
  if (
    clash &&
    lostEditIn(clash).transfer &&
    isWholeSave(notSaved, lostEditIn(clash))
  )
    return <LostEditCard clash={clash} studio={studio} saveKey={key} />;

  return (
    <ReviewCard
      tone="danger"
      about={about.slice(0, shown)}
      message={
        isStuck
          ? 'The server keeps failing on this change. It is sent again at every sync, and later changes to the same records wait for it.'
          : reason.message
      }
      actions={[
        { label: 'Discard', kind: 'danger', run: discard },
        mayRetry(notSaved, studio) && {
          label: 'Retry',
          kind: openInForm ? 'secondary' : 'primary',
          run: () => sync.retryNotSaved(key),
        },
        openInForm && { label: 'Correct', kind: 'primary', run: openInForm },
      ]}
    >
      {details.slice(0, shown).map((detail, index) => (
        <CardDetail key={index} {...detail} />
      ))}
      {details.length > shown && (
        <Button
          small
          kind="plain"
          label={`Show more of the other ${details.length - shown}`}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </ReviewCard>
  );
}
