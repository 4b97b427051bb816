import { fstatSync, openSync, readSync } from 'node:fs';
import { isWholePdf } from './isWholePdf';
import { UnusablePdf } from './UnusablePdf';

/** A run of bytes in the file. */
export interface Span {
  position: number;
  length: number;
}

/**
 * A PDF's bytes as PDFium is given them. It reads each stream in one piece, which
 * is how the JPEGs are found here, and how smaller ones take their place.
 */
export class PdfFile {
  readonly size: number;
  private readonly descriptor: number;
  private readonly jpegs = new Map<number, Span>();
  private readonly replacements = new Map<number, Buffer>();

  constructor(path: string) {
    this.descriptor = openSync(path, 'r');
    this.size = fstatSync(this.descriptor).size;
    if (!isWholePdf(this.descriptor, this.size)) throw new UnusablePdf();
  }

  /** Fills `target` for PDFium. False if the file ends first. */
  serve(target: Uint8Array, position: number): boolean {
    const { length } = target;
    const replacement = this.replacements.get(position);
    if (replacement && this.jpegs.get(position)?.length === length) {
      target.fill(0, replacement.length).set(replacement);
      return true;
    }
    const count = readSync(this.descriptor, target, 0, length, position);
    const isJpeg = target[0] === 0xff && target[1] === 0xd8;
    if (isJpeg && length > (this.jpegs.get(position)?.length ?? 0)) {
      this.jpegs.set(position, { position, length });
    }
    return count === length;
  }

  /** The JPEGs served since `forget`. An encrypted file shows none. */
  servedJpegs(): Span[] {
    return [...this.jpegs.values()];
  }

  read({ position, length }: Span): Buffer {
    const bytes = Buffer.allocUnsafe(length);
    const count = readSync(this.descriptor, bytes, 0, length, position);
    return bytes.subarray(0, count);
  }

  /** The file's offsets must hold, so a longer JPEG is passed over. */
  replace({ position, length }: Span, jpeg: Buffer): void {
    if (jpeg.length <= length) this.replacements.set(position, jpeg);
  }

  forget(): void {
    this.jpegs.clear();
    this.replacements.clear();
  }
}
