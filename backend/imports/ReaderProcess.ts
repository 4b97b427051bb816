import { Refusal, type ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type { FileLayout } from '@pbm/shared/model/imports/ImportReport';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { forkWorker } from '../workers/forkWorker';
import type { FileContents } from './read/entries';
import type { FileReading, FileToRead } from './read/readFile';

export type WorkerReply =
  | { contents: FileContents }
  | { refusal: { status: number; body: ErrorBody }; layout?: FileLayout };

const TIME_LIMIT_MS = 120_000;
const HEAP_MB = 700;
/** A preview is soon followed by its import, so the process waits for more, unless a large file has swollen it. */
const IDLE_MS = 60_000;
const LARGE_BYTES = 500_000;

const tooHeavy = (): Refusal =>
  new Refusal('invalid', {
    field: 'file',
    detail:
      'This file takes too much time or memory to read. Save it as CSV, or split it.',
  });

interface Worker {
  child: ChildProcess;
  /** Rejects once the process has ended. */
  ended: Promise<never>;
}

function startWorker(): Worker {
  const child = forkWorker('imports/importWorker', {
    nodeOptions: [`--max-old-space-size=${HEAP_MB}`],
  });
  let errorOutput = '';
  child.stderr?.on('data', (chunk: Buffer) => {
    errorOutput = (errorOutput + chunk.toString()).slice(0, 4000);
  });
  const ended = once(child, 'close').then(([, killedBy]) => {
    throw killedBy
      ? tooHeavy()
      : new Error(`The file reader ended: ${errorOutput}`);
  });
  ended.catch(() => undefined);
  // It must not keep the backend from ending, and ends with it.
  for (const handle of [child, child.channel, child.stderr as Socket | null])
    handle?.unref();
  return { child, ended };
}

/** Reads files one at a time in a process of its own, so that a heavy workbook can neither hold up nor end the backend. */
export class ReaderProcess {
  private worker: Worker | undefined;
  private timer: NodeJS.Timeout | undefined;
  private turn: Promise<unknown> = Promise.resolve();

  read(file: FileToRead): Promise<FileReading> {
    const reading = this.turn.then(() => this.ask(file));
    this.turn = reading.then(Boolean, Boolean);
    return reading;
  }

  private async ask(file: FileToRead): Promise<FileReading> {
    if (!this.worker?.child.connected) this.worker = startWorker();
    const { child, ended } = this.worker;
    this.stopAfter(TIME_LIMIT_MS);
    child.send(file);
    const [reply] = (await Promise.race([once(child, 'message'), ended])) as [
      WorkerReply,
    ];
    if (file.bytes.length > LARGE_BYTES) this.stop();
    else this.stopAfter(IDLE_MS);
    if ('contents' in reply) return reply;
    return {
      ...reply,
      refusal: Refusal.fromBody(reply.refusal.status, reply.refusal.body),
    };
  }

  private stopAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.stop(), ms).unref();
  }

  private stop(): void {
    this.worker?.child.kill('SIGKILL');
    this.worker = undefined;
  }
}
