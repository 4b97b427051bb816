import { findProgram } from './findProgram';

const PROGRAM_OF_PACKAGE = {
  'poppler-utils': 'pdftotext',
  qpdf: 'qpdf',
  caddy: 'caddy',
  'webkit2gtk-driver': 'WebKitWebDriver',
  xvfb: 'Xvfb',
};

/** The Debian packages whose programs the tests use and this machine lacks. */
export const missingTools = (): string[] =>
  Object.entries(PROGRAM_OF_PACKAGE)
    .filter(([, program]) => !findProgram(program))
    .map(([name]) => name);
