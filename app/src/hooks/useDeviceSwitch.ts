import { atom, useSetAtom, type PrimitiveAtom } from 'jotai';
import { storage } from '@/platform/storage';
import { useAtomNow } from './useAtomNow';
import { useAttempt } from './useAttempt';

function storedSwitch(key: string): PrimitiveAtom<boolean> {
  const isOn = atom(false);
  isOn.onMount = (set) => {
    // A device that cannot read the choice leaves it off.
    storage.read([key]).then(
      ([text]) => set(Boolean(text) && text !== 'false'),
      () => {},
    );
  };
  return isOn;
}

const SWITCHES = {
  changesHidden: storedSwitch('changesHidden'),
  'hide-cancelled': storedSwitch('hide-cancelled'),
};

/** A choice of what a screen leaves out. Each device remembers its own. */
export function useDeviceSwitch(
  key: keyof typeof SWITCHES,
): [boolean, (isOn: boolean) => void] {
  const set = useSetAtom(SWITCHES[key]);
  const attempt = useAttempt();
  function choose(isOn: boolean): void {
    set(isOn);
    attempt(() => storage.write(key, String(isOn)));
  }
  return [useAtomNow(SWITCHES[key]), choose];
}
