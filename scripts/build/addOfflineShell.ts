import { build } from 'esbuild';
import { join, relative, sep } from 'node:path';
import { hasHashedName } from '../../backend/http/hasHashedName';
import { rootDir } from '../paths';
import { hashFiles } from './hashFiles';
import { listFiles } from './listFiles';

// Large, and wanted by few: the papers' fonts for other scripts, and the towns of the time zone search.
const FETCHED_WHEN_USED = /^fonts\/|\/worldPlaces-/;

/** Gives a web build the service worker that lets it reopen with no connection. */
export async function addOfflineShell(webDir: string): Promise<void> {
  const shellFiles = listFiles(webDir)
    .map((file) => ({
      url: relative(webDir, file).replaceAll(sep, '/'),
      // Workbox downloads a file with a revision afresh, and takes any other from the browser's cache.
      revision: hasHashedName(file)
        ? null
        : hashFiles(webDir, [file]).slice(0, 16),
    }))
    .filter(({ url }) => !FETCHED_WHEN_USED.test(url));
  await build({
    entryPoints: [join(rootDir, 'scripts/build/browser/serviceWorker.ts')],
    outdir: webDir,
    bundle: true,
    minify: true,
    define: { SHELL_FILES: JSON.stringify(shellFiles) },
  });
}
