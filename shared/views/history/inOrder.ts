import { compareText } from '../../helpers/dates/day';
import type { ChangeLine } from '../../writes/activity/ChangeLine';

/** Oldest first. */
export const inOrder = (lines: readonly ChangeLine[]): ChangeLine[] =>
  [...lines].sort(
    (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  );
