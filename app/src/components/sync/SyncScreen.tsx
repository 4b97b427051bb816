import { formatInstant } from '@pbm/shared/dates/formatDate';
import { countOf } from '@pbm/shared/text/countOf';
import type { ReactNode } from 'react';
import { OFFLINE_MESSAGE } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { LOCALE } from '@/platform/locale';
import { SignInAgainSheet } from '../signIn/SignInAgainSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { RecordList } from '../ui/RecordList';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { NotSavedCard } from './NotSavedCard';

export function SyncScreen(): ReactNode {
  const { sync, serverUrl } = useSession();
  const studio = useStudio();
  const sheet = useSheet();
  const {
    online,
    failing,
    syncing,
    signInEnded,
    pendingCount,
    lastSyncedAt,
    notSaved,
  } = useSyncStatus();

  const header = (
    <Column>
      <ListRow
        icon={pendingCount ? 'cloud-upload-outline' : 'cloud-done-outline'}
        tone={pendingCount ? 'warning' : 'success'}
        title={
          pendingCount
            ? `Pending sync: ${countOf(pendingCount, 'change')}`
            : 'No change is waiting'
        }
        subtitle={
          lastSyncedAt
            ? `Last synced ${formatInstant(lastSyncedAt, LOCALE)}`
            : 'Not synced yet'
        }
      />
      <Column padded gap="sm">
        {!signInEnded && (failing || !online) && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={`${online ? `Could not reach ${serverUrl}` : OFFLINE_MESSAGE}. Changes wait on this device, and are sent by themselves.`}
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
        data={notSaved}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <NotSavedCard notSaved={item} studio={studio} />
        )}
        ListHeaderComponent={header}
      />
    </>
  );
}
