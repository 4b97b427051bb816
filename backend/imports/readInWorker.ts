import { Refusal, type ErrorBody } from '@pbm/shared/errors/Refusal';
import type { FileLayout } from '@pbm/shared/imports/ImportReport';
import { forkWorker } from '../workers/forkWorker';
import type { FileContents } from './read/entries';
import type { FileReading, FileToRead } from './read/readFile';

export type WorkerReply =
  | { contents: FileContents }
  | { refusal: { status: number; body: ErrorBody }; layout?: FileLayout };

const TIME_LIMIT_MS = 120_000;
const HEAP_MB = 700;

const tooHeavy = (): Refusal =>
  new Refusal('invalid', {
    field: 'file',
    detail:
      'This file takes too much time or memory to read. Save it as CSV, or split it.',
  });

/** Reads a file in a process of its own, so that a heavy workbook can neither hold up nor end the backend. */
export function readInWorker(file: FileToRead): Promise<FileReading> {
  const worker = forkWorker('imports/importWorker', {
    nodeOptions: [`--max-old-space-size=${HEAP_MB}`],
  });
  let errorOutput = '';
  worker.stderr?.on('data', (chunk: Buffer) => {
    errorOutput = (errorOutput + chunk.toString()).slice(0, 4000);
  });
  const watchdog = setTimeout(() => worker.kill('SIGKILL'), TIME_LIMIT_MS);

  return new Promise<FileReading>((resolve, reject) => {
    worker.on('error', reject);
    worker.on('message', (reply: WorkerReply) => {
      resolve(
        'contents' in reply
          ? reply
          : {
              ...reply,
              refusal: Refusal.fromBody(
                reply.refusal.status,
                reply.refusal.body,
              ),
            },
      );
    });
    worker.on('close', (_code, killedBy) => {
      reject(
        killedBy
          ? tooHeavy()
          : new Error(`The file reader ended: ${errorOutput}`),
      );
    });
    worker.send(file);
  }).finally(() => {
    clearTimeout(watchdog);
    worker.kill('SIGKILL');
  });
}
