import { strToU8, Zip, ZipDeflate } from 'fflate';
import { pacer } from '../../helpers/letOthersIn';
import { exportFiles, type WholeAccount } from './exportFiles';

/** The whole account as one ZIP, packed in slices so that a screen or another account's request is not held up. */
export async function exportZip(
  account: WholeAccount,
  write: (bytes: Uint8Array) => void,
): Promise<void> {
  const pace = pacer();
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  for (const [name, parts] of exportFiles(account)) {
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    for (const part of parts) {
      file.push(strToU8(part));
      await pace();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
}
