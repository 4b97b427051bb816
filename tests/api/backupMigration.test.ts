import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as tar from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { migrateTables } from '../../backend/backup/migrateTables';
import { knownMigrations } from '../../backend/backup/migrationCount';

test(
  'a later migration is all that an old backup needs for a new table, column or name',
  { timeout: 180_000 },
  async () => {
    const cwd = mkdtempSync(join(tmpdir(), 'pbm-migration-'));
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    const file = fileURLToPath(
      new URL('fixtures/backup-format-1.tar.gz', import.meta.url),
    );
    await tar.extract({ file, cwd });
    const sql = [
      `alter table customers rename column name to "fullName"`,
      `alter table customers add column stars integer not null default 3`,
      `create table lenses ("ownerId" uuid references users on delete cascade, make text)`,
      `insert into lenses select id, 'Any' from users`,
    ];

    const tables = await migrateTables(join(cwd, 'tables'), cwd, [
      ...knownMigrations(),
      { sql, bps: true, folderMillis: 0, hash: '' },
    ]);

    const onlyRow = (table: string): unknown =>
      JSON.parse(readFileSync(join(tables, `${table}.jsonl`), 'utf8'));
    expect(onlyRow('customers')).toMatchObject({
      fullName: 'Zoë 山田',
      stars: 3,
    });
    expect(onlyRow('lenses')).toMatchObject({ make: 'Any' });
  },
);
