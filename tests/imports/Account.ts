import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import { newUser } from '@pbm/shared/model/records/newUser';
import type { Change } from '@pbm/shared/model/requests/write';
import type {
  ImportedLists,
  ImportedResource,
} from '../../backend/imports/Imported';
import type { ImportMemory } from '../../backend/imports/ImportMemory';
import { planImport } from '../../backend/imports/plan/planImport';
import { planUndo } from '../../backend/imports/plan/planUndo';
import { changesIn, replacedIn } from '../../backend/imports/plan/WorkingCopy';
import { readFile } from '../../backend/imports/read/readFile';

const USER = newUser('', 'a@example.com', '2027-01-15T00:00:00.000Z');

/** An account in memory, which takes files and undoes them as the backend does. */
export class Account {
  records: ImportedLists = { customers: [], documents: [], payments: [] };
  imports: {
    id: string;
    fileName: string;
    createdAt: string;
    replaced: ImportedLists;
    memory: ImportMemory;
  }[] = [];

  async take(...lines: string[]) {
    const now = new Date(
      Date.UTC(2027, 0, 15, 0, this.imports.length),
    ).toISOString();
    const bytes = Buffer.from(lines.join('\n'));
    const reading = await readFile({
      bytes,
      name: '',
      currency: 'USD',
      choices: {},
    });
    if ('error' in reading) throw Refusal.fromBody(400, reading.error);
    const memories = this.imports.map(({ memory }) => memory);
    const plan = await planImport(
      { user: USER, records: this.records, memories },
      reading.contents,
      now,
    );
    const changes = changesIn(plan);
    this.apply(changes);
    if (changes.length > 0) {
      this.imports.push({
        id: plan.id,
        fileName: '',
        createdAt: now,
        replaced: replacedIn(plan),
        memory: plan.memory,
      });
    }
    return {
      changes,
      reasons: [...reading.contents.skipped, ...plan.skipped].map(
        ({ reason }) => reason,
      ),
    };
  }

  undoLast() {
    const undone = this.imports.pop();
    if (undone)
      this.apply(
        planUndo({
          undone,
          others: this.imports,
          records: this.records,
          linked: new Map(),
        }),
      );
  }

  /** Billed, paid, outstanding and held, and then how much of the money has no date. */
  totals() {
    const { documents, payments } = this.records;
    const { billed, paid, outstanding, held } = customerTotals(
      { documents, payments, orders: [] },
      USER,
      '2027-01-15',
    );
    const undated = payments.reduce(
      (sum, row) => sum + (row.undated ? row.amount : 0),
      0,
    );
    return [billed, paid, outstanding, held, undated]
      .map((each) => each / 1000)
      .join(' ');
  }

  private apply(changes: Change[]) {
    for (const { resource, id, record } of changes) {
      const list: { id: string }[] = this.records[resource as ImportedResource];
      const kept = [
        ...list.filter((each) => each.id !== id),
        ...(record ? [record] : []),
      ];
      this.records = {
        ...this.records,
        [resource]: kept.sort((a, b) => a.id.localeCompare(b.id)),
      };
    }
  }
}
