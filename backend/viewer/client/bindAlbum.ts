/** Wider than any single page that labs print, so it is two facing pages. */
const SPREAD_RATIO = 1.55;

export interface Leaf {
  /** The PDF's page, from 0. */
  page: number;
  /** A blank leaf faces a single page among spreads. */
  part: 'whole' | 'left' | 'right' | 'blank';
}

export interface Binding {
  /** A leaf's width over its height. */
  leafRatio: number;
  /** The PDF's pages are spreads, so two leaves always show together. */
  spreads: boolean;
  /** The first leaf stands alone. */
  cover: boolean;
  leaves: Leaf[];
}

/**
 * Turns a PDF's pages into a book's leaves. The most usual page shape sets the
 * book's shape, and other pages are fitted inside it. Spreads fold at the middle.
 */
export function bindAlbum(
  pages: readonly { width: number; height: number }[],
): Binding {
  const ratios = pages.map(({ width, height }) => width / height);
  const usual =
    [...ratios].sort((a, b) => a - b)[Math.floor(ratios.length / 2)] ?? 1;
  const spreads = usual >= SPREAD_RATIO;
  const leaves = ratios.flatMap((ratio, page): Leaf[] => {
    const isOuter = page === 0 || page === ratios.length - 1;
    const parts: Leaf['part'][] =
      spreads && ratio >= SPREAD_RATIO
        ? ['left', 'right']
        : spreads && !isOuter
          ? ['blank', 'whole']
          : ['whole'];
    return parts.map((part) => ({ page, part }));
  });
  return {
    leafRatio: spreads ? usual / 2 : usual,
    spreads,
    cover: leaves[0]?.part === 'whole',
    leaves,
  };
}
