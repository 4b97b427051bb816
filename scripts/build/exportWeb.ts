import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../runExpo';
import { addFonts } from './addFonts';
import { addManifest } from './addManifest';
import { addOfflineShell } from './addOfflineShell';
import { addPdfMaker } from './addPdfMaker';
import { inlineStyles } from './inlineStyles';

/** Replaces `outputDir` with the app's web build, and leaves it alone if the build fails. */
export async function exportWeb(
  outputDir: string,
  expoArgs: string[] = [],
): Promise<void> {
  const buildDir = await mkdtemp(join(tmpdir(), 'pbm-web-'));
  try {
    await runExpo(
      ['export', '--platform', 'web', '--output-dir', buildDir, ...expoArgs],
      { WEB_BASE_URL: '/app' },
    );
    await inlineStyles(buildDir);
    await addFonts(buildDir);
    await addManifest(buildDir);
    await addPdfMaker(buildDir);
    await addOfflineShell(buildDir);
    await rm(outputDir, { recursive: true, force: true });
    await cp(buildDir, outputDir, { recursive: true });
  } finally {
    await rm(buildDir, { recursive: true, force: true });
  }
}
