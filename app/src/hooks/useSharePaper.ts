import { localDay } from '@pbm/shared/helpers/dates/day';
import type { Paper, PaperContext } from '@pbm/shared/views/papers/Paper';
import { useStore } from 'jotai';
import { toastAtom, type Toast } from '@/atoms/overlays';
import { reportEdit, type Report } from '@/components/activity/reportEdit';
import { LOCALE } from '@/platform/locale';
import { sharePaper } from '@/platform/shareFile';
import { NotSynced } from '@/sync/NotSynced';
import type { Studio } from '@/sync/Studio';
import { useAttempt } from './useAttempt';
import { useSession } from './useSession';

type MakePaper = (context: PaperContext, studio: Studio) => Paper;

/** Resolves to false when nothing was shared: a number is still pending, or a later tap took over. */
type SharePaper = (
  documentIds: readonly string[],
  make: MakePaper,
  /** What the history says was shared. Left out, the caller sees to that. */
  logged?: Pick<Report, 'subject' | 'recordId'>,
) => Promise<boolean>;

const WAITING: Toast = { message: 'Waiting for the server to number this…' };

// Taps made during a wait would otherwise each share a paper when it ends.
let latestTap = 0;

/** Shares a paper made on the phone, once the documents that it names have their numbers. */
export function useSharePaper(): SharePaper {
  const { sync } = useSession();
  const store = useStore();
  const attempt = useAttempt();

  return async (documentIds, make, logged) => {
    const unnumbered = (): boolean =>
      documentIds.some((id) => !sync.studio().get('documents', id)?.number);
    const tap = ++latestTap;
    if (unnumbered()) {
      store.set(toastAtom, WAITING);
      await sync.syncNow();
      if (tap !== latestTap) return false;
      if (store.get(toastAtom) === WAITING) store.set(toastAtom, null);
    }
    if (unnumbered()) {
      const { message, holds } = new NotSynced(
        sync.status(),
        'This can be shared once the server has given its number.',
      );
      store.set(toastAtom, { message, holds });
      return false;
    }
    const studio = sync.studio();
    await sharePaper(
      make(
        { user: studio.user, locale: LOCALE, today: localDay(Date.now()) },
        studio,
      ),
    );
    if (logged) {
      const line = reportEdit({ kind: 'shared', ...logged });
      // A Retry of its own, which does not share the paper again.
      attempt(() => sync.save(line));
    }
    return true;
  };
}
