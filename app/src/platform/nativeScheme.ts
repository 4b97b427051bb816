import type { ThemeChoice } from '@pbm/shared/model/records/kinds';
import { Appearance } from 'react-native';

/** Makes the system's own pickers, alerts and scroll bars follow the chosen theme. */
export function applyNativeScheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
