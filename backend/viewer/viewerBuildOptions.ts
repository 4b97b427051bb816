import { fileURLToPath } from 'node:url';
import type { BuildOptions } from 'esbuild';

/** Bundles the client's page into `viewer.js` and `viewer.css`. Clients' phones may be old. */
export const viewerBuildOptions = (): BuildOptions => ({
  entryPoints: [fileURLToPath(new URL('./client/viewer.ts', import.meta.url))],
  bundle: true,
  minify: true,
  format: 'iife',
  platform: 'browser',
  target: ['safari15', 'chrome90', 'firefox90'],
});
