import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../runExpo';
import { addFonts } from './addFonts';
import { addManifest } from './addManifest';
import { addOfflineShell } from './addOfflineShell';
import { addPdfMaker } from './addPdfMaker';

/** Replaces `outputDir` with the app's web build, and leaves it alone if the build fails. */
export async function exportWeb(
  outputDir: string,
  expoArgs: string[] = [],
): Promise<void> {
  const draftDir = await mkdtemp(join(tmpdir(), 'pbm-web-'));
  try {
    await runExpo(
      ['export', '--platform', 'web', '--output-dir', draftDir, ...expoArgs],
      { WEB_BASE_URL: '/app' },
    );
    await addFonts(draftDir);
    await addManifest(draftDir);
    await addPdfMaker(draftDir);
    await addOfflineShell(draftDir);
    await rm(outputDir, { recursive: true, force: true });
    await cp(draftDir, outputDir, { recursive: true });
  } finally {
    await rm(draftDir, { recursive: true, force: true });
  }
}
