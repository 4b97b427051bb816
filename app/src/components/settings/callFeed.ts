import { callApi } from '@/sync/callApi';
import type { Method, Transport } from '@/sync/Transport';

/** Reads, makes or ends the calendar feed. Its `url` is null while it is off. */
export const callFeed = (
  transport: Transport,
  method: Method,
): Promise<{ url: string | null }> =>
  callApi(transport, method, '/calendar-feed');
