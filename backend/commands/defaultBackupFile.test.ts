import { homedir } from 'node:os';
import { dirname, resolve } from 'node:path';
import { expect, test, vi } from 'vitest';
import { defaultBackupFile } from './defaultBackupFile';

test('a backup goes to the current folder, but never into the clone', () => {
  const here = resolve('/srv/studio-copies');
  vi.spyOn(process, 'cwd').mockReturnValue(here);
  expect(dirname(defaultBackupFile(resolve('/srv/studio')))).toBe(here);
  expect(dirname(defaultBackupFile(here))).toBe(homedir());
  expect(dirname(defaultBackupFile(dirname(here)))).toBe(homedir());
});
