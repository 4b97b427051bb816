import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from '../brand';
import { appDir } from '../paths';
import { addToPage } from './addToPage';

/** What fits under an icon. */
const SHORT_NAME = 'Studio';

const icons = [
  { from: 'icon', size: 192, purpose: 'any' },
  { from: 'icon', size: 512, purpose: 'any' },
  { from: 'adaptive-icon', size: 512, purpose: 'maskable' },
].map((icon) => ({ ...icon, src: `${icon.from}-${icon.size}.png` }));

/** Lets a browser install a web build on the home screen. */
export async function addManifest(webDir: string): Promise<void> {
  for (const { from, size, src } of icons) {
    await sharp(join(appDir, 'assets', `${from}.png`))
      .resize(size)
      .flatten({ background: BRAND })
      .toFile(join(webDir, src));
  }
  const manifest = {
    name: 'Photographer Business Manager',
    short_name: SHORT_NAME,
    start_url: './',
    scope: './',
    display: 'standalone',
    theme_color: BRAND,
    background_color: BRAND,
    icons: icons.map(({ src, size, purpose }) => ({
      src,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  };
  await writeFile(
    join(webDir, 'manifest.webmanifest'),
    JSON.stringify(manifest),
  );
  await addToPage(webDir, [
    '<link rel="manifest" href="/app/manifest.webmanifest">',
    '<link rel="apple-touch-icon" href="/app/icon-192.png">',
  ]);
}
