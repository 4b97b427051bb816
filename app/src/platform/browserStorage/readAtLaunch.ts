/*
 * Receiving a large cache as strings would take half of a launch. A worker reads it while the app
 * starts, and hands over its bytes, which need no copy.
 */
import type { Line } from '../../sync/KeyValueStorage';
import type { EncodedLines } from './linesWorker';

const worker = new Worker(new URL('./linesWorker', window.location.href));
const decoder = new TextDecoder();

let reading: Promise<EncodedLines[]> | null = new Promise<EncodedLines[]>(
  (resolve) => {
    worker.onmessage = ({ data }: MessageEvent<EncodedLines[]>) =>
      resolve(data);
    worker.onerror = () => resolve([]);
  },
).finally(() => worker.terminate());

const linesOf = ({ bytes, ends }: EncodedLines): Line[] =>
  ends.map((end, line) => {
    const start = (ends[line - 1] ?? -1) + 1;
    let text: string | undefined;
    return () => (text ??= decoder.decode(bytes.subarray(start, end)));
  });

export async function takeReadAtLaunch(): Promise<Map<string, Line[]>> {
  const taken = reading;
  reading = null;
  return new Map((await taken)?.map((value) => [value.key, linesOf(value)]));
}
