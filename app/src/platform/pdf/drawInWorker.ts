import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Mutex } from 'async-mutex';
import type { PdfJob, PdfResult } from './PdfJob';
import { NOT_DOWNLOADED } from './pdfMessages';

const oneAtATime = new Mutex();
let running: Worker | null = null;

function ask(job: PdfJob): Promise<PdfResult> {
  // It is built apart from the app, by scripts/build/addPdfMaker.ts.
  const worker = (running ??= new Worker('/app/pdf/pdfWorker.js', {
    type: 'module',
  }));
  return new Promise((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<PdfResult>) => resolve(data);
    worker.onerror = () => resolve({ fault: NOT_DOWNLOADED });
    worker.postMessage(job);
  });
}

/** Makes a PDF's bytes off the screen's thread. */
export const drawInWorker = (job: PdfJob): Promise<Uint8Array<ArrayBuffer>> =>
  oneAtATime.runExclusive(async () => {
    const result = await ask(job);
    if ('bytes' in result) return result.bytes;
    if ('refusal' in result)
      throw new Refusal('invalid', { detail: result.refusal });
    // A fault can leave the WebAssembly unusable, so the next paper gets a new worker.
    running?.terminate();
    running = null;
    throw new Error(result.fault);
  });
