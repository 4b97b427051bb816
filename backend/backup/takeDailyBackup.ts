import { toInstant, utcDay } from '@pbm/shared/helpers/dates/day';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { users } from '../db/models/users';
import type { Services } from '../Services';
import { dumpDatabase } from './dumpDatabase';
import { writeBackup } from './writeBackup';

const KEPT = 7;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.tar\.gz$/;

/** Backs up the database, without album files, unless that has been done today. */
export async function takeDailyBackup({
  db,
  clock,
  settings: { dataDir },
}: Services): Promise<void> {
  const now = clock();
  const folder = join(dataDir, 'backups');
  const today = `daily-${utcDay(toInstant(now))}.tar.gz`;
  const file = join(folder, today);
  // Backups of an empty database would push out those of a lost one.
  if (existsSync(file) || (await db.$count(users)) === 0) return;

  await mkdir(folder, { recursive: true });
  await writeBackup({
    dataDir,
    file,
    now,
    withAlbums: false,
    dump: (to) => dumpDatabase(db, to),
  });
  const earlier = (await readdir(folder)).filter(
    (name) => DAILY_NAME.test(name) && name !== today,
  );
  for (const name of earlier.sort().slice(0, 1 - KEPT))
    await rm(join(folder, name));
}
