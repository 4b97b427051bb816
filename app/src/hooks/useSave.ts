import type { Edit } from '@/sync/StudioSync';
import { useAttempt } from './useAttempt';
import { useConfirm, type Question } from './useConfirm';
import { useSession } from './useSession';

/** Saves what a tap asks for, after `question` if there is one. A failure shows in a toast. */
export function useSave(): (edits: Edit | Edit[], question?: Question) => void {
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();
  return (edits, question) =>
    attempt(async () => {
      if (question && !(await confirm(question))) return;
      await sync.save(...[edits].flat());
    });
}
