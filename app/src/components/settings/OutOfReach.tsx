import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { Steps } from './Steps';

const STEPS = [
  'Point a domain, such as studio.example.com, at a computer that stays on.',
  'On that computer, put DOMAIN=studio.example.com in the .env file, and run “docker compose up -d”.',
  'Restore a backup there, if that is not where your studio is now.',
  'Open https://studio.example.com, sign in, and come back here.',
];

const HttpsSheet = (): ReactNode => (
  <Sheet title="Put it on HTTPS">
    <Steps steps={STEPS} />
    <ThemedText variant="small" color="muted">
      The manual has each step in full: docs/phone.md, under “Put it on HTTPS”.
    </ThemedText>
  </Sheet>
);

export function OutOfReach(): ReactNode {
  const sheet = useSheet();
  return (
    <Banner
      tone="warning"
      message="A phone cannot reach this address. It opens only on the server’s own computer."
      action={{
        label: 'How to fix',
        onPress: () => sheet.open(<HttpsSheet />),
      }}
    />
  );
}
