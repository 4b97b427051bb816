import { loadAsync } from 'expo-font';
import { FONTS } from '@/theme/fonts';
import type * as Native from './useFontsReady';

// A build's page declares small cuts of the fonts, which load as the app starts.
// The development server has only the whole files.
if (__DEV__) void loadAsync(FONTS);
else void Promise.allSettled(Array.from(document.fonts, (face) => face.load()));

export const useFontsReady: typeof Native.useFontsReady = () => true;
