import { recordFromWire } from '@pbm/shared/model/records/wire';
import { verifyRequest } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { userAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useEditForm } from '@/hooks/useEditForm';
import { useSessionControls } from '@/hooks/useSessionControls';
import { SubmitButton } from '../forms/SubmitButton';
import { Button } from '../ui/Button';
import { CodeField } from './CodeField';
import { forgetRequest, type CodeRequest } from './codeRequest';
import { verifyCode } from './verifyCode';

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
  const { serverUrl, email } = request;
  const { start } = useSessionControls();
  const current = useAtomNow(userAtom);
  const confirm = useConfirm();
  const { methods, submit } = useEditForm({
    schema: verifyRequest,
    defaults: { email, code: '' },
    async save(body) {
      const { token, user } = await verifyCode(serverUrl, body);
      if (
        current &&
        current.id !== user.id &&
        !(await confirm(OTHER_ACCOUNT))
      ) {
        onBack();
        return false;
      }
      await forgetRequest();
      await start(serverUrl, token, recordFromWire('me', user));
    },
  });
  return (
    <FormProvider {...methods}>
      <CodeField request={request} onSubmit={submit} />
      <SubmitButton label="Sign in" onPress={submit} />
      <Button label="Ask for a new one" kind="plain" onPress={onBack} />
    </FormProvider>
  );
}
