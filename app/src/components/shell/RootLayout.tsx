import { StatusBar } from 'expo-status-bar';
import { Provider, useStore } from 'jotai';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { sessionAtom, stageAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { useSendSignOuts } from '@/hooks/useSendSignOuts';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useRunningSync } from '@/hooks/useRunningSync';
import { useTheme } from '@/hooks/useTheme';
import { useFontsReady } from '@/platform/useFontsReady';
import { GestureRoot } from '@/platform/GestureRoot';
import { hideSplash } from '@/platform/splash';
import '@/platform/startAtLaunch';
import { layout } from '../ui/layout';
import { CrashBoundary } from './CrashBoundary';
import { DialogHost } from './DialogHost';
import { StageStack } from './StageStack';
import { TapShield } from './TapShield';
import { Themed } from './Themed';
import { ToastHost } from './ToastHost';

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
  useRunningSync();
  useSendSignOuts();
  return null;
}

function Routes(): ReactNode {
  useResumeSession();

  const stage = useAtomNow(stageAtom);
  const fontsReady = useFontsReady();
  const { scheme } = useTheme();
  const ready = stage !== 'starting' && fontsReady;

  useLayoutEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  return (
    <>
      <StatusBar
        style={scheme === 'dark' || stage !== 'ready' ? 'light' : 'dark'}
      />
      <StageStack stage={stage} />
      <SyncTriggers />
      <ToastHost />
      <DialogHost />
      <TapShield />
    </>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureRoot style={layout.fill}>
      <CrashBoundary>
        <Provider>
          <Themed>
            <Routes />
          </Themed>
        </Provider>
      </CrashBoundary>
    </GestureRoot>
  );
}
