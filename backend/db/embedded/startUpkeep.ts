import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { takeDailyBackup } from '../../backup/takeDailyBackup';
import { reasonOf } from '../../config/CommandError';
import { lackOfRoom, LOG_RESERVE_BYTES } from '../../files/freeSpace';
import type { Services } from '../../Services';
import type { Database } from '../Database';
import { selectRows } from '../selectRows';

const INTERVAL_MS = 60 * 60_000;

export async function tidyDatabase(db: Database): Promise<void> {
  // The default samples ten times as many rows, which takes a large table a second.
  await db.execute(sql`set default_statistics_target = 10`);
  await db.execute(sql`vacuum (analyze)`);
  await db.execute(sql`checkpoint`);
}

/**
 * What a PostgreSQL server's background processes and its administrator would do. The embedded
 * engine has neither: left alone, its log and dead rows grow until it is closed.
 */
export function startUpkeep(services: Services): { close(): Promise<void> } {
  const { db, logger, settings } = services;
  const report = (job: string) => (error: unknown) => {
    logger.error(`${job} failed: ${reasonOf(error)}`);
  };
  const backUpIfRoom = async (): Promise<void> => {
    const [size] = await selectRows<{ bytes: number }>(
      db,
      sql`select pg_database_size(current_database())::float8 as bytes`,
    );
    const lack = lackOfRoom(
      settings.dataDir,
      // The tables as text, and then their archive.
      LOG_RESERVE_BYTES + 2 * (size?.bytes ?? 0),
    );
    if (lack) throw new Error(lack);
    await takeDailyBackup(services);
  };
  const round = async (): Promise<void> => {
    await backUpIfRoom().catch(report('The daily backup'));
    await tidyDatabase(db).catch(report('Tidying the database'));
  };

  const turns = new Mutex();
  void turns.runExclusive(round);
  const timer = setInterval(() => void turns.runExclusive(round), INTERVAL_MS);
  return {
    close() {
      clearInterval(timer);
      return turns.waitForUnlock();
    },
  };
}
