import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { SignInSteps } from '../signIn/SignInSteps';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';

/** It asks for a code, so that a mistyped address never receives this device's token. */
export function ServerAddressSheet(): ReactNode {
  const { serverUrl, sync } = useSession();
  return (
    <Sheet title="Change server address">
      <ThemedText color="muted" variant="small">
        If your server has moved, sign in at its new address. Your records and
        waiting changes stay on this device, and whatever the server lacks is
        sent to it.
      </ThemedText>
      <SignInSteps
        isMoving
        serverUrl={serverUrl}
        email={sync.studio().user.email}
      />
    </Sheet>
  );
}
