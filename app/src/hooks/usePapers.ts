import { localDay } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { logoOf } from '@pbm/shared/rules/logoOf';
import type {
  PaperContext,
  Papers,
  Printout,
} from '@pbm/shared/views/papers/Paper';
import { renderPapers } from '@pbm/shared/views/papers/renderPapers';
import { useStore } from 'jotai';
import { sheetAtom, toastAtom, type Toast } from '@/atoms/overlays';
import { reportEdit, type Report } from '@/components/activity/reportEdit';
import { LOCALE } from '@/platform/locale';
import { makePdf, printPaper, USES_WEBKIT, type Pdf } from '@/platform/papers';
import { NotSynced } from '@/sync/NotSynced';
import type { Studio } from '@/sync/Studio';
import { useAttempt } from './useAttempt';
import { useSession } from './useSession';

export interface PaperJob {
  /** Several papers become one file. */
  make: (context: PaperContext, studio: Studio) => Papers;
  /** True while a number that the paper needs is pending. Share waits for it. */
  waitsFor?: (studio: Studio) => boolean;
  /** What the history says, once the file has been handed over. */
  logged?: Pick<Report, 'subject' | 'recordId'>;
  onShared?: () => void;
  /** The share is off if the sheet that asked for it is closed during the wait. */
  endsWithSheet?: boolean;
}

const NUMBERING: Toast = { message: 'Waiting for the server to number this…' };
const MAKING: Toast = { message: 'Making the PDF…' };
const NOTICEABLE_MS = 300;

// Taps made during a wait would otherwise each share a paper when it ends.
let latestTap = 0;

export const paperContext = (studio: Studio): PaperContext => ({
  user: studio.user,
  locale: LOCALE,
  today: localDay(Date.now()),
  logo: logoOf(studio.all('logos')),
});

/** For a job that `waitsFor` the numbers of these documents. */
export const numbersOf =
  (documents: readonly { id: string }[]) =>
  (studio: Studio): boolean =>
    documents.some(({ id }) => !studio.get('documents', id)?.number);

/** Shares or prints papers that are made on the device. A failure shows in a toast. */
export function usePapers(): Record<
  'share' | 'print',
  (job: PaperJob) => void
> {
  const { sync } = useSession();
  const store = useStore();
  const attempt = useAttempt();

  function layOut({ make }: PaperJob, forWebKit: boolean): Printout {
    const studio = sync.studio();
    const context = paperContext(studio);
    return renderPapers(context, make(context, studio), { forWebKit });
  }

  async function showing<T>(toast: Toast, work: Promise<T>): Promise<T> {
    const timer = setTimeout(() => store.set(toastAtom, toast), NOTICEABLE_MS);
    try {
      return await work;
    } finally {
      clearTimeout(timer);
      if (store.get(toastAtom) === toast) store.set(toastAtom, null);
    }
  }

  const offer = (message: string, label: string, onPress: () => void): void =>
    store.set(toastAtom, { message, action: { label, onPress } });

  const print = (job: PaperJob): void =>
    attempt(async () => printPaper(layOut(job, USES_WEBKIT.print)));

  const handOver = (pdf: Pdf, job: PaperJob): void =>
    attempt(async () => {
      const handover = await pdf.share();
      if (handover === 'needsTap')
        offer('The PDF is ready.', 'Share it', () => handOver(pdf, job));
      if (handover !== 'handedOver') return;
      job.onShared?.();
      if (!job.logged) return;
      const line = reportEdit({ kind: 'shared', ...job.logged });
      // A Retry of its own, which does not share the paper again.
      attempt(() => sync.save(line));
    });

  async function share(job: PaperJob): Promise<void> {
    const tap = ++latestTap;
    const sheet = store.get(sheetAtom);
    const isWanted = (): boolean =>
      tap === latestTap &&
      (!job.endsWithSheet || store.get(sheetAtom) === sheet);
    if (job.waitsFor?.(sync.studio())) await showing(NUMBERING, sync.syncNow());
    if (!isWanted()) return;
    if (job.waitsFor?.(sync.studio())) {
      throw new NotSynced(
        sync.status(),
        'This can be shared once the server has given its number.',
      );
    }
    try {
      const pdf = await showing(MAKING, makePdf(layOut(job, USES_WEBKIT.pdf)));
      if (isWanted()) handOver(pdf, job);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // Printing uses the device's own fonts.
      offer(error.message, 'Print', () => print(job));
    }
  }

  return { share: (job) => attempt(() => share(job)), print };
}
