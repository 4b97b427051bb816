// The entry point of the worker that `readAtLaunch` starts.
import { database, readValues } from './database';

/** A stored value as UTF-8, with the place at which each of its lines ends. */
export interface EncodedLines {
  key: string;
  bytes: Uint8Array<ArrayBuffer>;
  ends: number[];
}

const NEWLINE = 10;

function encode(key: string, text: string): EncodedLines {
  const bytes = new TextEncoder().encode(text);
  const ends: number[] = [];
  for (
    let at = bytes.indexOf(NEWLINE);
    at >= 0;
    at = bytes.indexOf(NEWLINE, at + 1)
  )
    ends.push(at);
  return { key, bytes, ends: [...ends, bytes.length] };
}

async function readEverything(): Promise<EncodedLines[]> {
  const keys = await (await database()).getAllKeys('values');
  const texts = await readValues(keys);
  return keys.flatMap((key, at) => (texts[at] ? encode(key, texts[at]) : []));
}

readEverything().then(
  (values) =>
    postMessage(values, { transfer: values.map(({ bytes }) => bytes.buffer) }),
  // The app's own read then meets the fault, and deals with it.
  () => postMessage([]),
);
