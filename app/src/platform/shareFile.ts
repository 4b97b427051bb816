import { PAGE_MARGIN, pageSize } from '@pbm/shared/papers/pageSetup';
import type { Paper } from '@pbm/shared/papers/Paper';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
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

export async function sharePaper({
  html,
  title,
  fileName,
}: Paper): Promise<void> {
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
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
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
