import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readEnvFile } from './readEnvFile';
import { SETTING_NAMES } from './readSettings';

function read(text: string, encoding: BufferEncoding = 'utf8') {
  const folder = mkdtempSync(join(tmpdir(), 'pbm-env-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, '.env');
  writeFileSync(path, text, encoding);
  return readEnvFile(path);
}

const readSavedAs = (encoding: BufferEncoding) =>
  read(
    '\ufeffALLOWED_EMAILS=a@example.com\r\n# A note\r\n  \r\nPORT=80\r\n',
    encoding,
  );

test.each([
  ['ALLOWED_EMAIL=a@example.com', 'Did you mean ALLOWED_EMAILS?'],
  ['allowed_emails=a@example.com', 'Did you mean ALLOWED_EMAILS?'],
  ['DATA_FOLDER=/srv/studio', 'DATA_FOLDER is not a setting'],
  ['DATA_DIR=/srv/Studio #2', 'cut DATA_DIR short'],
  ['SMTP_URL=smtps://me:pa#ss@mail.example.com', 'cut SMTP_URL short'],
  ['DATA_DIR /srv/studio', 'line 2: write it as NAME=value'],
])('%s stops the start', (line, reason) => {
  expect(() => read(`PORT=80\n${line}\n`)).toThrow(reason);
});

test('quotes, comments and values over several lines are kept', () => {
  expect(
    read(
      'export DATA_DIR="/srv/Studio #2"\nPORT=80 # the usual\nHOST= # unset\nALLOWED_EMAILS="a@example.com\nb@example.com"',
    ),
  ).toEqual({
    DATA_DIR: '/srv/Studio #2',
    PORT: '80',
    HOST: '',
    ALLOWED_EMAILS: 'a@example.com\nb@example.com',
  });
});

test('every line of the template can be uncommented', () => {
  const template = readFileSync(
    new URL('../../.env.example', import.meta.url),
    'utf8',
  );
  expect(Object.keys(read(template.replace(/^# (?=\w+=)/gm, '')))).toEqual(
    expect.arrayContaining(SETTING_NAMES),
  );
});

test('a file saved by Notepad loses no setting', () => {
  expect(readSavedAs('utf8')).toEqual({
    ALLOWED_EMAILS: 'a@example.com',
    PORT: '80',
  });
});

test('UTF-16 is refused, not ignored', () => {
  expect(() => readSavedAs('utf16le')).toThrow('as UTF-8');
});
