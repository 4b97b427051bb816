import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { and, eq, ne } from 'drizzle-orm';
import { imports } from '../db/models/imports';
import { AccountRecords } from '../records/AccountRecords';
import type { Services } from '../Services';
import { changeAccount } from './changeAccount';
import { planUndo } from './plan/planUndo';
import { readForUndo } from './readForUndo';

/** Removes what an import added and puts back what it changed, unless later work depends on either. */
export const undoImport = (
  services: Services,
  ownerId: string,
  id: string,
): Promise<void> =>
  changeAccount(services, ownerId, async (owner) => {
    const { db } = services;
    const isOwn = eq(imports.ownerId, ownerId);
    const isThis = and(isOwn, eq(imports.id, id));
    const [undone] = await db.select().from(imports).where(isThis);
    if (!undone) throw new Refusal('not_found', { detail: 'import' });
    if (undone.summary.undo === 'none') throw new Refusal('import_restored');
    const { fileName, replaced, createdAt } = imports;
    const others = await db
      .select({ id: imports.id, fileName, replaced, createdAt })
      .from(imports)
      .where(and(isOwn, ne(imports.id, id)));

    const read = await readForUndo(new AccountRecords(db, owner), undone);
    return {
      changes: planUndo({ undone, others, ...read }),
      result: undefined,
      async alongside({ tx }) {
        await tx.delete(imports).where(isThis);
      },
    };
  });
