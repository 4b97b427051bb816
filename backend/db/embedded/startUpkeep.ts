import { sql } from 'drizzle-orm';
import { takeDailyBackup } from '../../backup/takeDailyBackup';
import { reasonOf } from '../../config/CommandError';
import type { Services } from '../../Services';

const INTERVAL_MS = 60 * 60_000;

/**
 * What a PostgreSQL server's background processes and its administrator would do. The embedded
 * engine has neither: left alone, its log and dead rows grow until it is closed.
 */
export function startUpkeep(services: Services): { close(): Promise<void> } {
  const { db, logger } = services;
  const report = (job: string) => (error: unknown) => {
    logger.error(`${job} failed: ${reasonOf(error)}`);
  };
  const tidy = async (): Promise<void> => {
    await db.execute(sql`vacuum (analyze)`);
    await db.execute(sql`checkpoint`);
  };
  const backUp = (): Promise<void> =>
    takeDailyBackup(services).catch(report('The daily backup'));

  let running = backUp();
  const timer = setInterval(() => {
    running = running
      .then(tidy)
      .catch(report('Tidying the database'))
      .then(backUp);
  }, INTERVAL_MS);
  return {
    close() {
      clearInterval(timer);
      return running;
    },
  };
}
