import { useAtomValue } from 'jotai';
import { sessionAtom, type Session } from '@/atoms/session';
import { useCorrection } from './useCorrection';

export function useSession(): Session {
  const signedIn = useAtomValue(sessionAtom);
  const session = useCorrection() ?? signedIn;
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}
