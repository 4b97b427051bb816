import { useRef, type ReactNode } from 'react';
import { View } from '@/platform/primitives';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { DateInput } from './DateInput';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTextValue } from './useTextValue';

interface Props extends FieldProps {
  /** A date is held as `YYYY-MM-DD`, a time as `HH:mm`. */
  mode?: 'date' | 'time';
  optional?: boolean;
  onMoved?: (from: string, to: string) => void;
}

export function DateField({
  name,
  mode = 'date',
  optional,
  onMoved,
  ...frame
}: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useTextValue(name);
  // While a part is being typed over, a browser's field is empty.
  const lastWhole = useRef(value);
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateInput
            mode={mode}
            label={frame.label}
            value={value}
            invalid={fieldState.invalid}
            onChange={(picked) => {
              onChange(picked);
              lastWhole.current = value || lastWhole.current;
              onMoved?.(lastWhole.current, picked);
            }}
          />
        </View>
        {optional && value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={`Clear ${frame.label}`}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}
