import type { Album } from '@pbm/shared/records/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/tokens';
import { BadgeRow } from '../ui/Badge';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { ALBUM_BADGES } from './albumBadges';
import { describeAlbum } from './describeAlbum';

export function AlbumHeading({ album }: { album: Album }): ReactNode {
  const { serverUrl, token } = useSession();
  const { online } = useSyncStatus();
  const { colors } = useTheme();
  const details = describeAlbum(album);
  const uri = `${serverUrl}/albums/${album.id}/cover`;
  return (
    <Row gap="md" style={layout.padded}>
      {album.status === 'ready' && online && (
        <Image
          alt="First page"
          source={{ uri, headers: { Authorization: `Bearer ${token}` } }}
          // A client's photos do not stay on the phone after signing out.
          cachePolicy="memory"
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
  );
}

const styles = StyleSheet.create({
  cover: { width: 96, height: 96, borderRadius: RADIUS.control },
});
