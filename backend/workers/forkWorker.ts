import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BUNDLED } from './bundled';

interface WorkerOptions {
  nodeOptions?: string[];
}

/** Starts a script in a process of its own. `source` is its path within `backend/`, without the ending. */
export function forkWorker(
  source: string,
  { nodeOptions = [] }: WorkerOptions = {},
): ChildProcess {
  const entry = BUNDLED ? `./${basename(source)}.js` : `../${source}.ts`;
  const loader = BUNDLED
    ? []
    : [
        '--import',
        pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
      ];
  return fork(new URL(entry, import.meta.url), {
    execArgv: [...loader, ...nodeOptions],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
}
