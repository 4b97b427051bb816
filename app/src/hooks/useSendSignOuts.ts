import { useEffect } from 'react';
import { AppState } from 'react-native';
import { sessionAtom } from '@/atoms/session';
import { onConnectionChange } from '@/platform/connection';
import { sendSignOuts } from './unsentSignOuts';
import { useAtomNow } from './useAtomNow';

/** Tells the server of sign-outs: at once, and after a failure whenever it may be back in reach. */
export function useSendSignOuts(): void {
  const session = useAtomNow(sessionAtom);
  useEffect(sendSignOuts, [session]);
  useEffect(() => {
    const stopListening = onConnectionChange(
      (online) => online && sendSignOuts(),
    );
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sendSignOuts(),
    );
    return () => {
      stopListening();
      appState.remove();
    };
  }, []);
}
