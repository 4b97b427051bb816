import { localDay } from '@pbm/shared/helpers/dates/day';
import { documentPaper } from '@pbm/shared/views/papers/documentPaper';
import type { Paper, PaperContext } from '@pbm/shared/views/papers/Paper';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { useSharePaper } from '@/hooks/useSharePaper';
import { useIsStepWaiting, useUndoableStep } from '@/hooks/useUndoableStep';
import { LOCALE } from '@/platform/locale';
import { previewPaper } from '@/platform/shareFile';
import type { Studio } from '@/sync/Studio';
import { reportEdit } from '../activity/reportEdit';
import { customerFile } from './customerFile';

interface DocumentSharing {
  share: () => void;
  preview: () => void;
  /** True for the few seconds in which marking it as sent can be undone. */
  isBeingSent: boolean;
}

export function useDocumentSharing(document: BillingDocument): DocumentSharing {
  const { id } = document;
  const key = `send ${id}`;
  const { sync } = useSession();
  const attempt = useAttempt();
  const sharePaper = useSharePaper();
  const takeUndoably = useUndoableStep();
  const isBeingSent = useIsStepWaiting(key);

  function makePaper(context: PaperContext, studio: Studio): Paper {
    const latest = studio.get('documents', id) ?? document;
    return documentPaper(
      context,
      latest,
      customerFile(studio, latest.customerId),
    );
  }

  async function share(): Promise<void> {
    const paper = { subject: document.kind, recordId: id };
    const sendsIt = !document.sentAt && document.status !== 'void';
    const shared = await sharePaper(
      [id],
      makePaper,
      sendsIt ? undefined : paper,
    );
    if (!shared || !sendsIt) return;
    const line = reportEdit({ kind: 'shared', ...paper });
    // The share sheet reports the same whether the paper was sent or the sheet was dismissed.
    takeUndoably({
      key,
      message: 'Marked as sent.',
      edits: [
        { op: 'update', resource: 'documents', id, body: { status: 'sent' } },
        line,
      ],
    });
  }

  function preview(): Promise<void> {
    const studio = sync.studio();
    const today = localDay(Date.now());
    return previewPaper(
      makePaper({ user: studio.user, locale: LOCALE, today }, studio),
    );
  }

  return {
    share: () => attempt(share),
    preview: () => attempt(preview),
    isBeingSent,
  };
}
