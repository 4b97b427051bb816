/** In points. The template asks for it, but iOS takes margins only as a print option. */
export const PAGE_MARGIN = 45;

const LETTER_REGIONS = 'US CA MX PR PH CL CO CR GT NI PA SV VE BZ'.split(' ');

/** The page in points, for a region code such as `GB`: Letter where that is usual, otherwise A4. */
export const pageSize = (
  region: string | null,
): { width: number; height: number } =>
  region && LETTER_REGIONS.includes(region)
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 };
