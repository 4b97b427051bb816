import { loadAsync } from 'expo-font';
import { FONTS } from '@/theme/fonts';
import type * as Native from './useFontsReady';

// A build's page has loaded small cuts of the fonts by now. The development server has only the whole files.
if (__DEV__) void loadAsync(FONTS);

export const useFontsReady: typeof Native.useFontsReady = () => true;
