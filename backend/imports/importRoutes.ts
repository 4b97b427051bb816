import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  FILE_KINDS,
  REPORT_DECIMALS,
  type PastImport,
} from '@pbm/shared/model/imports/ImportReport';
import * as field from '@pbm/shared/helpers/input/fields';
import { toInstant, utcDay } from '@pbm/shared/helpers/dates/day';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { toWire } from '@pbm/shared/model/records/wire';
import { desc, eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { MEANINGS } from '@pbm/shared/model/imports/columnMeanings';
import { ownerOf } from '../auth/requireSignIn';
import { imports } from '../db/models/imports';
import type { Services } from '../Services';
import { cleanText, cutTo } from './read/Sheet';
import { readApart } from './readApart';
import { FILE_FIELDS, jsonField, receiveFile } from './receiveFile';
import { runImport } from './runImport';
import { undoImport } from './undo/undoImport';

const IMPORT_FIELDS = FILE_FIELDS.extend({
  dryRun: z.stringbool('Use 1 or 0.'),
  fileName: field.longText,
  today: field.day,
  timeZone: field.timeZone,
  shootTime: z.iso
    .time({ precision: -1, error: 'Enter a time such as 14:00.' })
    .max(5),
  counted: field.oneOf(['already', 'new']),
  answers: jsonField(field.longText, '{"counted": "new"}'),
  kind: field.oneOf(FILE_KINDS),
  columns: jsonField(
    field.oneOf(MEANINGS).nullable(),
    '{"Client": "customer"}',
  ),
}).partial();

export function importRoutes(services: Services): Router {
  const router = Router();
  const { db } = services;

  router.post('/imports', async (request, response) => {
    const owner = ownerOf(request);
    const { currency } = owner;
    const upload = await receiveFile(request, response, IMPORT_FIELDS);
    const now = toInstant(services.clock());
    const {
      fileName = upload.name,
      today = utcDay(now),
      counted,
    } = upload.fields;
    const name = cutTo(cleanText(fileName), LIMITS.nameLength);
    const answers = { ...upload.fields.answers, ...(counted && { counted }) };
    const choices = { ...upload.fields, answers };
    const { layout, ...reading } = await readApart('readFile', {
      bytes: upload.bytes,
      name,
      currency,
      today,
      choices,
    });
    if ('error' in reading) {
      // With the columns as far as they were understood, the caller can answer a question about them.
      response.status(400).json({ ...reading, ...layout });
      return;
    }
    const options = { ...choices, fileName: name, currency, now, today };
    const report = await runImport(
      services,
      owner.id,
      reading.contents,
      options,
    );
    response.json(
      toWire(
        { ...report, ...layout },
        REPORT_DECIMALS,
        currencyDigits(currency),
      ),
    );
  });

  router.get('/imports', async (request, response) => {
    const owner = ownerOf(request);
    const { id, fileName, createdAt, summary } = imports;
    const rows = await db
      .select({ id, fileName, createdAt, summary })
      .from(imports)
      .where(eq(imports.ownerId, owner.id))
      .orderBy(desc(createdAt));
    const items = rows.map(
      ({ summary: { created, ...rest }, ...row }): PastImport => ({
        ...row,
        undo: 'whole',
        ...rest,
        created: Object.assign({ orders: 0 }, created),
      }),
    );
    response.json({
      items: toWire(items, REPORT_DECIMALS, currencyDigits(owner.currency)),
    });
  });

  router.delete('/imports/:id', async (request, response) => {
    const { data: id } = field.id.safeParse(request.params.id);
    if (!id) throw new Refusal('not_found', { detail: 'import' });
    await undoImport(services, ownerOf(request).id, id);
    response.status(204).end();
  });

  return router;
}
