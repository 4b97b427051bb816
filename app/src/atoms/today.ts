import { localDay } from '@pbm/shared/dates/day';
import { atom } from 'jotai';
import { AppState } from 'react-native';

export const todayAtom = atom(localDay(Date.now()));

// The app can stay open past midnight, or sleep through it.
todayAtom.onMount = (setToday) => {
  const refresh = (): void => setToday(localDay(Date.now()));
  const timer = setInterval(refresh, 30_000);
  const wake = AppState.addEventListener('change', refresh);
  refresh();
  return () => {
    clearInterval(timer);
    wake.remove();
  };
};
