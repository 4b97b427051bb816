import { createContext, useContext } from 'react';
import type { Session } from '@/atoms/session';

/** Set around a form that was opened from Not saved: the session that it reads and saves through. */
export const CorrectionContext = createContext<Session | null>(null);

export const useCorrection = (): Session | null =>
  useContext(CorrectionContext);
