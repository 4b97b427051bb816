import type { Resource } from '@pbm/shared/model/records/resources';
import { useAttempt } from './useAttempt';
import { useConfirm, type Question } from './useConfirm';
import { useSession } from './useSession';

interface Deletion extends Pick<Question, 'title' | 'message'> {
  resource: Resource;
  id: string;
  confirm?: string;
  /** Leaves the screen or sheet that shows the record, before it goes. */
  leave?: () => void;
}

/** Asks, then deletes. */
export function useDelete(): (deletion: Deletion) => void {
  const { sync } = useSession();
  const ask = useConfirm();
  const attempt = useAttempt();
  return ({ resource, id, leave, confirm = 'Delete', ...text }) =>
    attempt(async () => {
      // What arrives while the question is open is not part of what it asks.
      const counted = await sync.countDeletion(resource, id);
      if (!(await ask({ ...text, confirm, destructive: true }))) return;
      leave?.();
      attempt(() => sync.save({ op: 'delete', resource, id, counted }));
    });
}
