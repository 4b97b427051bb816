import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Album } from '@pbm/shared/model/records/types';
import { useFocusEffect, router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useResumeLinks } from '@/hooks/useResumeLinks';
import { useSession } from '@/hooks/useSession';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { namesAround } from '@/sync/queue/namesAround';
import { leftByRestore } from '@/sync/recovery/leftByRestore';
import type { RestoreNews } from '@/sync/recovery/restoreNews';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** The news of a restore. Looking at it ends it elsewhere, and it stays here until the screen closes. */
function useRestoreNews(): RestoreNews | undefined {
  const { sync } = useSession();
  const { restored } = useSyncStatus();
  const [seen, setSeen] = useState(restored);
  useFocusEffect(
    useCallback(() => {
      if (!restored) return;
      setSeen(restored);
      // If that cannot be stored, it is only told again.
      sync.noteRestoreSeen().catch(() => {});
    }, [restored, sync]),
  );
  return seen;
}

/** That there has been a restore, and the albums that it has left without pages or with paused links. */
export function AfterRestore(): ReactNode {
  const studio = useStudio();
  const news = useRestoreNews();
  const resume = useResumeLinks();
  const { pausedLinks, lostAlbums } = leftByRestore(studio, useNow());
  const pausedOn = ({ id }: Album): number =>
    pausedLinks.filter(({ albumId }) => albumId === id).length;
  const albums = studio
    .all('albums')
    .filter((album) => lostAlbums.includes(album) || pausedOn(album) > 0);
  if (albums.length === 0 && !news) return null;

  return (
    <Section title="After the restore">
      {news && (
        <Column padded>
          <Banner
            tone="warning"
            icon="time-outline"
            message={`The server was restored from a backup. This device put back ${countOf(news.putBack, 'record')}. Sign in on your other devices before you enter anything again, then check your latest invoices and payments.`}
          />
        </Column>
      )}
      {albums.map((album) => (
        <ListRow
          key={album.id}
          icon="book-outline"
          title={album.title}
          subtitle={joinDetails(
            ...namesAround(
              [{ resource: 'orders', id: album.orderId }],
              studio,
            ).map(({ name }) => name),
          )}
          badges={[
            lostAlbums.includes(album) && {
              label: 'Upload again',
              tone: 'danger',
            },
            pausedOn(album) > 0 && {
              label: `${countOf(pausedOn(album), 'link')} paused`,
              tone: 'warning',
            },
          ]}
          onPress={() => router.push(`/albums/${album.id}`)}
        />
      ))}
      {pausedLinks.length > 0 && (
        <Column padded>
          <Button
            label={`Resume ${countOf(pausedLinks.length, 'link')}`}
            onPress={() => resume(pausedLinks)}
          />
        </Column>
      )}
    </Section>
  );
}
