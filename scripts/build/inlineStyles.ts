import { readFileSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Moves a web build's small style sheets into its page, so that the first paint waits for no second request. */
export async function inlineStyles(webDir: string): Promise<void> {
  const page = join(webDir, 'index.html');
  const html = (await readFile(page, 'utf8'))
    .replace(/<link rel="preload" [^>]* as="style">/g, '')
    .replace(
      /<link rel="stylesheet" href="\/app\/([^"]+)">/g,
      (_, path: string) =>
        `<style>${readFileSync(join(webDir, path), 'utf8')}</style>`,
    );
  await writeFile(page, html);
  await rm(join(webDir, '_expo/static/css'), { recursive: true });
}
