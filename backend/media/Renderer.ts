import type { PageSize } from '../db/models/albums';
import { forkWorker } from '../workers/forkWorker';
import { UnusablePdf } from './UnusablePdf';

export interface PageRequest {
  folder: string;
  page: number;
}

export type PageReply =
  | { type: 'page'; size: PageSize; memoryBytes: number }
  | { type: 'past the end' }
  | { type: 'unusable'; message: string };

/**
 * Draws pages of one PDF in a process of its own, which can be ended in the middle
 * of a page and whose crash leaves the backend standing.
 */
export class Renderer {
  private readonly child = forkWorker('media/renderWorker');
  /** Resolves once the process is gone: with its fault, or null if it was told to stop. */
  private readonly ended: Promise<Error | null>;

  constructor() {
    const { child } = this;
    let errorOutput = '';
    const note = (text: Buffer | Error): void => {
      errorOutput = (errorOutput + text.toString()).slice(-2000);
    };
    child.on('error', note).stderr?.on('data', note);
    this.ended = new Promise((resolve) =>
      child.on('close', (code, killedBy) => {
        // Ctrl-C and service managers signal the workers along with the backend.
        const stopped =
          child.killed || killedBy === 'SIGINT' || killedBy === 'SIGTERM';
        const fault = `The renderer ended (${killedBy ?? code}): ${errorOutput}`;
        resolve(stopped ? null : new Error(fault));
      }),
    );
  }

  get running(): boolean {
    return this.child.connected;
  }

  /** Writes the page's image beside the PDF. Resolves with null if the renderer is stopped first. */
  async draw(
    request: PageRequest,
    timeLimitMs: number,
  ): Promise<PageReply | null> {
    let watchdog: NodeJS.Timeout | undefined;
    const outcome = await new Promise<PageReply | Error | null>((resolve) => {
      watchdog = setTimeout(() => {
        const words = `Page ${request.page} of this PDF takes too long to draw. Export it with flattened pages.`;
        resolve(new UnusablePdf(words));
      }, timeLimitMs);
      void this.ended.then(resolve);
      this.child.once('message', resolve).send(request);
    }).finally(() => clearTimeout(watchdog));
    if (outcome instanceof Error) throw outcome;
    return outcome;
  }

  /** Resolves once the process is gone, so that nothing writes to the folder afterwards. */
  async stop(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.ended;
  }
}
