import { RESOURCES } from '@pbm/shared/model/records/resources';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { imports } from '../../backend/db/models/imports';
import { planUndo, type UndoState } from '../../backend/imports/plan/planUndo';
import { readForUndo } from '../../backend/imports/readForUndo';
import { readAccount } from '../../backend/records/readAccount';
import { withLongRead } from '../../backend/records/withOwner';
import { useBackend } from '../api/useBackend';
import { importFile, listAll } from './importApi';

const world = useBackend();

/** The undo's changes, or its refusal. */
function outcomeOf(state: UndoState) {
  try {
    return planUndo(state);
  } catch (error) {
    return String(error);
  }
}

/** Checks an undo against one that knows the whole account, and gives its outcome. */
async function undoOutcome(importId: string | null) {
  const { services } = world.backend;
  const [undone] = await services.db
    .select()
    .from(imports)
    .where(eq(imports.id, importId ?? ''));
  const { all } = await readAccount(services, undone.ownerId, RESOURCES);
  const whole = {
    records: {
      customers: [...all('customers')],
      documents: [...all('documents')],
      payments: [...all('payments')],
    },
    linked: new Map(RESOURCES.map((each) => [each, [...all(each)]])),
  };
  const part = await withLongRead(services, undone.ownerId, (records) =>
    readForUndo(records, undone),
  );
  expect(part.records.documents.length).toBeLessThan(all('documents').length);
  const outcome = outcomeOf({ undone, others: [], ...part });
  expect(outcome).toEqual(outcomeOf({ undone, others: [], ...whole }));
  return outcome;
}

test('an undo that reads only the customers concerned misses nothing', async () => {
  const { api } = world;
  await api.payment((await api.invoice(50)).id, 50);
  const invoices = await importFile(
    api,
    `Invoice,Client,Date,Total,Paid\nA-1,Ada,2026-03-10,1200,400\nB-1,Bo,2026-04-01,300,0`,
  );
  const [ada, bo] = (await listAll(api, 'documents'))
    .filter(({ importId }) => importId)
    .sort((a, b) => Number(b.total) - Number(a.total));
  const [undated] = (await listAll(api, 'payments')).filter(
    (row) => row.undated,
  );

  await api.create('activity', {
    kind: 'shared',
    subject: 'invoice',
    recordId: bo.id,
  });
  expect(await undoOutcome(invoices.id)).toContainEqual(
    expect.objectContaining({ resource: 'activity' }),
  );

  const payments = await importFile(
    api,
    `Payment date,Customer,Invoice number,Amount\n2026-03-12,Ada,A-1,400`,
  );
  const survivor = await api.customer({ name: 'Ada King' });
  await api.ok('POST', `/customers/${ada.customerId}/merge`, {
    into: survivor.id,
  });
  expect(await undoOutcome(payments.id)).toContainEqual({
    resource: 'payments',
    id: undated.id,
    record: expect.objectContaining({ customerId: survivor.id }),
  });

  await api.order({ customerId: bo.customerId, title: 'Portraits' });
  await api.payment(bo.id, 100);
  expect(await undoOutcome(invoices.id)).toMatch(/Portraits.*payment/);
});
