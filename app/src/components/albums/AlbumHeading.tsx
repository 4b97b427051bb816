import type { Album } from '@pbm/shared/records/types';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/tokens';
import { BadgeRow } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { ALBUM_BADGES } from './albumBadges';
import { describeAlbum } from './describeAlbum';
import { openUpload } from './openUpload';

export function AlbumHeading({ album }: { album: Album }): ReactNode {
  const { serverUrl, token } = useSession();
  const { online } = useSyncStatus();
  const { colors } = useTheme();
  const [failed, setFailed] = useState(false);
  const details = describeAlbum(album);
  const uri = `${serverUrl}/albums/${album.id}/cover`;
  return (
    <Column padded>
      <Row gap="md">
        {album.status === 'ready' && online && (
          <Image
            alt="First page"
            source={{ uri, headers: { Authorization: `Bearer ${token}` } }}
            // A client's photos do not stay on the phone after signing out.
            cachePolicy="memory"
            onError={() => setFailed(true)}
            onLoad={() => setFailed(false)}
            style={[styles.cover, { backgroundColor: colors.surface }]}
          />
        )}
        <Column gap="xs" style={layout.fill}>
          <ThemedText role="heading" variant="title">
            {album.title}
          </ThemedText>
          {details ? (
            <ThemedText variant="small" color="muted">
              {details}
            </ThemedText>
          ) : null}
          <BadgeRow badges={[ALBUM_BADGES[album.status]]} />
        </Column>
      </Row>
      {failed && online && (
        <Banner
          tone="warning"
          message="The first page did not load. If the server has lost its files, upload the PDF again."
          action={{
            label: 'Upload',
            onPress: () => openUpload(album.orderId, album.id),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { width: 96, height: 96, borderRadius: RADIUS.control },
});
