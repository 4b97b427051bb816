import { use, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { SheetTextInput } from '@/platform/SheetTextInput';
import { SPACE } from '@/theme/tokens';
import { InSheetContext } from '../ui/Sheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputStyle } from './useInputStyle';
import { useTextValue } from './useTextValue';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Rewrites the text on leaving the field, or says why it cannot be read. */
  tidy?: (text: string) => { text: string } | { problem: string };
}

export const NAME_INPUT: TextInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function TextField({
  name,
  label,
  hint,
  basis,
  tidy,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useTextValue(name);
  const { setError, clearErrors } = useFormContext();
  const error = fieldState.error?.message;
  const { box, text } = useInputStyle(error !== undefined);
  const { colors } = useTheme();
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;

  function leave(): void {
    if (!tidy || value.trim() === '') return;
    const read = tidy(value);
    if ('problem' in read)
      return setError(name, { type: 'tidy', message: read.problem });
    if (read.text !== value) onChange(read.text);
  }

  return (
    <FieldFrame label={label} hint={hint} basis={basis} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        placeholderTextColor={colors.muted}
        onBlur={leave}
        onChangeText={(typed) => {
          if (error) clearErrors(name);
          onChange(typed);
        }}
        style={[
          box,
          text,
          styles.input,
          input.multiline && styles.multiline,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser's input asks for twenty characters' room.
  input: { width: '100%' },
  multiline: {
    minHeight: 88,
    paddingVertical: SPACE.sm,
    textAlignVertical: 'top',
  },
});
