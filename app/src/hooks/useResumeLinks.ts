import type { ShareLink } from '@pbm/shared/model/records/types';
import { countOf } from '@pbm/shared/helpers/countOf';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { useAttempt } from './useAttempt';
import { useConfirm } from './useConfirm';
import { useSession } from './useSession';

/** Opens links that a restore has paused, after a question. */
export function useResumeLinks(): (links: readonly ShareLink[]) => void {
  const { sync } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function resume(links: readonly ShareLink[]): Promise<void> {
    const agreed = await confirm({
      title: `Resume ${countOf(links.length, 'link')}?`,
      message:
        'Whoever has a link can then open it. If you revoked one on another device after the backup, sync that device first.',
      confirm: 'Resume',
    });
    if (!agreed) return;
    for (const { id } of links) {
      await sync.save(updateOf('share-links', id, { paused: false }));
    }
  }

  return (links) => attempt(() => resume(links));
}
