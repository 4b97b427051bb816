import { formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import type { Device } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useSession } from '@/hooks/useSession';
import { LOCALE } from '@/platform/locale';
import { View } from '@/platform/primitives';
import { callApi } from '@/sync/callApi';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { AwaitingServer } from './AwaitingServer';
import { callFeed } from './callFeed';

const END_FEED: Question = {
  title: 'End your calendar’s address too?',
  message:
    'Whoever has that device may know it, and could go on seeing your shoots. You can make a new one under Shoots in your calendar.',
  confirm: 'End it',
  cancel: 'Keep it',
  destructive: true,
};

export function DevicesSheet(): ReactNode {
  const { transport } = useSession();
  const asked = useServerAnswer(async () => {
    const { items } = await callApi<{ items: Device[] }>(
      transport,
      'GET',
      '/devices',
    );
    return items.sort((a, b) => Number(b.current) - Number(a.current));
  });
  const { answer: devices, askAgain } = asked;
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function signOut({ id, name, alsoEnds }: Device): Promise<void> {
    const others = devices?.filter((each) => alsoEnds.includes(each.id)) ?? [];
    const along =
      others.length > 0
        ? `This also signs out what came in by its spare codes: ${others.map((each) => each.name).join(', ')}. Each`
        : 'It';
    const agreed = await confirm({
      title: `Sign out ${name}?`,
      message: `${along} needs a new code before it can read or change anything on the server. The records that it already holds stay on it.`,
      confirm: 'Sign out',
      destructive: true,
    });
    if (!agreed) return;
    await callApi(transport, 'DELETE', `/devices/${id}`).finally(askAgain);
    // A Retry of its own, which does not sign the device out again.
    attempt(async () => {
      const { url } = await callFeed(transport, 'GET');
      if (url && (await confirm(END_FEED))) await callFeed(transport, 'DELETE');
    });
  }

  return (
    <Sheet title="Signed-in devices">
      {!devices && <AwaitingServer {...asked} />}
      {devices?.map((device) => (
        <View key={device.id} style={layout.row}>
          <View style={layout.fill}>
            <ThemedText>{device.name}</ThemedText>
            <ThemedText variant="small" color="muted">
              {device.current
                ? 'This device'
                : `Last used ${formatInstant(device.lastSeenAt, LOCALE)}`}
            </ThemedText>
          </View>
          {!device.current && (
            <IconButton
              icon="log-out-outline"
              label={`Sign out ${device.name}`}
              onPress={() => attempt(() => signOut(device))}
            />
          )}
        </View>
      ))}
    </Sheet>
  );
}
