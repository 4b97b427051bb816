import { qrSvg } from '@pbm/shared/helpers/qrSvg';
import { CODE_MINUTES } from '@pbm/shared/model/requests/signIn';
import { useState, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useSession } from '@/hooks/useSession';
import { View } from '@/platform/primitives';
import { callApi } from '@/sync/callApi';
import { invitationLink } from '../signIn/invitation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { optionsOf, Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { addressForPhones } from './addressForPhones';
import { AwaitingServer } from './AwaitingServer';
import { OutOfReach } from './OutOfReach';
import { Steps } from './Steps';

const PHONES = optionsOf({ iPhone: 'iPhone', android: 'Android' });

// An iPhone's Home Screen app does not share Safari's sign-in, so there the code is used last.
const STEPS = {
  iPhone: [
    'Scan this with the camera, and open it in Safari.',
    'Tap Share, then Add to Home Screen.',
    'Open Studio from there, give your e-mail address, and enter these digits under “I have a code”.',
  ],
  android: [
    'Scan this with the camera, and open it in Chrome.',
    'Check that it names your account, and tap Sign in.',
    'In Chrome’s menu, tap Add to Home screen, then Install.',
  ],
};

export function AddPhoneSheet(): ReactNode {
  const { transport, serverUrl, sync } = useSession();
  const [phone, setPhone] = useState<keyof typeof STEPS>('iPhone');
  const asked = useServerAnswer(() =>
    callApi<{ code: string; publicUrl: string }>(
      transport,
      'POST',
      '/auth/spare-code',
    ),
  );
  if (!asked.answer) {
    return (
      <Sheet title="Add a phone">
        <AwaitingServer {...asked} />
      </Sheet>
    );
  }
  const { code, publicUrl } = asked.answer;
  const { email } = sync.studio().user;
  const address = addressForPhones(serverUrl, publicUrl);
  return (
    <Sheet title="Add a phone">
      {!address && <OutOfReach />}
      {address?.startsWith('http:') && (
        <Banner
          tone="warning"
          message="This address is not HTTPS, so the phone’s browser cannot open the app without a connection to it."
        />
      )}
      <Column gap="xs" style={{ alignItems: 'center' }}>
        {address && (
          <View accessible role="img" aria-label={`QR code for ${address}`}>
            <SvgXml
              xml={qrSvg(invitationLink(address, { email, code }))}
              width={220}
              height={220}
            />
          </View>
        )}
        <ThemedText variant="heading" selectable>
          {code}
        </ThemedText>
        <ThemedText
          variant="small"
          color="muted"
          style={{ textAlign: 'center' }}
        >
          This spare code signs one device in at {address ?? serverUrl}, within{' '}
          {CODE_MINUTES} minutes.
        </ThemedText>
      </Column>
      {address && (
        <>
          <Segments
            label="Phone"
            options={PHONES}
            value={phone}
            onChange={setPhone}
          />
          <Steps steps={STEPS[phone]} />
        </>
      )}
      <Button label="New code" kind="plain" onPress={asked.askAgain} />
    </Sheet>
  );
}
