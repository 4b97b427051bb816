import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { viewerBuildOptions } from '../../backend/viewer/viewerBuildOptions';
import { dependencies } from '../../package.json';
import { distDir, rootDir } from '../paths';

/** Takes well under a second, so it is never skipped. */
export async function buildBackend(): Promise<void> {
  await build({
    absWorkingDir: rootDir,
    entryPoints: {
      cli: 'backend/cli.ts',
      renderWorker: 'backend/media/renderWorker.ts',
      importWorker: 'backend/imports/importWorker.ts',
    },
    outdir: distDir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The backend loads esbuild only when it runs from source.
    external: [...Object.keys(dependencies), 'esbuild'],
  });
  await build({ ...viewerBuildOptions(), outdir: distDir });

  const migrationsDir = join(distDir, 'migrations');
  await rm(migrationsDir, { recursive: true, force: true });
  await cp(join(rootDir, 'backend/db/migrations'), migrationsDir, {
    recursive: true,
  });
}
