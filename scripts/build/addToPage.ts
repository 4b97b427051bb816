import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Adds tags to the head of a web build's page. */
export async function addToPage(webDir: string, tags: string[]): Promise<void> {
  const page = join(webDir, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${tags.join('')}</head>`));
}
