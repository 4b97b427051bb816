import { useState, type ReactNode } from 'react';
import { Button } from '../ui/Button';

interface Props<T> {
  rows: readonly T[];
  /** Draws one row, with its key. */
  children: (row: T, index: number) => ReactNode;
}

/** A file may give thousands of rows. The first stand here, so that what follows them stays in reach. */
export function FirstFew<T>({ rows, children }: Props<T>): ReactNode {
  const [shown, setShown] = useState(10);
  return (
    <>
      {rows.slice(0, shown).map(children)}
      {rows.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${rows.length - shown} left)`}
          onPress={() => setShown(shown + 100)}
        />
      )}
    </>
  );
}
