import { readFile } from 'node:fs/promises';
import { BUNDLED } from '../workers/bundled';
import { viewerBuildOptions } from './viewerBuildOptions';

export const VIEWER_ASSETS = ['viewer.js', 'viewer.css'] as const;

/** One of the viewer's files: as built into the package, or bundled now from the source. */
export async function readViewerAsset(name: string): Promise<string> {
  if (BUNDLED) return readFile(new URL(name, import.meta.url), 'utf8');
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    ...viewerBuildOptions(),
    outdir: 'dist',
    write: false,
  });
  const file = outputFiles.find(({ path }) => path.endsWith(name));
  if (!file) throw new Error(`The viewer's build has no ${name}`);
  return file.text;
}
