import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';

const CLI = fileURLToPath(new URL('../../backend/cli.ts', import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const FROM_SOURCE = ['--import', TSX, CLI];

export type Environment = { DATA_DIR: string } & Record<
  string,
  string | undefined
>;

/** The command in a process of its own, with none of this machine's settings. */
export function spawnCli(
  args: string[],
  settings: Environment,
  program = FROM_SOURCE,
) {
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...output,
  }));

  async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(output.stdout);
      if (match) return match[1] ?? match[0];
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('code' in next)
        throw new Error(`The command ended: ${output.stderr}`);
    }
  }
  return { child, ended, printed };
}

export const runCli = (args: string[], settings: Environment) =>
  spawnCli(args, settings).ended;

export async function serveCli(settings: Environment, program?: string[]) {
  const { child, ended, printed } = spawnCli([], settings, program);
  return {
    pid: child.pid,
    url: await printed(/(?:is at|Listening on) (http:\/\/[\d.:]+)/),
    codeFor: (email: string) => printed(new RegExp(`${email}: (\\d{6})`)),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
