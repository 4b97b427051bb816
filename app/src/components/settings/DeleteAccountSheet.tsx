import { isUnmerged } from '@pbm/shared/rules/people/survivorOf';
import { countOf } from '@pbm/shared/helpers/countOf';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { OFFLINE } from '@/sync/failureWords';
import { requestCode, type CodeRequest } from '../signIn/codeRequest';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { DeleteWithCode } from './DeleteWithCode';

export function DeleteAccountSheet(): ReactNode {
  const studio = useStudio();
  const { serverUrl } = useSession();
  const { online } = useSyncStatus();
  const attempt = useAttempt();
  const [request, setRequest] = useState<CodeRequest>();
  const [isAsking, setAsking] = useState(false);
  const customers = countOf(
    studio.all('customers').filter(isUnmerged).length,
    'customer',
  );

  function ask(): Promise<void> {
    setAsking(true);
    return requestCode(serverUrl, studio.user.email)
      .then(setRequest)
      .finally(() => setAsking(false));
  }

  return (
    <Sheet title="Delete account">
      <ThemedText>
        This removes your {customers} and every order, invoice, payment and
        album from the server, and ends all preview links. It cannot be undone,
        so it needs a new sign-in code.
      </ThemedText>
      {!online && <Banner alert tone="danger" message={OFFLINE} />}
      {request && <DeleteWithCode request={request} />}
      <Button
        label={request ? 'Ask for a new one' : 'Send code'}
        kind={request ? 'plain' : undefined}
        busy={isAsking}
        disabled={!online}
        onPress={() => attempt(ask)}
      />
    </Sheet>
  );
}
