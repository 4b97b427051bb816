import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './actions';

/** Chooses a day or time: in Android's dialog, or in the picker that iOS shows in place. */
export async function pickDate(label: string, date: Date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    return tap(label);
  }
  // An empty field has no picker until it is tapped.
  if (screen.queryByRole('button', { name: label })) await tap(label);
  const picker = await screen.findByLabelText(label);
  await act(async () =>
    fireEvent(picker, 'change', {
      nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
    }),
  );
}
