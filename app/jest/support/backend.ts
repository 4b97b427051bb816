import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let child: ChildProcess;

const nextMessage = async () => String((await once(child, 'message'))[0]);

/** The real backend in a process of its own, one a test file. */
export const backend = {
  url: '',
  async start() {
    child = fork(join(__dirname, 'backendProcess.mts'), {
      cwd: join(__dirname, '../../..'),
      execArgv: ['--import', 'tsx'],
    });
    // `once` rejects on an error, so a crash fails the test at once.
    child.once(
      'exit',
      (code) =>
        code && child.emit('error', new Error('The backend has crashed.')),
    );
    backend.url = await nextMessage();
  },
  codeFor(email: string) {
    child.send(email);
    return nextMessage();
  },
  stop: () => child.disconnect(),
};
