import Ionicons from '@expo/vector-icons/Ionicons';
import { Signika_600SemiBold } from '@expo-google-fonts/signika/600SemiBold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Provider, useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { sessionAtom, stageAtom } from '@/atoms/session';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';
import { useTheme } from '@/hooks/useTheme';
import '@/platform/coveredScreens';
import { DialogHost } from '@/platform/dialog';
import { HEADING_FONT } from '@/theme/tokens';
import { layout } from '../ui/layout';
import { CrashBoundary } from './CrashBoundary';
import { TapShield } from './TapShield';
import { Themed } from './Themed';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

function useResumeSession(): void {
  const store = useStore();
  const { resume } = useSessionControls();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    resume().catch(showBoundary);
    return () => void store.get(sessionAtom)?.sync.close();
  }, [store, resume, showBoundary]);
}

// A component of its own, so that following the address does not redraw the navigator.
function SyncTriggers(): ReactNode {
  useSyncTriggers();
  return null;
}

function Routes(): ReactNode {
  useResumeSession();

  const stage = useAtomValue(stageAtom);
  const [fontsLoaded, fontError] = useFonts({
    [HEADING_FONT]: Signika_600SemiBold,
    ...Ionicons.font,
  });
  const { scheme } = useTheme();
  const ready = stage !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <>
      <StatusBar
        style={scheme === 'dark' || stage !== 'ready' ? 'light' : 'dark'}
      />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === 'ready'}>
          <Stack.Screen name="(studio)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'firstSync' || stage === 'currency'}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <SyncTriggers />
      <ToastHost />
      <DialogHost />
      <TapShield />
    </>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <CrashBoundary>
        <Provider>
          <Themed>
            <Routes />
          </Themed>
        </Provider>
      </CrashBoundary>
    </GestureHandlerRootView>
  );
}
