import { useStore, type Atom } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

/** `useAtomValue` for what every row reads. Jotai's own renders each reader again once it has mounted. */
export function useRowAtom<Value>(atom: Atom<Value>): Value {
  const store = useStore();
  const subscribe = useCallback(
    (listener: () => void) => store.sub(atom, listener),
    [store, atom],
  );
  return useSyncExternalStore(subscribe, () => store.get(atom));
}
