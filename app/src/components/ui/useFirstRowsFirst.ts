import { useAfterPaint } from '@/hooks/useAfterPaint';

/** For rows in a scrolling screen: only a screenful in its first frame, and then all of them. */
export function useFirstRowsFirst<T>(
  rows: readonly T[],
  screenful: number,
): readonly T[] {
  return useAfterPaint() ? rows : rows.slice(0, screenful);
}
