// The entry point of the process that renders pages. `runWorker` starts it.
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import type { PageShare, WorkerMessage } from './runWorker';
import { UnusablePdf } from './UnusablePdf';
import { writePages } from './writePages';

const report = (message: WorkerMessage): void => void process.send?.(message);

// Requests come first, and an orphan stops.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
process.on('disconnect', () => process.exit());
sharp.cache(false);
// The other cores have workers of their own.
sharp.concurrency(1);

try {
  const share = JSON.parse(String(process.argv[2])) as PageShare;
  // PDFium's memory never shrinks, so a look after each page finds the peak.
  // The system's own figure would include the parent's size at the fork.
  let peakBytes = 0;
  for await (const size of writePages(share)) {
    peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
    report({ type: 'page', size });
  }
  report({ type: 'done', peakBytes });
} catch (error) {
  if (!(error instanceof UnusablePdf)) throw error;
  report({ type: 'unusable', message: error.message });
}
