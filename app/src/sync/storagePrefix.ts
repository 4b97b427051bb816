import type { KeyValueStorage } from './KeyValueStorage';

/** How the keys of every account's cache and queue start. */
export const STUDIOS = 'studio/';

/** Holds the prefix of an account's keys. */
export const prefixKey = (userId: string): string => `prefix/${userId}`;

/**
 * Where an account's cache and queue are kept. The prefix names the server's first address and is
 * then remembered, so the server can move without a key being copied.
 */
export async function storagePrefix(
  storage: KeyValueStorage,
  serverUrl: string,
  userId: string,
): Promise<string> {
  const [known] = await storage.read([prefixKey(userId)]);
  if (known) return known;
  const server = encodeURIComponent(serverUrl.replace(/\/+$/, ''));
  const prefix = `${STUDIOS}${server}/${userId}/`;
  // A full device must still open. The next launch tries again.
  await storage.write(prefixKey(userId), prefix).catch(() => undefined);
  return prefix;
}
