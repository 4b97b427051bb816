import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Removes the copies of papers and exports that were made for sharing. */
export function clearSharedFiles(): void {
  // expo-print keeps a copy of its own of each paper.
  for (const folder of [outbox(), new Directory(Paths.cache, 'Print')]) {
    if (folder.exists) folder.delete();
  }
}

// The receiving app may read a file long after the share sheet has closed, so it stays.
export function outboxFile(name: string): File {
  const folder = outbox();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  return file;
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
