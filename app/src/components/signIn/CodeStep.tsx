import { recordFromWire, type WireRecord } from '@pbm/shared/records/wire';
import { verifyRequest } from '@pbm/shared/schemas/signIn';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { userAtom } from '@/atoms/session';
import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useEditForm } from '@/hooks/useEditForm';
import { useSessionControls } from '@/hooks/useSessionControls';
import { callApi } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import type { CodeRequest } from './EmailStep';

interface Props {
  request: CodeRequest;
  onBack: () => void;
}

// The same address gets a new account from a server that has lost the old one.
const OTHER_ACCOUNT: Question = {
  title: 'This is a different account',
  message:
    'The records and unsent changes on this device belong to the account that was signed in before. After switching they are neither shown nor sent. If the server has lost that account, restore its backup or export your records first.',
  confirm: 'Switch account',
  destructive: true,
};

export function CodeStep({ request, onBack }: Props): ReactNode {
  const { serverUrl, email, delivery } = request;
  const { start } = useSessionControls();
  const current = useAtomValue(userAtom);
  const confirm = useConfirm();
  const { methods, submit } = useEditForm({
    schema: verifyRequest,
    defaults: { email, code: '' },
    async save(body) {
      const { token, user } = await callApi<{
        token: string;
        user: WireRecord<'me'>;
      }>(createTransport(serverUrl), 'POST', '/auth/verify', body);
      if (
        current &&
        current.id !== user.id &&
        !(await confirm(OTHER_ACCOUNT))
      ) {
        onBack();
        return false;
      }
      await start(serverUrl, token, recordFromWire('me', user));
    },
  });
  return (
    <FormProvider {...methods}>
      <ThemedText color="muted" variant="small">
        {delivery === 'email'
          ? `We sent a six-digit code to ${email}. It lasts 10 minutes.`
          : `This server sends no e-mail. Look for the code for ${email} in the terminal where the server runs.`}
      </ThemedText>
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <SubmitButton label="Sign in" onPress={submit} />
      <Button label="Ask for a new one" kind="plain" onPress={onBack} />
    </FormProvider>
  );
}
