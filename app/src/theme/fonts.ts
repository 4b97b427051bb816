import Ionicons from '@expo/vector-icons/Ionicons';
import { Signika_600SemiBold } from '@expo-google-fonts/signika/600SemiBold';
import { HEADING_FONT } from './tokens';

/** Each font's file, by the name of its family. */
export const FONTS: Record<string, number | string> = {
  [HEADING_FONT]: Signika_600SemiBold,
  ...Ionicons.font,
};
