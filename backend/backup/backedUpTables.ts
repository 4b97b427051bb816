import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { issuedStamps } from '../db/models/issuedStamps';
import { ledger } from '../db/models/ledger';
import { numberCounters } from '../db/models/numberCounters';
import { sessions } from '../db/models/sessions';
import { users } from '../db/models/users';
import { RECORD_TABLES } from '../records/recordTables';

/** Every table but the sign-in codes and the deletions under way. Users come first, since the rest refer to them. */
export const BACKED_UP_TABLES: PgTable[] = [
  users,
  ...Object.values(RECORD_TABLES),
  ledger,
  issuedStamps,
  numberCounters,
  sessions,
];

export const tableFile = (table: PgTable): string =>
  `${getTableName(table)}.jsonl`;
