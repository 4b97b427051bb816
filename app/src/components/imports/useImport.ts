import { localDay } from '@pbm/shared/helpers/dates/day';
import type {
  FileLayout,
  ImportChoices,
  ImportQuestion,
} from '@pbm/shared/model/imports/ImportReport';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { useFormAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { currentTimeZone } from '@/platform/calendar';
import { clearPickedFiles } from '@/platform/pickedFile';
import type { Report } from './importWords';
import { sendFile, type FileAnswer } from './sendFile';

export interface Progress {
  step: string;
  fraction: number;
}

interface Asking {
  file: DocumentPickerAsset;
  choices: ImportChoices;
  /** The open questions and those that are answered, which a reply no longer has. */
  questions: ImportQuestion[];
  /** A workbook's sheets that have been imported. */
  sheetsDone: (string | null)[];
}

/** A file's preview, or once its reply has an id, its import. */
export type Reading = Asking & FileAnswer<Report, FileLayout>;

interface Import {
  reading: Reading | null;
  progress: Progress | null;
  chooseFile: () => void;
  choose: (choices: ImportChoices) => void;
  confirm: () => void;
  reset: () => void;
}

/** Takes a file from the picker through its preview to the import. */
export function useImport(): Import {
  const session = useSession();
  const attempt = useFormAttempt();
  const [reading, setReading] = useState<Reading | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  useEffect(() => clearPickedFiles, []);

  // A report that comes after the end starts nothing again.
  const advance = (step: string, fraction: number): void =>
    setProgress((shown) => shown && { step, fraction });

  async function send(
    { file, choices, questions, sheetsDone }: Asking,
    dryRun: boolean,
  ): Promise<void> {
    const device = { today: localDay(Date.now()), timeZone: currentTimeZone() };
    const answer = await sendFile<Report, FileLayout>(session, {
      path: '/imports',
      file,
      fields: { ...choices, ...device, fileName: file.name, dryRun },
      onProgress: (sent) =>
        advance(sent < 1 ? 'Sending the file' : 'Reading the file', sent * 0.6),
    });
    const { id, sheet = null, questions: open = [] } = answer.reply ?? {};
    if (id) {
      advance('Bringing it to this device', 0.9);
      await session.sync.syncNow();
    }
    // Each question keeps its place, so that nothing moves under the finger.
    const all = new Map([...questions, ...open].map((each) => [each.id, each]));
    const isOpen = new Set(open);
    setReading({
      ...answer,
      file,
      choices,
      questions: [...all.values()].filter(
        (each) => isOpen.has(each) || choices.answers?.[each.id],
      ),
      sheetsDone: id ? [...sheetsDone, sheet] : sheetsDone,
    });
  }

  const start = (asking: Asking, dryRun = true): void =>
    attempt(() => {
      setProgress({ step: 'Sending the file', fraction: 0 });
      return send(asking, dryRun).finally(() => setProgress(null));
    });

  return {
    reading,
    progress,
    chooseFile: () =>
      attempt(async () => {
        // Any type, since phones give CSV files half a dozen. The backend goes by the contents.
        const file = (await getDocumentAsync()).assets?.[0];
        if (file) start({ file, choices: {}, questions: [], sheetsDone: [] });
      }),
    choose(changed) {
      if (!reading || progress) return;
      // Nothing that was said of one sheet holds for another.
      const choices = changed.sheet
        ? changed
        : { ...reading.choices, ...changed };
      start({ ...reading, choices });
    },
    confirm() {
      if (reading) start(reading, false);
    },
    reset: () => setReading(null),
  };
}
