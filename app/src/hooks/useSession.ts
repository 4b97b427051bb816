import { useAtomValue } from 'jotai';
import { sessionAtom, type Session } from '@/atoms/session';

export function useSession(): Session {
  const session = useAtomValue(sessionAtom);
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}
