import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type {
  FileLayout,
  ImportReport,
} from '@pbm/shared/model/imports/ImportReport';
import type { Change } from '@pbm/shared/model/requests/write';
import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';
import { dequal } from 'dequal';
import { eq } from 'drizzle-orm';
import { imports } from '../db/models/imports';
import { requireAccountRoom } from '../records/accountRoom';
import { raiseCounters } from '../records/numbering';
import {
  withOwnerLock,
  withOwnerSnapshot,
  type OpenAccount,
} from '../records/withOwner';
import type { Services } from '../Services';
import { decideImport } from './decide/decideImport';
import type { AccountState, Occasion } from './decide/Plan';
import { listsOf } from './Imported';
import type { FileContents } from './read/entries';
import { changeOfTotals, countCreated, customerChanges } from './summarise';
import type { Edit } from './WorkingCopy';

type Report = Omit<ImportReport, keyof FileLayout>;

interface Outcome {
  report: Report;
  changes: Change[];
  /** What later imports and an undo need. */
  kept: Omit<typeof imports.$inferSelect, 'ownerId' | 'fileName'>;
}

/** An invoice's status follows from its rows, so an undo need not keep a change of that alone. */
const onlySettles = ({ resource, before, record }: Edit): boolean =>
  resource === 'documents' &&
  record?.status !== 'void' &&
  dequal(record, { ...before, status: record?.status });

/** All that an import would do. It stores nothing. */
export async function workOutImport(
  account: AccountState,
  file: FileContents,
  occasion: Occasion,
): Promise<Outcome> {
  const plan = await decideImport(account, file, occasion);
  const edits = plan.records.edits();
  const added = listsOf((name) =>
    edits.flatMap(
      ({ resource, before, record }) =>
        (resource === name && !before && record) || [],
    ),
  );
  const replaced = listsOf((name) =>
    edits.flatMap((edit) =>
      edit.resource === name && edit.before && !onlySettles(edit)
        ? edit.before
        : [],
    ),
  );
  const customers = customerChanges(plan, account.records, edits);
  const summary = {
    kind: file.kind,
    created: countCreated(added),
    totals: changeOfTotals(customers),
  };
  const memory = {
    ...plan.memory.kept,
    lines: plan.changeLines.map(({ id }) => id),
  };
  return {
    report: {
      id: null,
      ...summary,
      completedCustomers: replaced.customers.length,
      customers,
      matchesTotalRow: file.matchesTotalRow,
      ...plan.findings.list(file),
    },
    changes: [
      ...edits,
      ...plan.changeLines.map((record): Change => ({
        resource: 'activity',
        id: record.id,
        record,
      })),
    ],
    kept: { id: plan.id, createdAt: occasion.now, summary, memory, replaced },
  };
}

interface ImportOptions extends Occasion {
  fileName: string;
  /** The one in which the file was read. */
  currency: string;
  dryRun?: boolean;
}

/** Takes what a file says into an account, whole or not at all. With `dryRun` it only reports what that would do. */
export async function runImport(
  services: Services,
  ownerId: string,
  file: FileContents,
  options: ImportOptions,
): Promise<Report> {
  const { fileName, currency, dryRun } = options;
  async function read({
    tx,
    owner,
    records,
  }: OpenAccount): Promise<AccountState> {
    if (owner.currency !== currency)
      throw new Refusal('currency_changed', { detail: currency });
    const earlier = await tx
      .select({ memory: imports.memory })
      .from(imports)
      .where(eq(imports.ownerId, ownerId));
    return {
      user: records.user,
      memories: earlier.map(({ memory }) => memory),
      records: {
        customers: await records.all('customers'),
        orders: await records.all('orders'),
        documents: await records.all('documents'),
        payments: await records.all('payments'),
      },
    };
  }
  if (dryRun) {
    const account = await withOwnerSnapshot(services, ownerId, read);
    return (await workOutImport(account, file, options)).report;
  }

  return withOwnerLock(services, ownerId, async (locked) => {
    const { tx, commit } = locked;
    const { report, changes, kept } = await workOutImport(
      await read(locked),
      file,
      options,
    );
    // An answer to skip a row is worth keeping, even if nothing else is.
    if (changes.length + kept.memory.entries.length === 0) return report;
    await requireAccountRoom(
      { db: tx, id: ownerId },
      { records: changes.length, bytes: 0 },
    );
    await tx.insert(imports).values({ ...kept, ownerId, fileName });
    const numbers = changes.flatMap(
      ({ resource, record }) =>
        (resource === 'documents' &&
          record?.number &&
          parseNumber(record.number.toUpperCase().replace(/^#\s*/, ''))) ||
        [],
    );
    await raiseCounters(tx, ownerId, numbers);
    await commit(changes);
    return { ...report, id: kept.id };
  });
}
