import { localDay } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type {
  FileLayout,
  ImportChoices,
  ImportReport,
} from '@pbm/shared/model/imports/ImportReport';
import { LIMITS } from '@pbm/shared/helpers/limits';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Session } from '@/atoms/session';
import { pickedFilePart } from '@/platform/pickedFile';
import { callApi } from '@/sync/callApi';
import { fileTransport } from '@/sync/fileTransport';
import type { Transport } from '@/sync/Transport';

export type Report = ImportReport<string>;

/** What a file would add or has added, or why the backend cannot take it as it is. */
export type Outcome =
  | { report: Report; layout: FileLayout; refusal?: undefined }
  | { refusal: Refusal; layout?: FileLayout; report?: undefined };

interface Sending {
  file: DocumentPickerAsset;
  choices: ImportChoices;
  dryRun: boolean;
  onProgress: (fraction: number) => void;
}

const hasLayout = (body: unknown): body is FileLayout =>
  typeof body === 'object' && body !== null && 'columns' in body;

export async function sendImport(
  session: Session,
  { file, choices, dryRun, onProgress }: Sending,
): Promise<Outcome> {
  if ((file.size ?? 0) > LIMITS.importBytes) {
    return {
      refusal: new Refusal('too_large', {
        detail: `${LIMITS.importBytes / 1024 / 1024} MB`,
      }),
    };
  }
  const form = new FormData();
  const { columns, ...others } = choices;
  const fields = {
    ...others,
    columns: JSON.stringify(columns ?? {}),
    fileName: file.name,
    today: localDay(Date.now()),
    dryRun: dryRun ? '1' : '0',
  };
  for (const [name, value] of Object.entries(fields))
    if (value) form.append(name, value);
  form.append('file', pickedFilePart(file));

  let layout: FileLayout | undefined;
  const keepingLayout: Transport = async (request) => {
    const reply = await fileTransport(session, { onProgress })(request);
    if (hasLayout(reply.body)) layout = reply.body;
    return reply;
  };
  try {
    const report = await callApi<Report>(
      keepingLayout,
      'POST',
      '/imports',
      form,
    );
    return { report, layout: report };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error, layout };
    throw error;
  }
}
