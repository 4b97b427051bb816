import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { SignInSteps } from './SignInSteps';

export function SignInAgain(): ReactNode {
  const { serverUrl, sync } = useSession();
  return (
    <>
      <ThemedText color="muted" variant="small">
        Your sign-in has ended. Waiting changes stay on this device, and are
        sent once you are back in. If the server has moved, give its new address
        under Server address in Settings.
      </ThemedText>
      <SignInSteps serverUrl={serverUrl} email={sync.studio().user.email} />
    </>
  );
}

export const SignInAgainSheet = (): ReactNode => (
  <Sheet title="Sign in again">
    <SignInAgain />
  </Sheet>
);
