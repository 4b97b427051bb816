import { useState, type ReactNode } from 'react';
import { SPACE } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Picker, type PickerOption } from '../ui/Picker';
import { Tappable } from '../ui/Tappable';
import { ThemedText } from '../ui/ThemedText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputStyle } from './useInputStyle';
import { useTextValue } from './useTextValue';

interface Props extends FieldProps {
  options: readonly PickerOption[];
  /** For a long list: all the options, made only when it opens. `options` then need hold only the chosen one. */
  everyOption?: () => readonly PickerOption[];
  empty?: string;
  find?: (search: string) => readonly PickerOption[];
  onOpen?: () => void;
  onPicked?: (value: string) => void;
}

export function PickerField({
  name,
  options,
  everyOption,
  empty,
  find,
  onOpen,
  onPicked,
  ...frame
}: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useTextValue(name);
  const { box } = useInputStyle(fieldState.invalid);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const text = chosen?.label ?? 'Choose';
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Tappable
        aria-label={`${frame.label}: ${text}`}
        onPress={() => {
          setOpen(true);
          onOpen?.();
        }}
        style={[box, layout.row, { paddingVertical: SPACE.sm }]}
      >
        <ThemedText color={chosen ? 'text' : 'muted'} style={layout.fill}>
          {text}
        </ThemedText>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      {open && (
        <Picker
          title={frame.label}
          options={everyOption?.() ?? options}
          value={value}
          empty={empty}
          find={find}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            onChange(picked);
            onPicked?.(picked);
          }}
        />
      )}
    </FieldFrame>
  );
}
