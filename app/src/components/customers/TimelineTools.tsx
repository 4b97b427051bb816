import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import type { Timeline } from './useTimeline';

/** Beside the first month's heading, so that they take no row of their own. */
export function TimelineTools({ timeline }: { timeline: Timeline }): ReactNode {
  const { query, setQuery, changesHidden, toggleChanges } = timeline;
  return (
    <>
      {changesHidden !== null && !query?.trim() && (
        <Button
          small
          kind="plain"
          label={changesHidden ? 'Show changes' : 'Hide changes'}
          onPress={toggleChanges}
        />
      )}
      {query === null && (
        <IconButton
          icon="search-outline"
          label="Search history"
          onPress={() => setQuery('')}
        />
      )}
    </>
  );
}
