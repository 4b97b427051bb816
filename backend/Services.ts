import type { Logger } from 'winston';
import type { Settings } from './config/readSettings';
import type { Database } from './db/Database';

/** Milliseconds since 1970. */
export type Clock = () => number;

/** What every part of a running backend is given. */
export interface Services {
  db: Database;
  settings: Settings & { publicUrl: string };
  clock: Clock;
  logger: Logger;
  signingKey: Buffer;
}
