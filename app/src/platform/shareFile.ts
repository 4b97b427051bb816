import { PAGE_MARGIN, pageSize } from '@pbm/shared/papers/pageSetup';
import type { Paper } from '@pbm/shared/papers/Paper';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { REGION } from './locale';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Removes the copies of papers and exports that were made for sharing. */
export function clearSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}

// The receiving app may read a file long after the share sheet has closed, so it stays.
function outboxFile(name: string): File {
  const folder = outbox();
  folder.create({ idempotent: true });
  return new File(folder, name);
}

async function paperFile({ html, fileName }: Paper): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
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
  const file = outboxFile(`${fileName}.pdf`);
  await new File(uri).move(file, { overwrite: true });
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
  file.create({ overwrite: true });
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
  file.create({ overwrite: true });
  for (const part of parts) file.write(part, { append: true });
  await shareAsync(file.uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
}
