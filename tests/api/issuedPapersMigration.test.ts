import { PGlite } from '@electric-sql/pglite';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

const FOLDER = new URL('../../backend/db/migrations/', import.meta.url);
const MIGRATIONS = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(new URL(name, FOLDER), 'utf8'));
const OWNER = '00000000-0000-4000-8000-000000000001';
const ORDER = '00000000-0000-4000-8000-000000000002';

const document = (number: string, sentAt: string) => `
  INSERT INTO documents VALUES ('${OWNER}', gen_random_uuid(), now(), now(), 'invoice', '${number}', 'sent',
    gen_random_uuid(), NULL, 'Wedding', NULL, '2027-01-10', '2027-02-10',
    '[{"description": "Day", "qty": 2, "unitPrice": 1500000}]', 300000, 20000, 3240000, '', ${sentAt},
    '{"name": "Asha Rao", "address": null}', true);`;

test(
  "0.1.0's sent documents keep the studio's details and gain their tax, and those of a moved order lead to its new customer",
  { timeout: 120_000 },
  async () => {
    const db = new PGlite();
    onTestFinished(() => db.close());
    for (const sql of MIGRATIONS.slice(0, 2)) await db.exec(sql);
    await db.exec(`
    INSERT INTO users VALUES ('${OWNER}', 'a@example.com', 'Lumen', '1 Old Street', '', '', 'GB1', '', 'USD', true, 0,
      '[]', '[]', 'system', now(), now(), '{}', 0, 0, now());
    ${document('INV-2027-0001', 'now()')}
    ${document('INV-2027-0002', 'NULL')}
    ${document('INV-2027-0003', "'2020-01-01'")}`);
    for (const sql of MIGRATIONS.slice(2, 14)) await db.exec(sql);
    await db.exec(`
    UPDATE documents SET "orderId" = '${ORDER}' WHERE number = 'INV-2027-0003';
    INSERT INTO activity ("ownerId", id, "createdAt", "updatedAt", kind, subject, "recordId", "orderId", currency)
      VALUES ('${OWNER}', gen_random_uuid(), now(), now(), 'moved', 'order', '${ORDER}', '${ORDER}', 'USD')`);
    for (const sql of MIGRATIONS.slice(14)) await db.exec(sql);

    const { rows } = await db.query(
      'SELECT tax, issued, "billTo", lines FROM documents ORDER BY number',
    );
    expect(rows).toMatchObject([
      {
        tax: 540_000,
        issued: {
          businessName: 'Lumen',
          businessAddress: '1 Old Street',
          taxId: 'GB1',
          taxName: 'Tax',
          invoiceHeading: '',
        },
        billTo: { name: 'Asha Rao', taxId: null, party: null },
        lines: [{ description: 'Day', contents: '' }],
      },
      { tax: 540_000, issued: null },
      { billTo: { party: 'customer' } },
    ]);
  },
);
