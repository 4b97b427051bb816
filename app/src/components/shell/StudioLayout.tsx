import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { sheetAtom } from '@/atoms/overlays';
import { userAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { usePdfReadiness } from '@/platform/papers';
import { keepAppOffline } from '@/platform/appUpdate';
import { Reminders } from '@/reminders/Reminders';
import { SearchShortcut } from '../customers/SearchShortcut';
import { layout } from '../ui/layout';
import { ScreenStack } from './ScreenStack';

function UnderSheet({ children }: { children: ReactNode }): ReactNode {
  const sheet = useAtomNow(sheetAtom);
  // Changing it restyles the screen, which need not delay the sheet.
  const hasOpened = useDeferredValue(sheet !== null);
  // `inert` is the web's way to keep focus out of what a sheet covers.
  const covered =
    sheet && hasOpened ? { 'aria-hidden': true, inert: true } : null;
  return (
    <>
      <View style={layout.fill} collapsable={false} {...covered}>
        {children}
      </View>
      {sheet}
    </>
  );
}

export function StudioLayout(): ReactNode {
  const user = useAtomNow(userAtom);
  usePdfReadiness();
  // Not before, so that signing in has the line to itself.
  useEffect(() => keepAppOffline(), []);
  if (!user) return null;
  return (
    <UnderSheet>
      <ScreenStack key={user.id} />
      <Reminders />
      <SearchShortcut />
    </UnderSheet>
  );
}
