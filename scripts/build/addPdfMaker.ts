import { build } from 'esbuild';
import { mkdirSync, readFileSync, copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, parse } from 'node:path';
import type {
  FontFamily,
  FontList,
  FontSlice,
} from '../../app/src/platform/pdf/fontsFor';
import { devDependencies } from '../../package.json';
import { rootDir } from '../paths';
import { hashFiles } from './hashFiles';

const { resolve } = createRequire(import.meta.url);

const BODY = '@fontsource-variable/noto-sans';
const HEADINGS = '@fontsource-variable/source-serif-4';
// Arabic is in Vazirmatn, since Noto draws a letter's dots apart, which scrambles text that is copied from a PDF.
const FALLBACKS = Object.keys(devDependencies).filter(
  (name) => name.startsWith('@fontsource') && ![BODY, HEADINGS].includes(name),
);
const LATIN = /-(latin|vietnamese)-/;
const FONT_FACE = /url\((.+?\.woff2)\)[^}]+unicode-range: (.+?);/g;

/** Copies a file into the web build, under a name that changes with it, and gives its address. */
function publish(file: string, webDir: string, folder: string): string {
  const { dir, name, ext } = parse(file);
  const path = `${folder}/${name}-${hashFiles(dir, [file]).slice(0, 32)}${ext}`;
  mkdirSync(join(webDir, folder), { recursive: true });
  copyFileSync(file, join(webDir, path));
  return `/app/${path}`;
}

/** `U+0100-02BA,U+0304` as pairs of numbers. */
const readRanges = (unicodeRange: string): FontSlice['ranges'] =>
  unicodeRange.split(',').map((range) => {
    const [first = '', last = first] = range.replace('U+', '').split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });

function publishFamily(packageName: string, webDir: string): FontFamily {
  const folder = dirname(resolve(packageName));
  const read = (name: string): string =>
    readFileSync(join(folder, name), 'utf8');
  const { id, family } = JSON.parse(read('metadata.json')) as Record<
    'id' | 'family',
    string
  >;
  const slices = [...read('index.css').matchAll(FONT_FACE)]
    .filter(([face]) => !(FALLBACKS.includes(packageName) && LATIN.test(face)))
    .map(([, file = '', ranges = '']) => ({
      // The service worker stores `pdf` ahead of time, and `fonts` as they are used.
      url: publish(
        join(folder, file),
        webDir,
        LATIN.test(file) ? 'pdf' : 'fonts',
      ),
      ranges: readRanges(ranges),
    }));
  copyFileSync(
    join(folder, 'LICENSE'),
    join(webDir, `fonts/${id}-LICENSE.txt`),
  );
  // In CSS the last face wins, which is the commonest.
  return { name: family, slices: slices.reverse() };
}

/** Gives a web build the worker that makes PDFs, with its WebAssembly and fonts. The app's own script has none of them. */
export async function addPdfMaker(webDir: string): Promise<void> {
  const wasm = resolve('takumi-pdf/takumi_pdf_wasm_bg.wasm');
  const fonts: FontList = {
    body: publishFamily(BODY, webDir),
    headings: publishFamily(HEADINGS, webDir),
    fallbacks: FALLBACKS.map((name) => publishFamily(name, webDir)),
  };
  await build({
    entryPoints: [join(rootDir, 'app/src/platform/pdf/pdfWorker.ts')],
    outdir: join(webDir, 'pdf'),
    bundle: true,
    minify: true,
    format: 'esm',
    // The library loads React only to draw JSX.
    external: ['react', 'react-dom'],
    define: {
      WASM_URL: JSON.stringify(publish(wasm, webDir, 'pdf')),
      FONT_LIST: JSON.stringify(fonts),
    },
  });
}
