import type { ReactNode } from 'react';
import { TextField } from '../forms/TextField';
import { ThemedText } from '../ui/ThemedText';
import { whereToLook, type CodeRequest } from './codeRequest';

interface Props {
  request: CodeRequest;
  onSubmit?: () => void;
}

export const CodeField = ({ request, onSubmit }: Props): ReactNode => (
  <>
    <ThemedText color="muted" variant="small">
      {whereToLook(request)}
    </ThemedText>
    <TextField
      name="code"
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={onSubmit}
    />
  </>
);
