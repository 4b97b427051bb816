import { documentPaper } from '@pbm/shared/views/papers/documentPaper';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { usePapers, type PaperJob } from '@/hooks/usePapers';
import { useIsStepWaiting, useUndoableStep } from '@/hooks/useUndoableStep';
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
  const papers = usePapers();
  const takeUndoably = useUndoableStep();
  const isBeingSent = useIsStepWaiting(key);

  const job: PaperJob = {
    make(context, studio) {
      const latest = studio.get('documents', id) ?? document;
      return [
        documentPaper(context, latest, customerFile(studio, latest.customerId)),
      ];
    },
    waitsFor: (studio) => !studio.get('documents', id)?.number,
  };
  const logged = { subject: document.kind, recordId: id };

  // It can be undone, since neither a download nor a phone's share sheet tells whether the file went anywhere.
  const markAsSent = (): void =>
    takeUndoably({
      key,
      message: 'Marked as sent.',
      edits: [
        { op: 'update', resource: 'documents', id, body: { status: 'sent' } },
        reportEdit({ kind: 'shared', ...logged }),
      ],
    });

  function share(): void {
    const sendsIt = !document.sentAt && document.status !== 'void';
    papers.share(
      sendsIt ? { ...job, onShared: markAsSent } : { ...job, logged },
    );
  }

  return { share, preview: () => papers.print(job), isBeingSent };
}
