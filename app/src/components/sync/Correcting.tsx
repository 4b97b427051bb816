import type { AnyRecord } from '@pbm/shared/model/records/resources';
import { useState, type ReactNode } from 'react';
import { CorrectionContext } from '@/hooks/useCorrection';
import { useSession } from '@/hooks/useSession';
import { syncForCorrection } from '@/sync/syncForCorrection';

interface Props {
  /** The key of a card under Not saved. */
  saveKey: string;
  /** What the form finds when it reads its record. */
  record?: AnyRecord;
  children: ReactNode;
}

/** Makes the form inside it correct a refused save. */
export function Correcting({ saveKey, record, children }: Props): ReactNode {
  const session = useSession();
  const [correction] = useState(() => ({
    ...session,
    sync: syncForCorrection(session.sync, saveKey, record),
  }));
  return <CorrectionContext value={correction}>{children}</CorrectionContext>;
}
