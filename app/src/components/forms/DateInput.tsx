import { formatDay, formatTime } from '@pbm/shared/helpers/dates/formatDate';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useInputStyle } from './useInputStyle';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { useTheme } from '@/hooks/useTheme';
import { TOUCH_TARGET } from '@/theme/tokens';
import { LOCALE } from '@/platform/locale';

export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty when not set. */
  value: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

function toDate({ mode, value }: DateInputProps): Date {
  if (!value) return dayjs().startOf('hour').toDate();
  // Noon, and a fixed day for times, keep clear of daylight-saving changes.
  return dayjs(
    mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`,
  ).toDate();
}

export function DateInput(props: DateInputProps): ReactNode {
  const { mode, label, value, invalid, onChange } = props;
  const { scheme, colors } = useTheme();
  const inputStyle = useInputStyle(invalid);
  const date = toDate(props);
  const pick = (picked: Date): void =>
    onChange(dayjs(picked).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'));
  const picker = {
    mode,
    value: date,
    onValueChange: (_event: unknown, picked: Date) => pick(picked),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View
        style={{
          minHeight: TOUCH_TARGET,
          alignItems: 'flex-start',
          justifyContent: 'center',
        }}
      >
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          themeVariant={scheme}
          accentColor={colors.brand}
        />
      </View>
    );
  }

  const text =
    mode === 'date' ? formatDay(value) : formatTime(date.toISOString(), LOCALE);
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={value ? text : 'Not set'}
      style={[inputStyle.box, { justifyContent: 'center' }]}
      onPress={() =>
        Platform.OS === 'ios' ? pick(date) : DateTimePickerAndroid.open(picker)
      }
    >
      <ThemedText color={value ? 'text' : 'muted'}>
        {value ? text : 'Not set'}
      </ThemedText>
    </Tappable>
  );
}
