import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootDir, webDir } from '../paths';
import { addCompressedCopies } from './addCompressedCopies';
import { exportWeb } from './exportWeb';
import { hashFiles } from './hashFiles';
import { listFiles } from './listFiles';

const inputs = [
  'app/app.config.ts',
  'app/assets',
  'app/babel.config.js',
  'app/metro.config.js',
  'app/public',
  'app/src',
  'package-lock.json',
  'scripts/build',
  'shared',
];
const stampFile = join(webDir, '.built-from');

function currentStamp(): string {
  const files = inputs
    .flatMap((input) => listFiles(join(rootDir, input)))
    .filter((file) => !/\.test\.tsx?$/.test(file));
  const { EXPO_PUBLIC_SERVER_URL, EXPO_PUBLIC_SENTRY_DSN } = process.env;
  return JSON.stringify({
    files: hashFiles(rootDir, files),
    EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_SENTRY_DSN,
  });
}

export async function buildWebIfStale(): Promise<void> {
  const stamp = currentStamp();
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;

  console.log('▶ Building the web app (a minute or two the first time)');
  await exportWeb(webDir);
  await addCompressedCopies(webDir);
  writeFileSync(stampFile, stamp);
}
