import { availableParallelism } from 'node:os';
import type { PageSize } from '../db/models/albums';
import { Renderer } from './Renderer';
import { UnusablePdf } from './UnusablePdf';

/** Each holds a few hundred megabytes while it draws a print-size photo. */
const RENDERERS = Math.min(4, availableParallelism());
const PAGE_TIME_LIMIT_MS = 60_000;

interface RenderOptions {
  signal?: AbortSignal;
  pageTimeLimitMs?: number;
  /** Renderers that were started ahead. They are stopped at the end. */
  started?: Renderer[];
}

export interface RenderedPages {
  pages: PageSize[];
  /** The most memory that one renderer held. */
  peakBytes: number;
}

/** A renderer for each core, with those of `started` that still run among them. */
export const startRenderers = (started: Renderer[] = []): Renderer[] =>
  Array.from({ length: RENDERERS }, (_, index) =>
    started[index]?.running ? started[index] : new Renderer(),
  );

export async function stopRenderers(renderers: Renderer[]): Promise<void> {
  await Promise.all(renderers.map((renderer) => renderer.stop()));
}

/**
 * Writes an image of every page of the folder's PDF. Each renderer takes the next page when it is free.
 * Resolves with null when the work was stopped from outside, and can be resumed.
 */
export async function renderPages(
  folder: string,
  { signal, pageTimeLimitMs = PAGE_TIME_LIMIT_MS, started }: RenderOptions = {},
): Promise<RenderedPages | null> {
  const renderers = startRenderers(started);
  const rendered: RenderedPages = { pages: [], peakBytes: 0 };
  let nextPage = 1;

  /** False if the renderer was stopped before the pages ran out. */
  async function drawPages(renderer: Renderer): Promise<boolean> {
    while (!signal?.aborted) {
      const page = nextPage++;
      const reply = await renderer.draw({ folder, page }, pageTimeLimitMs);
      if (!reply) break;
      if (reply.type === 'unusable') throw new UnusablePdf(reply.message);
      if (reply.type === 'past the end') return true;
      rendered.pages[page - 1] = reply.size;
      rendered.peakBytes = Math.max(rendered.peakBytes, reply.memoryBytes);
    }
    return false;
  }

  const stop = (): void => void stopRenderers(renderers);
  signal?.addEventListener('abort', stop);
  try {
    const finished = await Promise.all(renderers.map(drawPages));
    return finished.every(Boolean) ? rendered : null;
  } finally {
    signal?.removeEventListener('abort', stop);
    await stopRenderers(renderers);
  }
}
