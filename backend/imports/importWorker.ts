import { Refusal, type ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import { readFile } from './read/readFile';
import { readStatement } from '../bank/readStatement';

const READERS = { readFile, readStatement };
export type Readers = typeof READERS;

export type WorkerReply =
  { result: unknown } | { status: number; error: ErrorBody };

async function answer(name: keyof Readers, file: never): Promise<WorkerReply> {
  try {
    return { result: await READERS[name](file) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, error: error.toBody() };
  }
}

process.on('message', (job: Parameters<typeof answer>) => {
  void answer(...job).then((reply) => process.send?.(reply));
});
process.once('disconnect', () => process.exit());
