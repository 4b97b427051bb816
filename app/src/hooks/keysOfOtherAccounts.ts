import { storage } from '@/platform/storage';
import { STUDIOS } from '@/sync/storagePrefix';

/** What this device holds of any other account. Earlier releases left it at a switch, and so can a crash. */
export const keysOfOtherAccounts = async (userId: string): Promise<string[]> =>
  (await storage.keys(STUDIOS)).filter((key) => !key.includes(userId));
