import type { PageSize } from '../db/models/albums';
import { forkWorker } from '../workers/forkWorker';
import { UnusablePdf } from './UnusablePdf';

export type WorkerMessage =
  | { type: 'page'; size: PageSize }
  | { type: 'done'; peakBytes: number }
  | { type: 'unusable'; message: string };

export interface RenderedPages {
  pages: PageSize[];
  /** The most memory that the worker held. */
  peakBytes: number;
}

/** One worker's pages: `firstPage`, then every `step`th. */
export interface PageShare {
  folder: string;
  firstPage: number;
  step: number;
}

/**
 * Renders a share of the pages in a process of its own, which can be ended in the
 * middle of a page and whose crash leaves the backend standing.
 * Resolves with null when the work was stopped from outside, and can be resumed.
 * It settles only once the process is gone, so nothing writes to the folder afterwards.
 */
export function runWorker(
  share: PageShare,
  signal: AbortSignal,
  pageTimeLimitMs: number,
): Promise<RenderedPages | null> {
  if (signal.aborted) return Promise.resolve(null);
  const worker = forkWorker('media/renderWorker', {
    args: [JSON.stringify(share)],
  });
  const pages: PageSize[] = [];
  let outcome: RenderedPages | Error | null | undefined;
  let errorOutput = '';

  function end(result: RenderedPages | Error | null): void {
    if (outcome === undefined) outcome = result;
    worker.kill('SIGKILL');
  }
  const stop = (): void => end(null);
  const watchdog = setTimeout(() => {
    const words = `Page ${share.firstPage + pages.length * share.step} of this PDF takes too long to draw. Export it with flattened pages.`;
    end(new UnusablePdf(words));
  }, pageTimeLimitMs);

  signal.addEventListener('abort', stop);
  worker.on('error', end);
  worker.stderr?.on('data', (chunk: Buffer) => {
    errorOutput = (errorOutput + chunk.toString()).slice(-2000);
  });
  worker.on('message', (message: WorkerMessage) => {
    watchdog.refresh();
    if (message.type === 'page') pages.push(message.size);
    else if (message.type === 'unusable') end(new UnusablePdf(message.message));
    else end({ pages, peakBytes: message.peakBytes });
  });

  return new Promise((resolve, reject) => {
    worker.on('close', (code, killedBy) => {
      clearTimeout(watchdog);
      signal.removeEventListener('abort', stop);
      if (outcome instanceof Error) reject(outcome);
      else if (outcome !== undefined) resolve(outcome);
      // Ctrl-C and service managers signal the workers along with the backend.
      else if (killedBy === 'SIGINT' || killedBy === 'SIGTERM') resolve(null);
      else
        reject(
          new Error(`The renderer ended (${killedBy ?? code}): ${errorOutput}`),
        );
    });
  });
}
