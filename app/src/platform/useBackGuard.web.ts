import { useEffect, useEffectEvent } from 'react';
import type * as Native from './useBackGuard';

// As on Android, the latest guard answers.
const guards: ((event: Event) => void)[] = [];

// It is added at launch, to run before the router's own listener, which would drop the screen unasked.
window.addEventListener('popstate', (event) => guards.at(-1)?.(event), {
  capture: true,
});

export const useBackGuard: typeof Native.useBackGuard = ({
  active,
  onBack,
  dirty,
  covered,
}) => {
  const handle = useEffectEvent(onBack);
  const isCovered = useEffectEvent(() => covered);

  useEffect(() => {
    if (!active) return;
    let entry: [state: unknown, address: string];
    const remember = (): void => {
      entry = [history.state, location.href];
    };
    remember();
    // A sheet can open in the same tap as a new screen, whose address comes a moment later.
    const timer = setTimeout(() => {
      if (!isCovered()) remember();
    }, 100);
    const guard = (event: Event): void => {
      // Coming back here from a screen above is not leaving.
      if (isCovered() || location.href === entry[1]) return;
      event.stopImmediatePropagation();
      history.pushState(entry[0], '', entry[1]);
      handle();
    };
    guards.push(guard);
    return () => {
      clearTimeout(timer);
      guards.splice(guards.indexOf(guard), 1);
    };
  }, [active]);

  useEffect(() => {
    if (!dirty) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
};
