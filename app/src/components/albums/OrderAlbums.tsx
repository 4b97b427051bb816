import { compareText } from '@pbm/shared/helpers/dates/day';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ALBUM_BADGES } from './albumBadges';
import { describeAlbum } from './describeAlbum';
import { openUpload } from './openUpload';
import { useProcessingPolling } from './useProcessingPolling';

export function OrderAlbums({ orderId }: { orderId: string }): ReactNode {
  const router = useRouter();
  const albums = [...useStudio().list('albums', 'orderId', orderId)].sort(
    (a, b) => compareText(b.createdAt, a.createdAt),
  );
  useProcessingPolling(albums);

  return (
    <Section
      title="Albums"
      action={{
        label: 'Upload album',
        icon: 'cloud-upload-outline',
        onPress: () => openUpload(orderId),
      }}
      empty={
        albums.length === 0 && 'Upload a PDF to give your client a preview.'
      }
    >
      {albums.map((album) => (
        <ListRow
          key={album.id}
          icon="book-outline"
          title={album.title}
          subtitle={album.error ?? describeAlbum(album)}
          badges={[ALBUM_BADGES[album.status]]}
          onPress={() => router.push(`/albums/${album.id}`)}
        />
      ))}
    </Section>
  );
}
