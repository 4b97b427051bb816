import { sessionAtom, type Session } from '@/atoms/session';
import { useAtomNow } from './useAtomNow';
import { useCorrection } from './useCorrection';

export function useSession(): Session {
  const signedIn = useAtomNow(sessionAtom);
  const session = useCorrection() ?? signedIn;
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}
