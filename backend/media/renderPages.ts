import { availableParallelism } from 'node:os';
import type { PageSize } from '../db/models/albums';
import { runWorker, type RenderedPages } from './runWorker';

/** Each holds a few hundred megabytes while it draws a print-size photo. */
const WORKERS = Math.min(4, availableParallelism());
const PAGE_TIME_LIMIT_MS = 60_000;

interface RenderOptions {
  signal?: AbortSignal;
  pageTimeLimitMs?: number;
}

/**
 * Writes an image of every page of the folder's PDF, with the workers taking turns.
 * Resolves with null when the work was stopped from outside, and can be resumed.
 */
export async function renderPages(
  folder: string,
  { signal, pageTimeLimitMs = PAGE_TIME_LIMIT_MS }: RenderOptions = {},
): Promise<RenderedPages | null> {
  const failure = new AbortController();
  const stop = AbortSignal.any([failure.signal, ...(signal ? [signal] : [])]);
  const shares = await Promise.all(
    Array.from({ length: WORKERS }, (_, index) =>
      runWorker(
        { folder, firstPage: index + 1, step: WORKERS },
        stop,
        pageTimeLimitMs,
      ).catch((error: unknown) => failure.abort(error)),
    ),
  );
  failure.signal.throwIfAborted();

  const pages: PageSize[] = [];
  let peakBytes = 0;
  for (const [index, share] of shares.entries()) {
    if (!share) return null;
    share.pages.forEach((size, turn) => (pages[turn * WORKERS + index] = size));
    peakBytes = Math.max(peakBytes, share.peakBytes);
  }
  return { pages, peakBytes };
}
