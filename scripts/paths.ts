import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDir = fileURLToPath(new URL('..', import.meta.url));
export const appDir = join(rootDir, 'app');
export const distDir = join(rootDir, 'dist');
export const webDir = join(distDir, 'web');
export const cliFile = join(distDir, 'cli.js');
