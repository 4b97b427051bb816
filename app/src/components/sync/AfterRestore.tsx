import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { countOf } from '@pbm/shared/helpers/countOf';
import type { Album } from '@pbm/shared/model/records/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useResumeLinks } from '@/hooks/useResumeLinks';
import { useStudio } from '@/hooks/useStudio';
import { namesAround } from '@/sync/queue/namesAround';
import { leftByRestore } from '@/sync/recovery/leftByRestore';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** The albums that a restore has left without pages or with paused links. */
export function AfterRestore(): ReactNode {
  const studio = useStudio();
  const resume = useResumeLinks();
  const { pausedLinks, lostAlbums } = leftByRestore(studio, useNow());
  const pausedOn = ({ id }: Album): number =>
    pausedLinks.filter(({ albumId }) => albumId === id).length;
  const albums = studio
    .all('albums')
    .filter((album) => lostAlbums.includes(album) || pausedOn(album) > 0);
  if (albums.length === 0) return null;

  return (
    <Section title="After the restore">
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
