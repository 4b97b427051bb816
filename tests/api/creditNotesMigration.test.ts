import { PGlite } from '@electric-sql/pglite';
import {
  CURRENCY_CODES,
  currencyDigits,
} from '@pbm/shared/helpers/money/currency';
import { taxShare } from '@pbm/shared/rules/documents/documentTotal';
import { expect, onTestFinished, test } from 'vitest';
import { knownMigrations } from '../../backend/backup/migrationCount';

const BEFORE_CREDIT_NOTES = 14;

// An account in every currency. Only the one in euros has sent its invoice.
const STORED = `
  INSERT INTO users (id, email, currency, "businessAddress", "createdAt", "updatedAt", "editTimes", sequence, "runTag", "lastWriteAt")
  SELECT gen_random_uuid(), code, code, '2 New Road', now(), now(), '{}', 0, 0, now()
  FROM unnest('{${CURRENCY_CODES.join()}}'::text[]) AS code;

  INSERT INTO documents ("ownerId", id, "createdAt", "updatedAt", kind, number, "customerId", "orderTitle", "issueDate",
    "dueDate", lines, "taxRate", total, tax, "billTo", "billToFixed", issued)
  SELECT id, id, now(), now(), 'invoice', 'INV-2026-0001', id, 'Wedding', '2026-12-01', '2026-12-01', '[]', 20000,
    1000000, 166670, '{"name": "Asha Rao", "address": null}', true, CASE currency WHEN 'EUR' THEN
    '{"businessName": "Lumen", "businessAddress": "1 Old Street", "taxId": "DE1", "taxName": "USt", "shoots": [], "part": null}'::jsonb END
  FROM users;

  INSERT INTO payments ("ownerId", id, "createdAt", "updatedAt", "customerId", "documentId", amount, method, kind, credited, date, "importId")
  SELECT id, gen_random_uuid(), now(), now(), id, id, 250000, 'other', kind, credited, day::date, CASE WHEN imported THEN id END
  FROM users, (VALUES
    ('credit', false, '2027-01-09', false), ('refund', true, '2027-01-02', false), ('credit', false, '2026-12-30', false),
    ('refund', false, '2027-01-03', false), ('credit', false, '2027-01-04', true)
  ) AS stored(kind, credited, day, imported);`;

test(
  'stored credits are numbered by date, and keep the tax that they showed and their invoice’s business details',
  { timeout: 120_000 },
  async () => {
    const db = new PGlite();
    onTestFinished(() => db.close());
    const steps = knownMigrations().map(({ sql }) => sql.join(''));
    for (const sql of steps.toSpliced(BEFORE_CREDIT_NOTES, 0, STORED))
      await db.exec(sql);
    const select = async (table: string, order: string) =>
      (
        await db.query<Record<string, unknown>>(
          `SELECT * FROM "${table}" JOIN users ON users.id = "ownerId" ORDER BY ${order}`,
        )
      ).rows;
    const rows = await select('payments', 'date');
    const inCurrency = (code: string, all = rows) =>
      all.filter(({ currency }) => currency === code);

    for (const code of CURRENCY_CODES) {
      const tax = taxShare(
        { total: 1_000_000, tax: 166_670 },
        250_000,
        currencyDigits(code),
      );
      expect(inCurrency(code), code).toMatchObject([
        { number: 'CN-2026-0001', tax },
        { number: 'CN-2027-0001', tax },
        { number: null, tax: null, issued: null },
        { number: null },
        { number: 'CN-2027-0002', tax },
      ]);
    }
    expect(inCurrency('EUR')[0].issued).toEqual({
      businessName: 'Lumen',
      businessAddress: '1 Old Street',
      taxId: 'DE1',
      taxName: 'USt',
    });
    expect(inCurrency('USD')[0].issued).toMatchObject({
      businessAddress: '2 New Road',
    });
    expect(
      inCurrency('EUR', await select('numberCounters', 'year')),
    ).toMatchObject([
      { kind: 'creditNote', year: 2026, serial: 1 },
      { kind: 'creditNote', year: 2027, serial: 2 },
    ]);
  },
);
