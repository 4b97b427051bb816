import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CommandError } from '../config/CommandError';

const KEY_BYTES = 32;

// A link appears whole and never replaces a file, so two backends that start at once agree.
async function createKey(path: string): Promise<void> {
  const partial = `${path}.${randomUUID()}`;
  await writeFile(partial, randomBytes(KEY_BYTES), {
    mode: 0o600,
    flush: true,
  });
  try {
    await link(partial, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    await rm(partial);
  }
}

/** The secret behind sign-in code hashes and signed image addresses. */
export async function loadSigningKey(dataDir: string): Promise<Buffer> {
  const path = join(dataDir, 'signing.key');
  if (!existsSync(path)) await createKey(path);
  const key = await readFile(path);
  if (key.length === KEY_BYTES) return key;
  throw new CommandError(
    `DATA_DIR: ${path} is damaged. Delete it, and a new key is made.`,
  );
}
