import { atom, useSetAtom } from 'jotai';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useAttempt } from '@/hooks/useAttempt';
import { reportCrash } from '@/platform/crashReports';
import { storage } from '@/platform/storage';

const KEY = 'hide-cancelled';

const hiddenAtom = atom(false);
hiddenAtom.onMount = (setHidden) => {
  storage.read([KEY]).then(([text]) => setHidden(text === 'true'), reportCrash);
};

/** Whether the calendar leaves out cancelled orders. Each device remembers its own choice. */
export function useHideCancelled(): [boolean, (hidden: boolean) => void] {
  const hidden = useAtomNow(hiddenAtom);
  const setHidden = useSetAtom(hiddenAtom);
  const attempt = useAttempt();
  return [
    hidden,
    (choice) => {
      setHidden(choice);
      attempt(() => storage.write(KEY, String(choice)));
    },
  ];
}
