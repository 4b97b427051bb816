import { localDay } from '@pbm/shared/dates/day';
import type { Paper, PaperContext } from '@pbm/shared/papers/Paper';
import { reportEdit, type Report } from '@/components/activity/reportEdit';
import { LOCALE } from '@/platform/locale';
import { sharePaper } from '@/platform/shareFile';
import { NotSynced } from '@/sync/NotSynced';
import type { Studio } from '@/sync/Studio';
import { useAttempt } from './useAttempt';
import { useSession } from './useSession';
import { useToast } from './useToast';

type MakePaper = (context: PaperContext, studio: Studio) => Paper;

/** Resolves to false when a number is still pending, and nothing was shared. */
type SharePaper = (
  documentIds: readonly string[],
  make: MakePaper,
  /** What the history says was shared. Left out, the caller sees to that. */
  logged?: Pick<Report, 'subject' | 'recordId'>,
) => Promise<boolean>;

/** Shares a paper made on the phone, once the documents that it names have their numbers. */
export function useSharePaper(): SharePaper {
  const { sync } = useSession();
  const toast = useToast();
  const attempt = useAttempt();

  return async (documentIds, make, logged) => {
    const unnumbered = (): boolean =>
      documentIds.some((id) => !sync.studio().get('documents', id)?.number);
    if (unnumbered()) await sync.syncNow();
    if (unnumbered()) {
      const { message, holds } = new NotSynced(
        sync.status(),
        'This can be shared once the server has given its number.',
      );
      toast({ message, holds });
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
