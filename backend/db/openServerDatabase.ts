import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'winston';
import { CommandError, reasonOf } from '../config/CommandError';
import type { OpenDatabase } from './Database';
import { migrateSchema } from './migrateSchema';
import { watchServer } from './watchServer';

const MIGRATION_LOCK = 0x70626d;

// Days and instants are read as text, which must not depend on how the server is set up.
const DATE_OPTIONS = '-c TimeZone=UTC -c DateStyle=ISO';

/** pg keeps only the last `options` of an address, so that one repeats the user's before ours. */
function withDateOptions(url: string): string {
  const [, query] = /\?(.*)/.exec(url) ?? [];
  const own = new URLSearchParams(query).getAll('options');
  // Escaped no more than needed, since pg escapes an address again if it holds a space.
  const options = [...own, DATE_OPTIONS]
    .join(' ')
    .replace(/[ %&+#]/g, (sign) =>
      sign === ' ' ? '+' : encodeURIComponent(sign),
    );
  return `${url}${query === undefined ? '?' : '&'}options=${options}`;
}

// In any other encoding a name such as Łukasz fails with a 500, which blocks a phone's queue.
// SQL_ASCII stores bytes as they come.
async function requireUnicode(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>(
    'show server_encoding',
  );
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new Error(`its encoding is ${encoding}. Create one with UTF8.`);
}

async function migrateInTurn(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrateSchema(drizzle(client), migrate);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export async function openServerDatabase(
  url: string,
  logger: Logger,
): Promise<OpenDatabase> {
  const config = { connectionString: withDateOptions(url), keepAlive: true };
  const pool = new pg.Pool({ ...config, connectionTimeoutMillis: 15_000 });
  void watchServer(pool, config);
  // Unheard, a dropped connection would end the process. The pool repeats an idle client's error.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) =>
      logger.warn(`Lost a database connection: ${error.message}`),
    ),
  );
  try {
    await requireUnicode(pool);
    await migrateInTurn(pool);
  } catch (error) {
    await pool.end();
    throw new CommandError(
      `DATABASE_URL: cannot use this database: ${reasonOf(error)}`,
    );
  }
  const db = drizzle(pool);
  // Drizzle's own keeps the connection when BEGIN fails, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return { db, close: () => pool.end() };
}
