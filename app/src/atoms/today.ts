import {
  localDay,
  toInstant,
  type Instant,
} from '@pbm/shared/helpers/dates/day';
import { atom } from 'jotai';
import { AppState } from 'react-native';

const thisMinute = (): Instant => toInstant(new Date().setSeconds(0, 0));

export const minuteAtom = atom(thisMinute());

// The app can stay open past midnight or the end of a shoot, or sleep through it.
minuteAtom.onMount = (setMinute) => {
  const refresh = (): void => setMinute(thisMinute());
  const timer = setInterval(refresh, 30_000);
  const wake = AppState.addEventListener('change', (state) => {
    if (state === 'active') refresh();
  });
  refresh();
  return () => {
    clearInterval(timer);
    wake.remove();
  };
};

export const todayAtom = atom((get) => localDay(get(minuteAtom)));
