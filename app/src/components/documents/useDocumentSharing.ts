import { documentPaper } from '@pbm/shared/views/papers/documentPaper';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { updateOf } from '@pbm/shared/model/requests/RecordEdit';
import { useAttempt } from '@/hooks/useAttempt';
import { numbersOf, usePapers, type PaperJob } from '@/hooks/usePapers';
import { useIsStepWaiting, useUndoableStep } from '@/hooks/useUndoableStep';
import { reportEdit } from '../activity/reportEdit';
import { useDateToday } from '../books/useDateToday';
import { customerFile } from './customerFile';
import { useOfferHeld } from './useOfferHeld';

interface DocumentSharing {
  share: () => void;
  print: () => void;
  /** True for the few seconds in which marking it as sent can be undone. */
  isBeingSent: boolean;
}

export function useDocumentSharing(document: BillingDocument): DocumentSharing {
  const { id } = document;
  const key = `send ${id}`;
  const attempt = useAttempt();
  const dateToday = useDateToday();
  const offerHeld = useOfferHeld();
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
    waitsFor: numbersOf([document]),
  };
  const logged = { subject: document.kind, recordId: id };

  // It can be undone, since neither a download nor a phone's share sheet tells whether the file went anywhere.
  const markAsSent = (): void =>
    takeUndoably({
      key,
      message: 'Marked as sent.',
      edits: [
        updateOf('documents', id, { status: 'sent' }),
        reportEdit({ kind: 'shared', ...logged }),
      ],
    });

  async function share(): Promise<void> {
    if (document.sentAt || document.status === 'void')
      papers.share({ ...job, logged });
    else if ((await dateToday(document)) && (await offerHeld(document)))
      papers.share({ ...job, onShared: markAsSent });
  }

  return {
    share: () => attempt(share),
    print: () => papers.print(job),
    isBeingSent,
  };
}
