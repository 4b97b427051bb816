import { compareText } from '../dates/day';
import type { ChangeLine } from './ChangeLine';

/** Oldest first. */
export const inOrder = (lines: readonly ChangeLine[]): ChangeLine[] =>
  [...lines].sort(
    (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  );
