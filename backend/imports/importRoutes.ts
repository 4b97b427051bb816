import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  SUMMARY_DECIMALS,
  type ImportList,
} from '@pbm/shared/model/imports/ImportReport';
import * as field from '@pbm/shared/helpers/input/fields';
import { desc, eq } from 'drizzle-orm';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { imports } from '../db/models/imports';
import { present } from '../routes/present';
import type { Services } from '../Services';
import { ReaderProcess } from './ReaderProcess';
import { receiveFile } from './receiveFile';
import { runImport } from './runImport';
import { undoImport } from './undoImport';

export function importRoutes(services: Services): Router {
  const router = Router();
  const { db } = services;
  const reader = new ReaderProcess();

  router.post('/imports', async (request, response) => {
    const owner = ownerOf(request);
    const { currency } = owner;
    const { dryRun, today, ...file } = await receiveFile(request, response);
    const reading = await reader.read({ ...file, currency });
    if ('refusal' in reading) {
      // With the columns as far as they were understood, the caller can answer a question about them.
      response
        .status(reading.refusal.status)
        .json({ error: reading.refusal.toBody(), ...reading.layout });
      return;
    }
    const report = await runImport(services, owner.id, reading.contents, {
      fileName: file.name,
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
