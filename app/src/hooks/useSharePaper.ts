import type { Paper, PaperContext } from '@pbm/shared/views/papers/Paper';
import type { Studio } from '@/sync/Studio';
import { usePapers, type PaperJob } from './usePapers';

export function useSharePaper(): (
  documentIds: readonly string[],
  make: (context: PaperContext, studio: Studio) => Paper,
  logged?: PaperJob['logged'],
) => Promise<void> {
  const { share } = usePapers();
  return async (documentIds, make, logged) =>
    share({
      make: (context, studio) => [make(context, studio)],
      waitsFor: (studio) =>
        documentIds.some((id) => !studio.get('documents', id)?.number),
      logged,
    });
}
