/** The colour behind the mark. */
export const BRAND = '#14555A';
