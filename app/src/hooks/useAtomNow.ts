import { useStore, type Atom } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

/** An atom's value. Jotai's own hooks render each reader again once it has mounted, and can show a change a frame late. */
export function useAtomNow<Value>(atom: Atom<Value>): Value {
  const store = useStore();
  const subscribe = useCallback(
    (listener: () => void) => store.sub(atom, listener),
    [store, atom],
  );
  return useSyncExternalStore(subscribe, () => store.get(atom));
}
