import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Album } from '@pbm/shared/model/records/types';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { callApi, Unreachable } from '@/sync/callApi';
import { OFFLINE } from '@/sync/failureWords';

import { RADIUS } from '@/theme/tokens';
import { Arrows } from '../ui/Arrows';
import { Banner } from '../ui/Banner';
import { Column, layout, Row } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';
import { openUpload } from './openUpload';

/** Empty where the server now sends the image, which `callApi` takes for a stranger's reply. */
function describeCause(error: unknown, online: boolean): string {
  if (error instanceof Refusal) return error.message;
  if (!(error instanceof Unreachable) || error.status === 200) return '';
  return error.status || online ? error.message : OFFLINE;
}

function PageImage({ album, page }: { album: Album; page: number }): ReactNode {
  const { serverUrl, token, transport, sync } = useSession();
  const { colors } = useTheme();
  const [trouble, setTrouble] = useState<'failed' | 'lost' | null>(null);
  const [cause, setCause] = useState('');
  const path = `/albums/${album.id}/pages/${page}`;
  // Held, since the web build loads the image again for each new object.
  const [source] = useState({
    uri: serverUrl + path,
    headers: { Authorization: `Bearer ${token}` },
  });

  function findCause(): void {
    setTrouble('failed');
    setCause('');
    // An image's error does not carry the backend's answer.
    callApi(transport, 'GET', path).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'not_found')
        setTrouble('lost');
      else setCause(describeCause(error, sync.status().online));
    });
  }

  return (
    <Column
      style={[styles.frame, layout.anchor, { backgroundColor: colors.surface }]}
    >
      {trouble === null && (
        <Image
          accessibilityLabel={`Page ${page}`}
          source={source}
          contentFit="contain"
          // A client's photos do not stay on the phone after signing out.
          cachePolicy="memory"
          onError={findCause}
          style={StyleSheet.absoluteFill}
        />
      )}
      {trouble === 'failed' && (
        <Banner
          tone="warning"
          message={`This page did not load. ${cause}`.trim()}
          action={{ label: 'Retry', onPress: () => setTrouble(null) }}
        />
      )}
      {trouble === 'lost' && (
        <Banner
          tone="warning"
          message="The server has lost this album’s files. Upload the PDF again."
          action={{
            label: 'Upload',
            onPress: () => openUpload(album.orderId, album.id),
          }}
        />
      )}
    </Column>
  );
}

/** The images that a client will see, for the owner to check. Looking here counts no view. */
export function AlbumPages({ album }: { album: Album }): ReactNode {
  const [page, setPage] = useState(1);
  const count = album.pageCount ?? 1;
  const turn = (step: number): void =>
    setPage((shown) => ((shown - 1 + step + count) % count) + 1);
  return (
    <Column padded gap="xs">
      <PageImage key={page} album={album} page={page} />
      {count > 1 && (
        <Row style={styles.turns}>
          <Arrows unit="page" onStep={turn}>
            <ThemedText variant="small" color="muted">
              Page {page} of {count}
            </ThemedText>
          </Arrows>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  turns: { justifyContent: 'space-between' },
});
