import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readEnvFile } from './readEnvFile';

function readSavedAs(encoding: BufferEncoding) {
  const folder = mkdtempSync(join(tmpdir(), 'pbm-env-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, '.env');
  writeFileSync(
    path,
    '\ufeffALLOWED_EMAILS=a@example.com\r\n# A note\r\n  \r\nPORT=80\r\n',
    encoding,
  );
  return readEnvFile(path);
}

test('a file saved by Notepad loses no setting', () => {
  expect(readSavedAs('utf8')).toEqual({
    ALLOWED_EMAILS: 'a@example.com',
    PORT: '80',
  });
});

test('UTF-16 is refused, not ignored', () => {
  expect(() => readSavedAs('utf16le')).toThrow('as UTF-8');
});
