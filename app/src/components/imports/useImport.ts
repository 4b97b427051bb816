import type {
  ImportChoices,
  ImportList,
} from '@pbm/shared/model/imports/ImportReport';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { useFormAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { clearPickedFiles } from '@/platform/pickedFile';
import { callApi } from '@/sync/callApi';
import { reachBackend } from '../sync/reachBackend';
import { sendImport, type Outcome, type Report } from './sendImport';

export interface Progress {
  step: string;
  fraction: number;
}

export type Preview = Outcome & {
  file: DocumentPickerAsset;
  choices: ImportChoices;
};

interface Import {
  preview: Preview | null;
  /** The import that was just made. */
  done: Report | null;
  /** After one sheet of a workbook, another that has not been imported yet. */
  nextSheet: { name: string; open: () => void } | null;
  progress: Progress | null;
  chooseFile: () => void;
  choose: (choices: ImportChoices) => void;
  confirm: () => void;
  reset: () => void;
}

interface Workbook {
  file: DocumentPickerAsset;
  sheetsLeft: string[];
}

const POLL_MS = 700;

/** Takes a file from the picker through its preview to the import. */
export function useImport(): Import {
  const session = useSession();
  const attempt = useFormAttempt();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [done, setDone] = useState<Report | null>(null);
  const [workbook, setWorkbook] = useState<Workbook | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  useEffect(() => clearPickedFiles, []);

  /** A report that comes after the end starts nothing again. */
  const advance = (step: string, fraction: number): void =>
    setProgress(
      (shown) =>
        shown && { step, fraction: Math.max(shown.fraction, fraction) },
    );

  async function followStoring(): Promise<void> {
    const list = await callApi<ImportList<string>>(
      session.transport,
      'GET',
      '/imports',
    ).catch(() => null);
    if (list?.progress != null) advance('Storing', 0.3 + 0.6 * list.progress);
  }

  async function send(
    file: DocumentPickerAsset,
    choices: ImportChoices,
    dryRun: boolean,
  ): Promise<void> {
    // Customers who were added offline must be there to be matched.
    await reachBackend(session.sync);
    const onProgress = (sent: number): void =>
      advance(
        sent < 1 ? 'Sending the file' : 'Reading the file',
        sent * (dryRun ? 0.6 : 0.3),
      );
    const timer = dryRun
      ? undefined
      : setInterval(() => void followStoring(), POLL_MS);
    const outcome = await sendImport(session, {
      file,
      choices,
      dryRun,
      onProgress,
    }).finally(() => clearInterval(timer));
    if (!outcome.report?.id) {
      setDone(null);
      setPreview({ ...outcome, file, choices });
      return;
    }
    advance('Bringing it to this device', 0.9);
    await session.sync.syncNow();
    const { sheets, sheet } = outcome.report;
    const before = workbook?.file === file ? workbook.sheetsLeft : sheets;
    setWorkbook({ file, sheetsLeft: before.filter((name) => name !== sheet) });
    setDone(outcome.report);
    setPreview(null);
  }

  function start(
    file: DocumentPickerAsset,
    choices: ImportChoices,
    dryRun: boolean,
  ): void {
    attempt(() => {
      setProgress({ step: 'Sending the file', fraction: 0 });
      return send(file, choices, dryRun).finally(() => setProgress(null));
    });
  }

  const sheet = workbook?.sheetsLeft[0];
  return {
    preview,
    done,
    nextSheet:
      done && workbook && sheet
        ? { name: sheet, open: () => start(workbook.file, { sheet }, true) }
        : null,
    progress,
    chooseFile: () =>
      attempt(async () => {
        // Any type, since phones give CSV files half a dozen. The backend goes by the contents.
        const file = (await getDocumentAsync()).assets?.[0];
        if (file) start(file, {}, true);
      }),
    choose(changed) {
      if (preview)
        start(preview.file, { ...preview.choices, ...changed }, true);
    },
    confirm() {
      if (preview) start(preview.file, preview.choices, false);
    },
    reset() {
      setPreview(null);
      setDone(null);
    },
  };
}
