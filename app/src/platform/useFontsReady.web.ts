import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONTS } from '@/theme/fonts';
import type * as Native from './useFontsReady';

// A build's page declares small cuts of the fonts. The development server has only the whole files.
const loading = Promise.allSettled<unknown>(
  __DEV__
    ? [loadAsync(FONTS)]
    : Array.from(document.fonts, (face) => face.load()),
);

export const useFontsReady: typeof Native.useFontsReady = () => {
  const [ready, setReady] = useState(false);
  useEffect(() => void loading.then(() => setReady(true)), []);
  return ready;
};
