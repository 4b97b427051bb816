import { reasonOf } from '../config/CommandError';
import type { Services } from '../Services';
import type { AlbumKey } from './albumFiles';
import { renderAlbum } from './renderAlbum';
import { claimNextAlbum } from './renderClaims';
import type { Renderer } from './Renderer';
import { startRenderers, stopRenderers } from './renderPages';

/** How soon the work of a backend that died is noticed, once its claim has lapsed. */
const LOOK_EVERY_MS = 10_000;

interface Job {
  album: AlbumKey;
  stop: AbortController;
  ended: Promise<void>;
}

/** Renders one album at a time. The queue itself is the database's albums in `processing`. */
export class RenderQueue {
  private readonly timer: NodeJS.Timeout;
  private working: Promise<void> | undefined;
  private job: Job | undefined;
  /** Started for an album that is still on its way. */
  private waiting: Renderer[] = [];
  private uploads = 0;
  private wanted = false;
  private closed = false;

  constructor(private readonly services: Services) {
    this.timer = setInterval(() => this.wake(), LOOK_EVERY_MS);
    this.wake();
  }

  /** Runs an upload, and then looks for its album. The renderers start meanwhile, which takes as long as several pages. */
  async renderAfter<T>(upload: () => Promise<T>): Promise<T> {
    this.uploads++;
    try {
      if (!this.job && !this.closed)
        this.waiting = startRenderers(this.waiting);
      return await upload();
    } finally {
      this.uploads--;
      this.wake();
    }
  }

  private wake(): void {
    this.wanted = true;
    this.working ??= this.work()
      .catch((error: unknown) => {
        this.services.logger.error(`Rendering albums: ${reasonOf(error)}`);
      })
      .finally(() => {
        this.working = undefined;
        if (this.uploads === 0) void stopRenderers(this.waiting.splice(0));
      });
  }

  /** Stops the album in hand if it is one of these, and waits until its workers are gone. */
  async interrupt(matches: (album: AlbumKey) => boolean): Promise<void> {
    if (!this.job || !matches(this.job.album)) return;
    this.job.stop.abort();
    await Promise.allSettled([this.job.ended]);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.timer);
    this.job?.stop.abort();
    await this.working;
    await stopRenderers(this.waiting.splice(0));
  }

  private async work(): Promise<void> {
    while (this.wanted && !this.closed) {
      this.wanted = false;
      const album = await claimNextAlbum(this.services.db);
      if (!album) continue;
      const stop = new AbortController();
      // `close` may have been called while the claim was awaited.
      if (this.closed as boolean) stop.abort();
      this.job = {
        album,
        stop,
        ended: renderAlbum(this.services, album, stop, this.waiting.splice(0)),
      };
      await this.job.ended.finally(() => (this.job = undefined));
      this.wanted = true;
    }
  }
}
