import type { Album } from '@pbm/shared/model/records/types';
import { useQuickerPolling } from '@/hooks/usePolling';

const WHILE_PROCESSING_MS = 1500;

/** Follows these albums closely while the backend draws their pages. */
export function useProcessingPolling(albums: readonly Album[]): void {
  const processing = albums.some(({ status }) => status === 'processing');
  useQuickerPolling(processing ? WHILE_PROCESSING_MS : null);
}
