import { toInstant, type Day } from '@pbm/shared/helpers/dates/day';
import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type {
  ImportReport,
  ImportSummary,
} from '@pbm/shared/model/imports/ImportReport';
import { letOthersIn } from '@pbm/shared/helpers/letOthersIn';
import { eq } from 'drizzle-orm';
import { imports } from '../db/models/imports';
import { requireAccountRoom } from '../records/accountRoom';
import { raiseCounters } from '../records/numbering';
import { userOf } from '../records/userOf';
import type { Services } from '../Services';
import { changeAccount, readImportable } from './changeAccount';
import type { ImportedLists } from './Imported';
import type { ImportPlan } from './plan/ImportPlan';
import { planImport } from './plan/planImport';
import { changesIn, replacedIn } from './plan/WorkingCopy';
import type { FileContents } from './read/entries';
import { totalsChange } from './totalsChange';

function summarise(
  plan: ImportPlan,
  { kind }: FileContents,
  stored: ImportedLists,
): ImportSummary {
  const after = {
    documents: plan.documents.all(),
    payments: plan.payments.all(),
  };
  return {
    kind,
    created: {
      customers: plan.customers.added().length,
      invoices: plan.documents.added().length,
      payments: plan.payments.added().length,
    },
    totals: totalsChange(stored, after, plan.user, plan.today),
  };
}

function reportOf(
  plan: ImportPlan,
  file: FileContents,
  summary: ImportSummary,
): ImportReport {
  const { columns, samples, sheets, sheet, encoding } = file;
  // A row that holds a payment and its tip is left out once.
  const skipped = new Map(
    [...file.skipped, ...plan.skipped].map((each) => [each.row, each]),
  );
  return {
    id: null,
    ...summary,
    completedCustomers: plan.customers.replaced().length,
    skipped: [...skipped.values()].sort((a, b) => a.row - b.row),
    notices: [...file.notices, ...plan.notices.list()],
    columns,
    samples,
    sheets,
    sheet,
    encoding,
  };
}

interface ImportOptions {
  fileName: string;
  /** The one in which the file was read. */
  currency: string;
  dryRun: boolean;
  /** The user's own day. Left out, it is the day in UTC. */
  today: Day | undefined;
}

/** Takes what a file says into an account, or with `dryRun` only reports what that would do. */
export const runImport = (
  services: Services,
  ownerId: string,
  file: FileContents,
  { fileName, currency, dryRun, today }: ImportOptions,
): Promise<ImportReport> =>
  changeAccount(services, ownerId, async (owner) => {
    if (owner.currency !== currency)
      throw new Refusal('currency_changed', { detail: currency });
    const records = await readImportable(services, owner);
    const earlier = await services.db
      .select({ memory: imports.memory })
      .from(imports)
      .where(eq(imports.ownerId, ownerId));
    const account = {
      user: userOf(owner),
      records,
      memories: earlier.map(({ memory }) => memory),
    };
    const plan = await planImport(
      account,
      file,
      toInstant(services.clock()),
      today,
    );
    await letOthersIn();
    const summary = summarise(plan, file, records);
    await letOthersIn();
    const report = reportOf(plan, file, summary);
    const changes = dryRun ? [] : changesIn(plan);
    if (changes.length === 0) return { changes, result: report };

    return {
      changes,
      result: { ...report, id: plan.id },
      async alongside(locked) {
        const { tx } = locked;
        await requireAccountRoom(
          { db: tx, id: ownerId },
          { records: changes.length, bytes: 0 },
        );
        await tx.insert(imports).values({
          ownerId,
          id: plan.id,
          createdAt: plan.now,
          fileName,
          summary,
          memory: plan.memory,
          replaced: replacedIn(plan),
        });
        const numbers = plan.documents
          .written()
          .flatMap(
            ({ number }) =>
              parseNumber(number?.toUpperCase().replace(/^#\s*/, '') ?? '') ??
              [],
          );
        await raiseCounters(tx, ownerId, numbers);
      },
    };
  });
