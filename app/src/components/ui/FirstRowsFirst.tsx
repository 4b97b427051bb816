import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

interface Props<T> {
  rows: readonly T[];
  screenful?: number;
  /** Draws one row, with its key. */
  children: (row: T, index: number) => ReactNode;
}

/** Rows in a scrolling screen: only a screenful in its first frame, and then all of them. */
export function FirstRowsFirst<T>({
  rows,
  screenful = 12,
  children,
}: Props<T>): ReactNode {
  return (useAfterPaint() ? rows : rows.slice(0, screenful)).map(children);
}
