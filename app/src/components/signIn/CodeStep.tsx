import { verifyRequest } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useEditForm } from '@/hooks/useEditForm';
import { SubmitButton } from '../forms/SubmitButton';
import { Button } from '../ui/Button';
import { CodeField } from './CodeField';
import type { CodeRequest } from './codeRequest';
import { useSignIn } from './useSignIn';

interface Props {
  request: CodeRequest;
  onBack: () => void;
}

export function CodeStep({ request, onBack }: Props): ReactNode {
  const signIn = useSignIn(request.serverUrl);
  const { methods, submit } = useEditForm({
    schema: verifyRequest,
    defaults: { email: request.email, code: '' },
    async save(body) {
      const isIn = await signIn(body);
      if (!isIn) onBack();
      return isIn;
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
