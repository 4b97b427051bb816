import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  FILE_KINDS,
  SUMMARY_DECIMALS,
  type ImportList,
} from '@pbm/shared/model/imports/ImportReport';
import * as field from '@pbm/shared/helpers/input/fields';
import { desc, eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { MEANINGS } from '@pbm/shared/model/imports/columnMeanings';
import { ownerOf } from '../auth/requireSignIn';
import { imports } from '../db/models/imports';
import { present } from '../routes/present';
import type { Services } from '../Services';
import { cleanText, cutTo } from './read/Sheet';
import { readApart } from './readApart';
import { FILE_FIELDS, jsonField, receiveFile } from './receiveFile';
import { runImport } from './runImport';
import { undoImport } from './undoImport';

const IMPORT_FIELDS = FILE_FIELDS.extend({
  dryRun: z.stringbool('Use 1 or 0.'),
  fileName: field.longText,
  today: field.day,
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
    const { dryRun = false, today, fileName, ...choices } = upload.fields;
    const name = cutTo(cleanText(fileName ?? upload.name), LIMITS.nameLength);
    const reading = await readApart('readFile', {
      bytes: upload.bytes,
      name,
      currency,
      choices,
    });
    if ('error' in reading) {
      // With the columns as far as they were understood, the caller can answer a question about them.
      response.status(400).json({ error: reading.error, ...reading.layout });
      return;
    }
    const report = await runImport(services, owner.id, reading.contents, {
      fileName: name,
      currency,
      dryRun,
      today,
    });
    response.json(
      present(owner, report, {
        ...SUMMARY_DECIMALS,
        completedCustomers: 'count',
        skipped: { row: 'count' },
      }),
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
    const list: ImportList = {
      items: rows.map(({ summary: totals, ...row }) => ({
        ...row,
        undo: 'whole',
        ...totals,
      })),
      progress: null,
    };
    response.json(
      present(owner, list, { items: SUMMARY_DECIMALS, progress: 'count' }),
    );
  });

  router.delete('/imports/:id', async (request, response) => {
    const { data: id } = field.id.safeParse(request.params.id);
    if (!id) throw new Refusal('not_found', { detail: 'import' });
    await undoImport(services, ownerOf(request).id, id);
    response.status(204).end();
  });

  return router;
}
