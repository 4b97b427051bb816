import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

export interface BackGuard {
  active: boolean;
  /** Runs in place of the system's Back. */
  onBack: () => void;
  /** Typed text would be lost, so a browser also asks before a reload. */
  dirty?: boolean;
  /** Another screen lies over this one, and Back is that screen's. */
  covered?: boolean;
}

export function useBackGuard({ active, covered, onBack }: BackGuard): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || covered) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => back.remove();
  }, [active, covered]);
}
