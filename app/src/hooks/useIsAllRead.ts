import { startTransition, useEffect, useState } from 'react';
import { useAfterPaint } from './useAfterPaint';
import { useSession } from './useSession';

/** False until the screen is drawn and the stored records are parsed, for parts that go through all of them. */
export function useIsAllRead(): boolean {
  const { sync } = useSession();
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    void sync.allRead.then(() => startTransition(() => setRead(true)));
  }, [sync]);
  return useAfterPaint() && isRead;
}
