import { spawnSync } from 'node:child_process';
import { findProgram } from './findProgram';

const hasFontFor = (language: string): boolean =>
  spawnSync('fc-list', ['--quiet', `:lang=${language}`]).status === 0;

/** The Debian packages that the tests of printed papers need and this machine lacks. */
export function missingPaperTools(): string[] {
  // Other systems come with fonts for these scripts.
  const needsFonts = process.platform === 'linux';
  return Object.entries({
    'poppler-utils': findProgram('pdftotext') === undefined,
    'fonts-noto-core': needsFonts && !hasFontFor('hi'),
    'fonts-noto-cjk': needsFonts && !hasFontFor('ja'),
  })
    .filter(([, isMissing]) => isMissing)
    .map(([name]) => name);
}
