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

try {
  const share = JSON.parse(String(process.argv[2])) as PageShare;
  for await (const size of writePages(share)) {
    report({ type: 'page', size });
  }
  report({ type: 'done', peakBytes: process.resourceUsage().maxRSS * 1024 });
} catch (error) {
  if (!(error instanceof UnusablePdf)) throw error;
  report({ type: 'unusable', message: error.message });
}
