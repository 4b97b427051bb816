import { signInEmail } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { SubmitButton } from '../forms/SubmitButton';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { requestCode, type CodeRequest } from './codeRequest';
import { serverAddress } from './serverAddress';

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
      onSent(await requestCode(serverUrl, email));
    },
  });
  const bringCode = methods.handleSubmit((body) =>
    onSent({ ...body, delivery: 'spare' }),
  );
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
      <Button
        label="I have a code"
        kind="plain"
        onPress={() => void bringCode()}
      />
    </FormProvider>
  );
}
