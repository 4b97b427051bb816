import type { TimelineEntry } from '@pbm/shared/views/history/joinTransfers';
import { timelineOf } from '@pbm/shared/views/history/timeline';
import type { Customer } from '@pbm/shared/model/records/types';
import { useMemo, useState } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useDeviceSwitch } from '@/hooks/useDeviceSwitch';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { thisReader } from '@/platform/calendar';
import type { Studio } from '@/sync/Studio';
import { historyFilter } from './filterHistory';
import { findableOf } from './findableOf';
import { pinnedOf, timelineItems, type HistoryItem } from './historyItems';

const FIRST_ENTRIES = 40;

export interface Timeline {
  items: HistoryItem[];
  /** Null until the filter is asked for, so that the history starts higher up. */
  query: string | null;
  setQuery: (query: string | null) => void;
  /** Null for a customer without change lines. */
  changesHidden: boolean | null;
  toggleChanges: () => void;
  showAllShoots: () => void;
}

/** The All tab: its rows, and what narrows them. */
export function useTimeline(
  customer: Customer,
  history: readonly TimelineEntry[],
  studio: Studio,
): Timeline {
  const today = useToday();
  const { digits, format } = useMoney();
  const [query, setQuery] = useState<string | null>(null);
  const [isUnfolded, setUnfolded] = useState(false);
  const [hidden, setHidden] = useDeviceSwitch('changesHidden');

  const lines = studio.list('activity', 'customerId', customer.id);
  const typed = query?.trim() ?? '';
  const isSearching = typed !== '';
  // A search also looks through hidden changes: finding nothing would say that it never happened.
  const showsChanges = !hidden || isSearching;
  // The first frame has room for only the newest entries, so the older ones are placed after it.
  const from = useAfterPaint() ? undefined : history.at(-FIRST_ENTRIES)?.date;
  const entries = useMemo(
    () => [
      ...timelineOf(history, showsChanges ? lines : [], from),
      ...pinnedOf(customer),
    ],
    [history, showsChanges, lines, from, customer],
  );
  const findables = useMemo(() => {
    if (!isSearching) return null;
    const around = { studio, today, format, reader: thisReader() };
    return entries.map((entry) => ({ entry, row: findableOf(entry, around) }));
  }, [isSearching, entries, studio, today, format]);

  const matches = historyFilter(typed, digits);
  const found = findables?.flatMap(({ entry, row }) =>
    matches(row) ? entry : [],
  );
  return {
    items: timelineItems(
      found ?? entries,
      found || isUnfolded ? undefined : today,
    ),
    query,
    setQuery,
    changesHidden: lines.length > 0 ? hidden : null,
    toggleChanges: () => setHidden(!hidden),
    showAllShoots: () => setUnfolded(true),
  };
}
