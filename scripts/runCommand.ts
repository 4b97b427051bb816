import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { rootDir } from './paths';

export interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
  signal?: AbortSignal;
}

/** Runs a program on this terminal, and rejects unless it exits with 0. */
export async function runCommand(
  program: string,
  args: string[],
  { cwd = rootDir, env, signal }: CommandOptions = {},
): Promise<void> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    signal,
    stdio: 'inherit',
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`Failed: ${[program, ...args].join(' ')}`);
  }
}

const tools = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  knip: 'knip/bin/knip.js',
  playwright: '@playwright/test/cli.js',
  prettier: 'prettier/bin/prettier.cjs',
  tsc: 'typescript/bin/tsc',
  vitest: 'vitest/vitest.mjs',
} as const;

/** Runs an installed tool by its script, which needs no shell on any system. */
export function runTool(
  tool: keyof typeof tools,
  args: string[],
  options?: CommandOptions,
): Promise<void> {
  const script = join(rootDir, 'node_modules', tools[tool]);
  return runCommand(process.execPath, [script, ...args], options);
}
