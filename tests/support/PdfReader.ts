import { execFileSync } from 'node:child_process';
import decodeQR from 'qr/decode.js';
import sharp from 'sharp';

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, { maxBuffer: 1e8 });

/** Reads a PDF with qpdf and Poppler. A file that `qpdf --check` warns of is an error. */
export class PdfReader {
  /** Each page's words on one line, in the order that they were drawn. */
  readonly pages: string[];
  readonly text: string;

  constructor(
    readonly path: string,
    readonly fileName = '',
  ) {
    run('qpdf', '--check', path);
    this.pages = String(run('pdftotext', '-raw', path, '-'))
      .split('\f')
      .slice(0, -1)
      .map((page) => page.replace(/\s+/g, ' ').trim());
    this.text = this.pages.join(' ');
  }

  /** The words that lie nearer than `margin` points to an edge. */
  wordsInMargins(margin: number) {
    const boxes = String(run('pdftotext', '-raw', '-bbox', this.path, '-'));
    const [, width, height] =
      /<page width="(.+?)" height="(.+?)"/.exec(boxes) ?? [];
    const word = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*)</g;
    return [...boxes.matchAll(word)]
      .filter(
        ([, left, top, right, bottom]) =>
          Math.min(+left, +top, +width - +right, +height - +bottom) < margin,
      )
      .map((match) => match[5]);
  }

  /** Where its links lead, once each. */
  links() {
    const objects = String(run('qpdf', '--json', this.path));
    const links = [...objects.matchAll(/"\/URI": "u:(.*)"/g)];
    return [...new Set(links.map((match) => match[1]))];
  }

  /** For each font, whether it is embedded. */
  fontsEmbedded() {
    const list = String(run('pdffonts', this.path));
    return [...list.matchAll(/(yes|no) +(yes|no) +(yes|no) /g)].map(
      (match) => match[1] === 'yes',
    );
  }

  /** Each bitmap's size in pixels, as `width×height`. */
  pictures() {
    const list = String(run('pdfimages', '-list', this.path));
    return [...list.matchAll(/ image +(\d+) +(\d+)/g)].map(
      ([, width, height]) => `${width}×${height}`,
    );
  }

  /** Decodes the QR code that stands above the last `caption` on a page, from a picture of that page. */
  async codeAbove(caption: string, page = 1) {
    const only = ['-f', `${page}`, '-l', `${page}`];
    const boxes = String(
      run('pdftotext', ...only, '-raw', '-bbox', this.path, '-'),
    );
    const word = new RegExp(`xMin="(\\S+)" yMin="(\\S+)".*>${caption}<`, 'g');
    const [, left, top] = [...boxes.matchAll(word)].at(-1) ?? [];
    const pixels = (points: number) => `${Math.round(points * 4)}`;
    const around = ['-x', pixels(+left - 45), '-y', pixels(+top - 92)];
    const size = ['-W', pixels(118), '-H', pixels(92), '-r', pixels(72)];
    const { data, info } = await sharp(
      run('pdftoppm', '-png', ...only, ...around, ...size, this.path),
    )
      .raw()
      .toBuffer({ resolveWithObject: true });
    return decodeQR({ width: info.width, height: info.height, data });
  }
}
