import type { PageSize } from '../db/models/albums';

/** Sharp on a tablet or a desk, and too small to print an album from. */
export const SCREEN: PageSize = { width: 2048, height: 1536 };

/** The pixels that a page of any size comes out at. */
export function screenSize({ width, height }: PageSize): PageSize {
  const scale = Math.min(SCREEN.width / width, SCREEN.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
