import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Mutex } from 'async-mutex';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { forkWorker } from '../workers/forkWorker';
import type { Readers, WorkerReply } from './importWorker';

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

type Reading<Name extends keyof Readers> = Awaited<ReturnType<Readers[Name]>>;

const turns = new Mutex();
let worker: Worker | undefined;
let timer: NodeJS.Timeout | undefined;

function stop(): void {
  worker?.child.kill('SIGKILL');
  worker = undefined;
}

function stopAfter(ms: number): void {
  clearTimeout(timer);
  timer = setTimeout(stop, ms).unref();
}

/** Reads files one at a time in a process of its own, so that a heavy workbook can neither hold up nor end the backend. */
export const readApart = <Name extends keyof Readers>(
  name: Name,
  file: Parameters<Readers[Name]>[0],
): Promise<Reading<Name>> =>
  turns.runExclusive(async (): Promise<Reading<Name>> => {
    if (!worker?.child.connected) worker = startWorker();
    const { child, ended } = worker;
    stopAfter(TIME_LIMIT_MS);
    child.send([name, file]);
    const [reply] = (await Promise.race([once(child, 'message'), ended])) as [
      WorkerReply,
    ];
    if (file.bytes.length > LARGE_BYTES) stop();
    else stopAfter(IDLE_MS);
    if ('error' in reply) throw Refusal.fromBody(reply.status, reply.error);
    return reply.result as Reading<Name>;
  });
