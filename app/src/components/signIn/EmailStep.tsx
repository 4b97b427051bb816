import { signInEmail } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { DEFAULT_SERVER, IS_SERVED } from '@/platform/defaultServer';
import { SubmitButton } from '../forms/SubmitButton';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { requestCode, type CodeRequest } from './codeRequest';
import { serverAddress } from './serverAddress';

const schema = z.object({ serverUrl: serverAddress, email: signInEmail });

interface Props {
  defaults: CodeRequest;
  /** The user has come to name another server. */
  isMoving?: boolean;
  onSent: (request: CodeRequest) => void;
}

export function EmailStep({ defaults, isMoving, onSent }: Props): ReactNode {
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
  const { errors, dirtyFields } = useFormState({ control: methods.control });
  const isKnown = IS_SERVED && defaults.serverUrl === DEFAULT_SERVER;
  const hasFailed = Boolean(errors.serverUrl ?? dirtyFields.serverUrl);
  return (
    <FormProvider {...methods}>
      {(!isKnown || hasFailed || isMoving) && (
        <TextField
          name="serverUrl"
          label="Server address"
          placeholder="https://studio.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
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
