import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SignInAgain } from '../signIn/SignInAgainSheet';
import { WelcomeFrame } from '../signIn/WelcomeFrame';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { ThemedText } from '../ui/ThemedText';

/** Until every record is here, a total could be wrong, so the studio stays closed. */
export function FirstSync(): ReactNode {
  const { sync } = useSession();
  const { firstSync, problem, signInEnded } = useSyncStatus();
  const signOut = useSignOut();
  const { done = 0, total } = firstSync ?? {};

  if (signInEnded) {
    return (
      <WelcomeFrame title="Sign in again">
        <SignInAgain />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Fetching your records">
      <ProgressBar
        label="Records fetched"
        fraction={total ? done / total : 0}
      />
      <ThemedText color="muted" variant="small">
        {total ? `${done} of ${total}. ` : ''}After this, the app works without
        a connection.
      </ThemedText>
      {problem && (
        <>
          <Banner
            alert
            tone="warning"
            icon="cloud-offline-outline"
            message={problem}
            action={{ label: 'Retry', onPress: () => void sync.syncNow() }}
          />
          <Button label="Sign out" kind="plain" onPress={signOut} />
        </>
      )}
    </WelcomeFrame>
  );
}
