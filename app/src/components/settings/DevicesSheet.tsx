import { formatInstant } from '@pbm/shared/helpers/dates/formatDate';
import { CODE_MINUTES, type Device } from '@pbm/shared/model/requests/signIn';
import { useState, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useSession } from '@/hooks/useSession';
import { LOCALE } from '@/platform/locale';
import { View } from '@/platform/primitives';
import { callApi } from '@/sync/callApi';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { AwaitingServer } from './AwaitingServer';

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
  const [spareCode, setSpareCode] = useState<string>();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function signOut({ id, name }: Device): Promise<void> {
    const agreed = await confirm({
      title: `Sign out ${name}?`,
      message:
        'It needs a new code before it can read or change anything on the server. The records that it already holds stay on it.',
      confirm: 'Sign out',
      destructive: true,
    });
    if (agreed)
      await callApi(transport, 'DELETE', `/devices/${id}`).finally(askAgain);
  }

  async function getSpareCode(): Promise<void> {
    const { code } = await callApi<{ code: string }>(
      transport,
      'POST',
      '/auth/spare-code',
    );
    setSpareCode(code);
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
      {spareCode ? (
        <Column gap="sm">
          <ThemedText variant="heading" selectable>
            {spareCode}
          </ThemedText>
          <ThemedText variant="small" color="muted">
            On the other device, choose “I have a code”. It works once, within{' '}
            {CODE_MINUTES} minutes.
          </ThemedText>
        </Column>
      ) : null}
      <Button
        label="Get a code for another device"
        kind="plain"
        onPress={() => attempt(getSpareCode)}
      />
    </Sheet>
  );
}
