import { useEffect, useState } from 'react';
import { FONTS } from '@/theme/fonts';
import type * as Native from './useFontsReady';

// Started as the script loads, and with no polling, where expo-font would wait for the first render.
const loading = Promise.allSettled(
  Object.entries(FONTS).map(([family, file]) => {
    const face = new FontFace(family, `url("${file}")`);
    document.fonts.add(face);
    return face.load();
  }),
);

export const useFontsReady: typeof Native.useFontsReady = () => {
  const [ready, setReady] = useState(false);
  useEffect(() => void loading.then(() => setReady(true)), []);
  return ready;
};
