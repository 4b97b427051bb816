import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { listFiles } from './listFiles';

/** Brotli at its best takes seconds, so it is done once here and not for each request. */
export async function addCompressedCopies(webDir: string): Promise<void> {
  const compress = async (file: string): Promise<void> =>
    writeFile(
      `${file}.br`,
      await promisify(brotliCompress)(await readFile(file)),
    );
  await Promise.all(
    listFiles(webDir)
      .filter((file) => /\.(js|css|wasm|ttf|ico)$/.test(file))
      .map(compress),
  );
}
