import { useFonts } from 'expo-font';
import { FONTS } from '@/theme/fonts';

/** Also true once loading has failed, since the system's font will do. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
