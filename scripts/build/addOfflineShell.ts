import { build } from 'esbuild';
import { join, relative, sep } from 'node:path';
import { rootDir } from '../paths';
import { addToPage } from './addToPage';
import { hashFiles } from './hashFiles';
import { listFiles } from './listFiles';

/** Gives a web build the service worker that lets it reopen with no connection. */
export async function addOfflineShell(webDir: string): Promise<void> {
  const bundle = (
    name: string,
    define?: Record<string, string>,
  ): Promise<unknown> =>
    build({
      entryPoints: [join(rootDir, 'scripts/build/browser', `${name}.ts`)],
      outdir: webDir,
      bundle: true,
      minify: true,
      define,
    });

  await bundle('registerServiceWorker');
  await addToPage(webDir, [
    '<script src="/app/registerServiceWorker.js" defer></script>',
  ]);

  const shellFiles = listFiles(webDir).map((file) => ({
    url: relative(webDir, file).replaceAll(sep, '/'),
    revision: hashFiles(webDir, [file]).slice(0, 16),
  }));
  await bundle('serviceWorker', { SHELL_FILES: JSON.stringify(shellFiles) });
}
