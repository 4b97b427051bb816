import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { appDir } from '../paths';
import { addToPage } from './addToPage';
import { listFiles } from './listFiles';

/** Each icon that the source names in quotes, filled and in outline. */
function iconsInUse(): string {
  const quoted = new Set(
    listFiles(join(appDir, 'src')).flatMap((file) =>
      readFileSync(file, 'utf8').split(/['"`]/),
    ),
  );
  return Object.entries(glyphs)
    .filter(
      ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
    )
    .map(([, code]) => String.fromCodePoint(code))
    .join('');
}

// A heading can be anyone's name, so it keeps every letter and loses only alternates, such as small capitals.
const ALL_LETTERS = String.fromCodePoint(...Array(0x2c00).keys());

/** Replaces a web build's whole fonts with WOFF2 files of what the app can draw, a fifteenth of the size. */
export async function addFonts(webDir: string): Promise<void> {
  const fonts = [
    { family: 'Signika_600SemiBold', text: ALL_LETTERS, display: 'swap' },
    { family: 'Ionicons', text: iconsInUse(), display: 'block' },
  ];
  for (const { family, text, display } of fonts) {
    const whole = listFiles(webDir).find((file) =>
      basename(file).startsWith(`${family}.`),
    );
    if (!whole) throw new Error(`The web build has no font ${family}.`);
    const cut = await subsetFont(readFileSync(whole), text, {
      targetFormat: 'woff2',
      noLayoutClosure: true,
    });
    const name = `${family}.${createHash('md5').update(cut).digest('hex')}.woff2`;
    await writeFile(join(webDir, name), cut);
    await rm(whole);
    await addToPage(webDir, [
      `<style>@font-face{font-family:${family};src:url(/app/${name});font-display:${display}}</style>`,
    ]);
  }
}
