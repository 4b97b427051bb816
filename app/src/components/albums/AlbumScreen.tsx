import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useGoBack } from '@/hooks/useGoBack';
import { useSession } from '@/hooks/useSession';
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
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const goBack = useGoBack();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this album?',
      message:
        'Its PDF is removed from the server, and its links stop working.',
      confirm: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    goBack();
    await sync.save({ op: 'delete', resource: 'albums', id });
  }

  if (!album) return <MissingRecord noun="album" />;
  return (
    <ScrollScreen>
      <ScreenHeader title="Album">
        <IconButton
          icon="trash-outline"
          label="Delete album"
          onPress={() => attempt(remove)}
        />
      </ScreenHeader>
      <AlbumHeading album={album} />
      {album.status === 'ready' ? (
        <AlbumLinks album={album} />
      ) : (
        <AlbumState album={album} />
      )}
    </ScrollScreen>
  );
}
