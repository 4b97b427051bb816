import { PDF_UNREADABLE } from '@pbm/shared/helpers/errors/registry';
import type { Album } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { openUpload } from './openUpload';
import { useProcessingPolling } from './useProcessingPolling';

/** Says why an album cannot be shared yet, and what to do. */
export function AlbumState({ album }: { album: Album }): ReactNode {
  const { status, error } = album;
  useProcessingPolling([album]);

  if (status === 'processing') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Preparing the pages"
        message="You can leave this screen. The work goes on without you."
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={error ?? 'The PDF has not arrived'}
      message={
        error === PDF_UNREADABLE
          ? 'It may be incomplete or need a password. Export it again, without one.'
          : undefined
      }
      action={{
        label: 'Try again',
        onPress: () => openUpload(album.orderId, album.id),
      }}
    />
  );
}
