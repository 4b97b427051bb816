import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deflateRawSync } from 'node:zlib';
import { extract } from 'tar';
import { expect, test } from 'vitest';
import { loadDatabase } from '../../backend/backup/loadDatabase';
import { migrateTables } from '../../backend/backup/migrateTables';
import { signIn } from '../support/ApiClient';
import { useBackend } from './useBackend';

const world = useBackend();
const RELEASED = fileURLToPath(
  new URL('../sync/fixtures/studio-0.2.0.tar.gz', import.meta.url),
);

test('a large write that release 0.2 had stored only in part is finished by the upgrade', async () => {
  const { db, settings } = world.backend.services;
  const folder = join(settings.dataDir, 'released');
  mkdirSync(folder);
  extract({ sync: true, file: RELEASED, cwd: folder });
  const table = (name: string) => join(folder, 'tables', `${name}.jsonl`);
  const firstOf = (name: string) =>
    JSON.parse(readFileSync(table(name), 'utf8').split('\n')[0]);
  const { ownerId, ...customer } = firstOf('customers');
  const item = firstOf('catalogItems');
  // A new link's record has its address, which is no column.
  const link = { ...firstOf('shareLinks'), url: '', views: 7 };
  const added = { ...customer, id: randomUUID(), name: 'Filed' };
  const pieces = [
    [{ resource: 'customers', id: added.id, record: added }],
    [
      {
        resource: 'customers',
        id: customer.id,
        record: { ...customer, name: 'Renamed' },
      },
      { resource: 'catalog', id: item.id, record: null },
      { resource: 'share-links', id: link.id, record: link },
    ],
  ].map((changes, index) => ({
    ownerId,
    place: 2 - index,
    pieceCount: 2,
    changes: deflateRawSync(JSON.stringify(changes)).toString('base64'),
  }));
  writeFileSync(
    table('pendingPieces'),
    pieces.map((row) => JSON.stringify(row)).join('\n'),
  );

  const tables = await migrateTables(join(folder, 'tables'), folder);
  await db.transaction((tx) => loadDatabase(tx, tables));

  const api = await signIn(world.backend, firstOf('users').email);
  const { changes, cursor } = await api.sync();
  expect(changes.customers.items.slice(-2)).toMatchObject([
    { name: 'Filed' },
    { name: 'Renamed' },
  ]);
  expect(changes.catalog.removed).toContain(item.id);
  expect(changes['share-links'].items.at(-1)).toMatchObject({ views: 7 });
  await api.customer();
  expect((await api.sync(cursor)).changes.customers.items).toHaveLength(1);
});
