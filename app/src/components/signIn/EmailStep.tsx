import { signInEmail } from '@pbm/shared/schemas/signIn';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { callApi } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';
import { SubmitButton } from '../forms/SubmitButton';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { serverAddress } from './serverAddress';

export interface CodeRequest {
  serverUrl: string;
  email: string;
  /** Where the code went. Null until one is sent. */
  delivery: 'email' | 'console' | null;
}

const schema = z.object({ serverUrl: serverAddress, email: signInEmail });

interface Props {
  defaults: CodeRequest;
  onSent: (request: CodeRequest) => void;
}

export function EmailStep({ defaults, onSent }: Props): ReactNode {
  const { methods, submit } = useEditForm({
    schema,
    defaults,
    async save({ serverUrl, email }) {
      const { delivery } = await callApi<CodeRequest>(
        createTransport(serverUrl),
        'POST',
        '/auth/code',
        { email },
      );
      onSent({ serverUrl, email, delivery });
    },
  });
  return (
    <FormProvider {...methods}>
      <TextField
        name="serverUrl"
        label="Server address"
        placeholder="https://studio.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="email"
        label="E-mail address"
        autoComplete="email"
        onSubmitEditing={submit}
        {...EMAIL_INPUT}
      />
      <SubmitButton label="Send code" onPress={submit} />
    </FormProvider>
  );
}
