import { PassThrough } from 'node:stream';
import { afterEach, expect, test, vi } from 'vitest';
import { mayInstall } from './mayInstall';

afterEach(() => vi.restoreAllMocks());

function answering(text: string) {
  const input = Object.assign(new PassThrough(), { isTTY: true });
  const agreed = mayInstall(['chromium'], input);
  input.write(`${text}\n`);
  return agreed;
}

test.runIf(process.getuid)('sudo is never run unasked', async () => {
  vi.spyOn(process as { getuid: () => number }, 'getuid').mockReturnValue(1000);
  vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  expect(await mayInstall(['chromium'], new PassThrough())).toBe(false);
  const unattended = Object.assign(new PassThrough(), { isTTY: true });
  expect(await mayInstall(['chromium'], unattended, 1)).toBe(false);
  expect(await answering('')).toBe(false);
  expect(await answering('Yes')).toBe(true);
});
