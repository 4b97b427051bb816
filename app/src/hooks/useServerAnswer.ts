import { useEffect, useEffectEvent, useState } from 'react';
import { useSyncStatus } from './useSyncStatus';

interface Outcome<Answer> {
  answer?: Answer;
  /** Why there is none. */
  problem?: string;
}

export interface ServerAnswer<Answer> extends Outcome<Answer> {
  askAgain: () => void;
}

/** For what is never in the cache. It asks on opening, and again when the connection comes or goes. */
export function useServerAnswer<Answer>(
  ask: () => Promise<Answer>,
): ServerAnswer<Answer> {
  const { online } = useSyncStatus();
  const [outcome, setOutcome] = useState<Outcome<Answer>>({});
  const [tries, setTries] = useState(0);
  const askNow = useEffectEvent(ask);

  useEffect(() => {
    let isCurrent = true;
    void askNow()
      .then(
        (answer): Outcome<Answer> => ({ answer }),
        (error: Error): Outcome<Answer> => ({ problem: error.message }),
      )
      .then((result) => isCurrent && setOutcome(result));
    return () => void (isCurrent = false);
  }, [online, tries]);

  return {
    ...outcome,
    askAgain() {
      // The old problem goes, or Retry would seem to do nothing until the server answers.
      setOutcome(({ answer }) => ({ answer }));
      setTries((count) => count + 1);
    },
  };
}
