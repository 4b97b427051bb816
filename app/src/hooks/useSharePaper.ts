import { localDay } from '@pbm/shared/dates/day';
import type { Paper, PaperContext } from '@pbm/shared/papers/Paper';
import { LOCALE } from '@/platform/locale';
import { sharePaper } from '@/platform/shareFile';
import type { Studio } from '@/sync/Studio';
import { OFFLINE_MESSAGE } from './useAttempt';
import { useSession } from './useSession';
import { useToast } from './useToast';

type MakePaper = (context: PaperContext, studio: Studio) => Paper;

/** Resolves to false when a number is still pending, and nothing was shared. */
type SharePaper = (
  documentIds: readonly string[],
  make: MakePaper,
) => Promise<boolean>;

/** Shares a paper made on the phone, once the documents that it names have their numbers. */
export function useSharePaper(): SharePaper {
  const { sync } = useSession();
  const toast = useToast();

  return async (documentIds, make) => {
    const unnumbered = (): boolean =>
      documentIds.some((id) => !sync.studio().get('documents', id)?.number);
    if (unnumbered()) await sync.syncNow();
    if (unnumbered()) {
      toast({
        message: `${OFFLINE_MESSAGE}. This can be shared once the server has given its number.`,
      });
      return false;
    }
    const studio = sync.studio();
    await sharePaper(
      make(
        { user: studio.user, locale: LOCALE, today: localDay(Date.now()) },
        studio,
      ),
    );
    return true;
  };
}
