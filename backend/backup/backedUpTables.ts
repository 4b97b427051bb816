import type { Database } from '../db/Database';
import { ownedTables } from '../db/ownedTables';

/** The accounts, the deleted ones, and what they own. The rest, such as sign-in codes, are short-lived. */
export const backedUpTables = async (db: Database): Promise<string[]> => [
  'users',
  'removedAccounts',
  ...(await ownedTables(db)),
];

export const tableFile = (table: string): string => `${table}.jsonl`;
