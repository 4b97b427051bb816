import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Session } from '@/atoms/session';
import { pickedFilePart } from '@/platform/pickedFile';
import { callApi } from '@/sync/callApi';
import { fileTransport } from '@/sync/fileTransport';
import type { Transport } from '@/sync/Transport';
import { reachBackend } from '../sync/reachBackend';

/** What the backend made of a file, or why it cannot take it, with whatever else its refusal held. */
export type FileAnswer<Reply, Asked> =
  | { reply: Reply; refusal?: undefined; asked?: undefined }
  | { reply?: undefined; refusal: Refusal; asked?: Partial<Asked> };

interface Sending {
  path: string;
  file: DocumentPickerAsset;
  /** Any that is not text goes as JSON. */
  fields: object;
  onProgress?: (fraction: number) => void;
}

/** Sends a spreadsheet to be read. Waiting changes go first, since it is compared with the account. */
export async function sendFile<Reply, Asked>(
  session: Session,
  { path, file, fields, onProgress = () => undefined }: Sending,
): Promise<FileAnswer<Reply, Asked>> {
  if ((file.size ?? 0) > LIMITS.importBytes) {
    const detail = `${LIMITS.importBytes / 1024 / 1024} MB`;
    return { refusal: new Refusal('too_large', { detail }) };
  }
  await reachBackend(session.sync);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value)
      form.append(
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
  form.append('file', pickedFilePart(file));

  let asked: Partial<Asked> | undefined;
  const transport: Transport = async (request) => {
    const reply = await fileTransport(session, { onProgress })(request);
    asked = reply.body as Partial<Asked>;
    return reply;
  };
  try {
    return { reply: await callApi<Reply>(transport, 'POST', path, form) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error, asked };
    throw error;
  }
}
