import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { deletedAccountAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { readSignIn } from '@/hooks/useSessionControls';
import { DEFAULT_SERVER, IS_SERVED } from '@/platform/defaultServer';
import { Banner } from '../ui/Banner';
import { readInvitation } from './invitation';
import { InvitationStep } from './InvitationStep';
import { SignInSteps } from './SignInSteps';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen(): ReactNode {
  const [serverUrl, setServerUrl] = useState<string>();
  const deletedAccount = useAtomNow(deletedAccountAtom);
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const invitation = IS_SERVED && readInvitation(fragment);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    readSignIn()
      .then((last) => setServerUrl(last?.serverUrl ?? DEFAULT_SERVER))
      .catch(showBoundary);
  }, [showBoundary]);
  return (
    <WelcomeFrame title="Welcome">
      {deletedAccount !== null && (
        <Banner
          alert
          tone="warning"
          message={`The account of ${deletedAccount} was deleted, so its records have been removed from this device.`}
        />
      )}
      {invitation && (
        <InvitationStep
          key={fragment}
          invitation={invitation}
          onDecline={() => router.replace('/sign-in')}
        />
      )}
      {!invitation && serverUrl !== undefined && (
        <SignInSteps serverUrl={serverUrl} email="" />
      )}
    </WelcomeFrame>
  );
}
