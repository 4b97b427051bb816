import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep, type CodeRequest } from './EmailStep';

interface Props {
  serverUrl: string;
  email: string;
}

export function SignInSteps({ serverUrl, email }: Props): ReactNode {
  const [request, setRequest] = useState<CodeRequest>({
    serverUrl,
    email,
    delivery: null,
  });
  return request.delivery ? (
    <CodeStep
      request={request}
      onBack={() => setRequest({ ...request, delivery: null })}
    />
  ) : (
    <EmailStep defaults={request} onSent={setRequest} />
  );
}
