import type { Milli } from '../../helpers/money/amount';

/**
 * What a save may have to ask. For `added`, `lowered` and `over`, yes means that the order's price
 * follows. For `year` it means a copy with a number in that year. The others can only be agreed to.
 */
export type SaveQuestion =
  | { about: 'added' | 'lowered' | 'over' | 'held'; amount: Milli }
  | { about: 'year'; number: string; year: number }
  | { about: 'zero' };

/** Resolves to null when the user goes back to the editor. */
export type Ask = (question: SaveQuestion) => Promise<boolean | null>;
