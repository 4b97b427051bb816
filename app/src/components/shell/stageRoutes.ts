import type { ExtractAtomValue } from 'jotai';
import type { stageAtom } from '@/atoms/session';

export type Stage = ExtractAtomValue<typeof stageAtom>;

/** The top-level routes, each with the stages in which it can be opened. */
export const STAGE_ROUTES: { name: string; stages: Stage[] }[] = [
  { name: '(studio)', stages: ['ready'] },
  { name: 'welcome', stages: ['firstSync', 'currency'] },
  { name: 'sign-in', stages: ['signedOut'] },
];
