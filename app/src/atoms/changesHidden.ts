import { atom } from 'jotai';
import { storage } from '@/platform/storage';

const KEY = 'changesHidden';

const hiddenAtom = atom(false);
hiddenAtom.onMount = (setHidden) => {
  // A device that cannot read the choice shows everything.
  void storage.read([KEY]).then(
    ([stored]) => stored && setHidden(true),
    () => {},
  );
};

/** Whether this device leaves change lines out of customers' timelines. */
export const changesHiddenAtom = atom(
  (get) => get(hiddenAtom),
  (_get, set, hidden: boolean) => {
    set(hiddenAtom, hidden);
    return hidden ? storage.write(KEY, 'yes') : storage.remove([KEY]);
  },
);
