import type { SyncStatus } from '@/sync/StudioSync';

/** When a deletion ends an album's links. Only the backend can end them. */
export const describeLinksEnd = (status: SyncStatus): string =>
  status.problem === null
    ? 'Preview links stop working.'
    : 'Preview links keep working until this device has synced.';
