import { readFile, type FileToRead } from './read/readFile';
import type { WorkerReply } from './ReaderProcess';

async function answer(file: FileToRead): Promise<void> {
  const reading = await readFile(file);
  const reply: WorkerReply =
    'contents' in reading
      ? reading
      : {
          ...reading,
          refusal: {
            status: reading.refusal.status,
            body: reading.refusal.toBody(),
          },
        };
  process.send?.(reply);
}

process.on('message', (file: FileToRead) => void answer(file));
process.once('disconnect', () => process.exit());
