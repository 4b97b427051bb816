import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND } from './brand';
import { appDir } from './paths';

const assetsDir = join(appDir, 'assets');
const clear = '#FFFFFF00';

/** `share` is how much of the picture's height the mark's own square takes. */
const icons = [
  { name: 'mark', size: 512, share: 1, background: clear },
  { name: 'icon', size: 1024, share: 0.7, background: BRAND },
  // Android may crop to a circle of 66/108 of the picture.
  { name: 'adaptive-icon', size: 1024, share: 0.52, background: clear },
  { name: 'notification-icon', size: 96, share: 0.96, background: clear },
  { name: 'favicon', size: 48, share: 0.88, background: BRAND },
];

for (const { name, size, share, background } of icons) {
  const mark = await sharp(join(assetsDir, 'mark.svg'), { density: 144 })
    .resize(Math.round(size * share))
    .toBuffer();
  // The App Store refuses an icon with an alpha channel.
  const channels = background === clear ? 4 : 3;
  const picture = sharp({
    create: { width: size, height: size, channels, background },
  }).composite([{ input: mark }]);
  await (channels === 3 ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(join(assetsDir, `${name}.png`));
}
