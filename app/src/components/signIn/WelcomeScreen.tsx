import type { ReactNode } from 'react';
import { stageAtom } from '@/atoms/session';
import { useAtomNow } from '@/hooks/useAtomNow';
import { FirstSync } from '../sync/FirstSync';
import { SetUpStudio } from './SetUpStudio';

/** The steps between signing in and the studio. */
export function WelcomeScreen(): ReactNode {
  const stage = useAtomNow(stageAtom);
  if (stage === 'firstSync') return <FirstSync />;
  return stage === 'currency' ? <SetUpStudio /> : null;
}
