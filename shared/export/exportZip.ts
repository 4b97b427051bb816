import { strToU8, Zip, ZipDeflate } from 'fflate';
import { exportFiles, type WholeAccount } from './exportFiles';

const SLICE_BYTES = 1 << 20;

const letOthersRun = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve));

/** The whole account as one ZIP, packed in slices so that a screen or another account's request is not held up. */
export async function exportZip(
  account: WholeAccount,
  write: (bytes: Uint8Array) => void,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  for (const [name, csv] of exportFiles(account)) {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    const bytes = strToU8(csv);
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      await letOthersRun();
      const end = start + SLICE_BYTES;
      file.push(bytes.subarray(start, end), end >= bytes.length);
    }
  }
  zip.end();
}
