import type { ThemeChoice } from '@pbm/shared/model/records/kinds';
import { Appearance } from 'react-native';

/** Makes the system's own pickers, alerts and scroll bars follow the chosen theme. A browser also shows the ground around the app. */
export function applyNativeScheme(choice: ThemeChoice, _ground: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
