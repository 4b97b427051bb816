import { useIsFocused, usePathname } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { StudioSync } from '@/sync/StudioSync';
import { useAtomNow } from './useAtomNow';

const USUAL_GAP_MS = 30_000;
// Long enough for a new screen to be drawn first.
const AFTER_NAVIGATION_MS = 500;
const FRESH_MS = 10_000;

/** What the screens in sight have asked for. */
const wishesAtom = atom<readonly { gapMs: number }[]>([]);
const gapAtom = atom((get) =>
  Math.min(USUAL_GAP_MS, ...get(wishesAtom).map(({ gapMs }) => gapMs)),
);

function poll(sync: StudioSync, gapMs: number): void {
  const { online, failing, lastSyncedAt } = sync.status();
  // After a failure, the sync object tries again at its own, slower pace.
  if (AppState.currentState === 'background' || !online || failing) return;
  const age = Date.now() - Date.parse(lastSyncedAt ?? '1970');
  if (age > Math.min(FRESH_MS, gapMs / 2)) void sync.syncNow();
}

/** Fetches what has changed elsewhere while the app is in front, and soon after each new screen. */
export function usePolling(sync: StudioSync | undefined): void {
  const pathname = usePathname();
  const gapMs = useAtomNow(gapAtom);
  useEffect(() => {
    if (!sync) return;
    const soon = setTimeout(() => poll(sync, gapMs), AFTER_NAVIGATION_MS);
    const regular = setInterval(() => poll(sync, gapMs), gapMs);
    return () => {
      clearTimeout(soon);
      clearInterval(regular);
    };
  }, [sync, pathname, gapMs]);
}

/** Polls more often while this screen is in sight. Null asks for nothing. */
export function useQuickerPolling(gapMs: number | null): void {
  const setWishes = useSetAtom(wishesAtom);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || gapMs === null) return;
    const wish = { gapMs };
    setWishes((wishes) => [...wishes, wish]);
    return () => setWishes((wishes) => wishes.filter((each) => each !== wish));
  }, [setWishes, focused, gapMs]);
}
