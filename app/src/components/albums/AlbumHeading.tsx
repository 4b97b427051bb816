import type { Album } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { BadgeRow } from '../ui/Badge';
import { Column } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { ALBUM_BADGES } from './albumBadges';
import { describeAlbum } from './describeAlbum';

export function AlbumHeading({ album }: { album: Album }): ReactNode {
  const details = describeAlbum(album);
  return (
    <Column padded gap="xs">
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
  );
}
