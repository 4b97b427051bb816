import { useEffect, useState, type ReactNode } from 'react';
import { reportCrash } from '@/platform/crashReports';
import {
  forgetRequest,
  recallRequest,
  rememberRequest,
  type CodeRequest,
} from './codeRequest';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  serverUrl: string;
  email: string;
  isMoving?: boolean;
}

export function SignInSteps({ serverUrl, email, isMoving }: Props): ReactNode {
  const [request, setRequest] = useState<CodeRequest>();
  useEffect(() => {
    void recallRequest()
      .catch(reportCrash)
      .then((last) => setRequest(last ?? { serverUrl, email, delivery: null }));
  }, [serverUrl, email]);

  function show(next: CodeRequest): void {
    setRequest(next);
    (next.delivery ? rememberRequest(next) : forgetRequest()).catch(
      reportCrash,
    );
  }

  if (!request) return null;
  return request.delivery ? (
    <CodeStep
      request={request}
      onBack={() => show({ ...request, delivery: null })}
    />
  ) : (
    <EmailStep defaults={request} isMoving={isMoving} onSent={show} />
  );
}
