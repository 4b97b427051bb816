import { PAGE_MARGIN, pageSize } from '@pbm/shared/views/papers/pageSetup';
import type { Paper } from '@pbm/shared/views/papers/Paper';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { REGION } from './locale';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Removes the copies of papers and exports that were made for sharing. */
export function clearSharedFiles(): void {
  // expo-print keeps a copy of its own of each paper.
  for (const folder of [outbox(), new Directory(Paths.cache, 'Print')]) {
    if (folder.exists) folder.delete();
  }
}

// The receiving app may read a file long after the share sheet has closed, so it stays.
function outboxFile(name: string): File {
  const folder = outbox();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  return file;
}

async function paperFile({ html, fileName }: Paper): Promise<File> {
  // In Expo Go on Android, the printed file lies where the app may not read or move it.
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    ...pageSize(REGION),
    margins: {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    },
    // Otherwise Android prints at the phone's font scale.
    textZoom: 100,
  });
  if (!base64) throw new Error('The phone made no PDF.');
  const file = outboxFile(`${fileName}.pdf`);
  file.write(base64, { encoding: 'base64' });
  return file;
}

/** Shows a paper in the system's print preview. */
export async function previewPaper(paper: Paper): Promise<void> {
  const { uri } = await paperFile(paper);
  await printAsync({ uri }).catch((error: unknown) => {
    // iOS rejects when the preview is closed without printing.
    if (Reflect.get(Object(error), 'code') !== 'ERR_PRINT_INCOMPLETE')
      throw error;
  });
}

export async function sharePaper(paper: Paper): Promise<void> {
  const file = await paperFile(paper);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: paper.title,
  });
}

export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const file = outboxFile(`${fileName}.csv`);
  file.write(csv);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

export async function shareZip(
  fileName: string,
  parts: Uint8Array[],
): Promise<void> {
  const file = outboxFile(`${fileName}.zip`);
  for (const part of parts) file.write(part, { append: true });
  await shareAsync(file.uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
}
