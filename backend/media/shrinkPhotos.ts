import { groupBy } from '@pbm/shared/helpers/groupBy';
import sharp from 'sharp';
import type { PdfFile, Span } from './PdfFile';
import type { PlacedImage } from './placedImages';

/** Nearer its own size than this, a photo is quicker drawn as it is. */
const LARGEST_SCALE = 0.7;
const DICTIONARY_BYTES = 2048;
/** A colour that stands for "clear", or decoding rules that sharp cannot see. */
const NEEDS_ITS_OWN_VALUES =
  /\/Mask\s*\[|\/ColorTransform\s+0|\/DecodeParms[\s[]*\d/;

/** The text of the image's dictionary, which stands just before its stream. */
function dictionaryOf(file: PdfFile, { position }: Span): string {
  const length = Math.min(position, DICTIONARY_BYTES);
  const text = file.read({ position: position - length, length });
  return text.toString('latin1', Math.max(0, text.lastIndexOf('endobj')));
}

/** The same channels with fewer pixels. What the values mean is left to the PDF. */
async function shrink(
  jpeg: Buffer,
  placements: PlacedImage[],
): Promise<Buffer | null> {
  const scale = Math.max(...placements.map((image) => image.scale));
  if (!(scale <= LARGEST_SCALE)) return null;
  const photo = sharp(jpeg, { ignoreIcc: true });
  const { width, height, space } = await photo.metadata();
  const smallWidth = Math.ceil(width * scale);
  const suits = (image: PlacedImage): boolean =>
    image.width === width && image.height === height && !image.indexed;
  // PDFium takes the JPEG's size over the dictionary's only if it is narrower.
  if (smallWidth === width || !placements.every(suits)) return null;
  if (space === 'cmyk') photo.pipelineColourspace(space);
  // The finished page halves its colour detail too, but each ink needs all of its own.
  const chromaSubsampling = space === 'cmyk' ? '4:4:4' : '4:2:0';
  return photo
    .resize(smallWidth, Math.ceil(height * scale), {
      fit: 'fill',
      kernel: 'cubic',
    })
    .toColourspace(space)
    .jpeg({ quality: 95, chromaSubsampling, optimiseCoding: false })
    .toBuffer();
}

/**
 * Replaces a page's JPEGs by ones of the size that they are drawn at, since sharp
 * shrinks a photo far quicker than PDFium. Only the stream changes, so PDFium still
 * applies the image's masks, colour space, profile and Decode array.
 */
export async function shrinkPhotos(
  file: PdfFile,
  images: PlacedImage[],
): Promise<void> {
  const byLength = groupBy(images, ({ byteLength }) => byteLength);
  for (const span of file.servedJpegs()) {
    const placements = byLength.get(span.length);
    if (!placements || NEEDS_ITS_OWN_VALUES.test(dictionaryOf(file, span)))
      continue;
    // PDFium draws what it can of a photo that sharp refuses.
    const small = await shrink(file.read(span), placements).catch(() => null);
    if (small) file.replace(span, small);
  }
}
