import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDelete } from '@/hooks/useDelete';
import { useGoBack } from '@/hooks/useGoBack';
import { useStudio } from '@/hooks/useStudio';
import { IconButton } from '../ui/IconButton';
import { MissingRecord } from '../ui/MissingRecord';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { AlbumHeading } from './AlbumHeading';
import { AlbumLinks } from './AlbumLinks';
import { AlbumState } from './AlbumState';

export function AlbumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const album = useStudio().get('albums', id);
  const askToDelete = useDelete();
  const leave = useGoBack();
  const remove = (): void =>
    askToDelete({
      resource: 'albums',
      id,
      title: 'Delete this album?',
      message:
        'Its PDF is removed from the server, and its links stop working.',
      leave,
    });

  if (!album) return <MissingRecord noun="album" />;
  return (
    <ScrollScreen>
      <ScreenHeader title="Album">
        <IconButton
          icon="trash-outline"
          label="Delete album"
          onPress={remove}
        />
      </ScreenHeader>
      <AlbumHeading key={album.status} album={album} />
      {album.status === 'ready' ? (
        <AlbumLinks album={album} />
      ) : (
        <AlbumState album={album} />
      )}
    </ScrollScreen>
  );
}
