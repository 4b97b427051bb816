import { useEffect } from 'react';
import { systemClock } from '@/sync/Clock';
import { runInSlices } from '@/sync/runInSlices';
import type { Studio } from '@/sync/Studio';

/** The first two letters of a search need no records, which leaves time to read them before the third. */
export function usePreparedSearch(studio: Studio, isSearching: boolean): void {
  useEffect(
    () =>
      isSearching
        ? runInSlices(systemClock, studio.prepareSearch())
        : undefined,
    [studio, isSearching],
  );
}
