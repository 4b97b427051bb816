import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { readSignIn } from '@/hooks/useSessionControls';
import { DEFAULT_SERVER } from '@/platform/defaultServer';
import { SignInSteps } from './SignInSteps';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen(): ReactNode {
  const [serverUrl, setServerUrl] = useState<string>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    readSignIn()
      .then((last) => setServerUrl(last?.serverUrl ?? DEFAULT_SERVER))
      .catch(showBoundary);
  }, [showBoundary]);
  return (
    <WelcomeFrame title="Welcome">
      {serverUrl !== undefined && (
        <SignInSteps serverUrl={serverUrl} email="" />
      )}
    </WelcomeFrame>
  );
}
