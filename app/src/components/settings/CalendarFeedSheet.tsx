import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useCopy } from '@/hooks/useCopy';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useSession } from '@/hooks/useSession';
import { isLoopback } from '@/sync/isLoopback';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { addressForPhones } from './addressForPhones';
import { AwaitingServer } from './AwaitingServer';
import { callFeed } from './callFeed';
import { OutOfReach } from './OutOfReach';

function Subscribe({ url }: { url: string }): ReactNode {
  const attempt = useAttempt();
  const copy = useCopy();
  return (
    <>
      {isLoopback(url) && <OutOfReach />}
      <Column gap="xs">
        <Button
          label="Add to Apple Calendar"
          icon="calendar-outline"
          kind="secondary"
          onPress={() =>
            attempt(() => Linking.openURL(url.replace(/^https?/, 'webcal')))
          }
        />
        <ThemedText variant="small" color="muted">
          To get alarms at your lead times, turn Event Alerts on, or Remove
          Alerts off, as you subscribe.
        </ThemedText>
      </Column>
      <Column gap="xs">
        <Button
          label="Copy address"
          icon="copy-outline"
          kind="secondary"
          onPress={() => copy('Address', url)}
        />
        <ThemedText variant="small" color="muted">
          Google Calendar and Outlook take it on their websites. They ignore its
          alarms, and can be a day behind.
        </ThemedText>
      </Column>
      <ThemedText selectable variant="caption" color="muted">
        {url}
      </ThemedText>
    </>
  );
}

export function CalendarFeedSheet(): ReactNode {
  const { transport, serverUrl } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const asked = useServerAnswer(async () => {
    const { url } = await callFeed(transport, 'GET');
    // The server may not know the address by which it is reached.
    return (
      url && (addressForPhones(url, serverUrl + new URL(url).pathname) ?? url)
    );
  });
  const { answer: url, askAgain } = asked;

  async function change(method: 'POST' | 'DELETE'): Promise<void> {
    const agreed =
      !url ||
      (await confirm({
        title: 'End this address?',
        message: 'Every calendar that has it stops getting your shoots.',
        confirm: method === 'POST' ? 'Make a new one' : 'Turn off',
        destructive: true,
      }));
    if (agreed) await callFeed(transport, method).finally(askAgain);
  }

  return (
    <Sheet title="Shoots in your calendar">
      <ThemedText variant="small">
        Your calendar app follows your shoots through a secret address. Whoever
        has it sees their titles, customers and places, but no money or notes.
      </ThemedText>
      {url === undefined && <AwaitingServer {...asked} />}
      {url === null && (
        <Button label="Turn on" onPress={() => attempt(() => change('POST'))} />
      )}
      {url ? (
        <>
          <Subscribe url={url} />
          <Row wrap>
            <Button
              label="New address"
              kind="plain"
              grow
              onPress={() => attempt(() => change('POST'))}
            />
            <Button
              label="Turn off"
              kind="plain"
              grow
              onPress={() => attempt(() => change('DELETE'))}
            />
          </Row>
        </>
      ) : null}
    </Sheet>
  );
}
