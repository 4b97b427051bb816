import { formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { LOCALE } from '@/platform/locale';
import { openClashes } from '@/sync/openClashes';
import { leftByRestore } from '@/sync/recovery/leftByRestore';
import type { Studio } from '@/sync/Studio';
import type { NotSaved } from '@/sync/StudioSync';
import { SignInAgainSheet } from '../signIn/SignInAgainSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { AfterRestore } from './AfterRestore';
import { DuplicateCard } from './DuplicateCard';
import { LostDeletionCard } from './LostDeletionCard';
import { LostEditCard } from './LostEditCard';
import { LostValueCard } from './LostValueCard';
import { NotSavedCard } from './NotSavedCard';
import { headline } from './syncSummary';

const CLASH_CARDS = {
  value: LostValueCard,
  edit: LostEditCard,
  deletion: LostDeletionCard,
  duplicate: DuplicateCard,
};

/** A card, or the heading over the clashes. */
type Entry = NotSaved | Clash | 'clashes';

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? entry : 'key' in entry ? entry.key : entry.id;

function Card({ entry, studio }: { entry: Entry; studio: Studio }): ReactNode {
  if (entry === 'clashes') return <Section title="Two devices" />;
  if ('key' in entry) return <NotSavedCard notSaved={entry} studio={studio} />;
  const ClashCard = CLASH_CARDS[entry.kind];
  return <ClashCard clash={entry} studio={studio} />;
}

export function SyncScreen(): ReactNode {
  const { sync } = useSession();
  const studio = useStudio();
  const sheet = useSheet();
  const now = useNow();
  const status = useSyncStatus();
  const { problem, syncing, signInEnded, lastSyncedAt, notSaved } = status;

  const clashes = openClashes(studio, notSaved);
  const entries: readonly Entry[] =
    clashes.length > 0 ? [...notSaved, 'clashes', ...clashes] : notSaved;

  const header = (
    <Column>
      <ListRow
        {...headline(status, leftByRestore(studio, now))}
        subtitle={
          lastSyncedAt
            ? `Last synced ${formatInstant(lastSyncedAt, LOCALE)}`
            : 'Not synced yet'
        }
      />
      <Column padded gap="sm">
        {problem && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={`${problem} Changes wait on this device until they can be sent.`}
          />
        )}
        {signInEnded ? (
          <Button
            label="Sign in again"
            onPress={() => sheet.open(<SignInAgainSheet />)}
          />
        ) : (
          <Button
            label="Sync now"
            kind="secondary"
            busy={syncing}
            onPress={() => void sync.syncNow()}
          />
        )}
      </Column>
      <AfterRestore />
      <Section
        title="Not saved"
        empty={notSaved.length === 0 && 'The server has refused nothing.'}
      />
    </Column>
  );

  return (
    <>
      <ScreenHeader title="Sync" />
      <RecordList
        data={entries}
        keyExtractor={keyOf}
        renderItem={({ item }) => <Card entry={item} studio={studio} />}
        ListHeaderComponent={header}
      />
    </>
  );
}
