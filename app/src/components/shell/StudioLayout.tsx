import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sheetAtom } from '@/atoms/overlays';
import {
  firstSyncDoneAtom,
  sessionAtom,
  userAtom,
  type Session,
} from '@/atoms/session';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { Reminders } from '@/reminders/Reminders';
import { ConfirmCurrency } from '../signIn/ConfirmCurrency';
import { FirstSync } from '../sync/FirstSync';
import { layout } from '../ui/layout';
import { useHeaderOptions } from './useHeaderOptions';

function UnderSheet({ children }: { children: ReactNode }): ReactNode {
  const sheet = useAtomValue(sheetAtom);
  // `inert` is the web's way to keep focus out of what a sheet covers.
  const covered = sheet ? { 'aria-hidden': true, inert: true } : null;
  return (
    <>
      <View style={layout.fill} collapsable={false} {...covered}>
        {children}
      </View>
      {sheet}
    </>
  );
}

function SignedIn({ session }: { session: Session }): ReactNode {
  const user = useAtomValue(userAtom);
  const firstSyncDone = useAtomValue(firstSyncDoneAtom);
  const header = useHeaderOptions('heading');
  useSyncTriggers(session.sync);

  if (!firstSyncDone) return <FirstSync />;
  if (!user?.currencyConfirmed) return <ConfirmCurrency />;
  return (
    <UnderSheet>
      <Stack
        key={user.id}
        screenOptions={{
          ...header,
          title: '',
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <Reminders />
    </UnderSheet>
  );
}

export function StudioLayout(): ReactNode {
  const session = useAtomValue(sessionAtom);
  return session ? <SignedIn session={session} /> : null;
}
