import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInput } from 'react-native';

/** A text input that lifts its sheet above the keyboard. */
export const SheetTextInput = BottomSheetTextInput as typeof TextInput &
  typeof BottomSheetTextInput;
