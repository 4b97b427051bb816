import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDelete } from '@/hooks/useDelete';
import { useGoBack } from '@/hooks/useGoBack';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { IconButton } from '../ui/IconButton';
import { MissingRecord } from '../ui/MissingRecord';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { AlbumHeading } from './AlbumHeading';
import { AlbumLinks } from './AlbumLinks';
import { AlbumPages } from './AlbumPages';
import { AlbumState } from './AlbumState';
import { describeLinksEnd } from './describeLinksEnd';
import { RenameAlbumSheet } from './RenameAlbumSheet';

export function AlbumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const album = useStudio().get('albums', id);
  const status = useSyncStatus();
  const sheet = useSheet();
  const askToDelete = useDelete();
  const leave = useGoBack();
  const remove = (): void =>
    askToDelete({
      resource: 'albums',
      id,
      title: 'Delete this album?',
      message: `Its PDF is removed from the server. ${describeLinksEnd(status)}`,
      leave,
    });

  if (!album) return <MissingRecord noun="album" />;
  return (
    <ScrollScreen>
      <ScreenHeader title="Album">
        <IconButton
          icon="create-outline"
          label="Rename album"
          onPress={() => sheet.open(<RenameAlbumSheet album={album} />)}
        />
        <IconButton
          icon="trash-outline"
          label="Delete album"
          onPress={remove}
        />
      </ScreenHeader>
      <AlbumHeading album={album} />
      {album.status === 'ready' && status.online && (
        <AlbumPages album={album} />
      )}
      {album.status === 'ready' ? (
        <AlbumLinks album={album} />
      ) : (
        <AlbumState album={album} />
      )}
    </ScrollScreen>
  );
}
