import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import { LOGO_LIMITS } from '@pbm/shared/model/logos';
import type { Logo } from '@pbm/shared/rules/logoOf';
import { getDocumentAsync } from 'expo-document-picker';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';

export const LARGEST_PICTURE_MB = 20;

// Enough for 300 dots an inch at the size that papers print it.
const BOX = { width: 800, height: 400 };

async function shrink(
  picture: ImageRef,
  scale: number,
  format: SaveFormat,
): Promise<Logo> {
  const scaled = (side: number): number => Math.round(side * scale) || 1;
  const small = await ImageManipulator.manipulate(picture)
    .resize({ width: scaled(picture.width), height: scaled(picture.height) })
    .renderAsync();
  const { base64, width, height } = await small.saveAsync({
    base64: true,
    format,
    compress: 0.9,
  });
  const image = `data:image/${format};base64,${base64}`;
  return image.length <= LOGO_LIMITS.length
    ? { image, width, height }
    : shrink(small, 0.75, format);
}

/** Lets the user choose a picture, and makes it small. Undefined if they chose none. */
export async function pickLogo(): Promise<Logo | undefined> {
  const { assets } = await getDocumentAsync({
    type: ['image/png', 'image/jpeg'],
  });
  if (!assets?.[0]) return undefined;
  const [{ uri, size = 0, mimeType }] = assets;
  if (size > LARGEST_PICTURE_MB * 2 ** 20)
    throw invalid(
      'logo',
      `Choose a picture of up to ${LARGEST_PICTURE_MB} MB.`,
    );
  const picture = await ImageManipulator.manipulate(uri)
    .renderAsync()
    .catch(() => {
      throw invalid('logo', 'This could not be read as a PNG or JPEG picture.');
    });
  return shrink(
    picture,
    Math.min(1, BOX.width / picture.width, BOX.height / picture.height),
    // Only a PNG keeps a clear background.
    mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG,
  );
}
