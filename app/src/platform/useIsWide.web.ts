import { useSyncExternalStore } from 'react';
import type * as Native from './useIsWide';

// The side bar, the customer list and a table fit from here.
const wide = matchMedia('(min-width: 1000px)');

function subscribe(listener: () => void): () => void {
  wide.addEventListener('change', listener);
  return () => wide.removeEventListener('change', listener);
}

export const useIsWide: typeof Native.useIsWide = () =>
  useSyncExternalStore(subscribe, () => wide.matches);
