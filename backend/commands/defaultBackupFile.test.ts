import { homedir } from 'node:os';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { defaultBackupFile } from './defaultBackupFile';

test('a backup goes to the current folder, but never into the clone', () => {
  const here = process.cwd();
  expect(dirname(defaultBackupFile(here.slice(0, -1)))).toBe(here);
  expect(dirname(defaultBackupFile(here))).toBe(homedir());
  expect(dirname(defaultBackupFile(dirname(here)))).toBe(homedir());
});
