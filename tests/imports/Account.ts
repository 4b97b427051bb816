import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type {
  ImportChoices,
  ImportQuestion,
} from '@pbm/shared/model/imports/ImportReport';
import { newUser } from '@pbm/shared/model/records/newUser';
import type { Change } from '@pbm/shared/model/requests/write';
import { listsOf } from '../../backend/imports/Imported';
import { readFile } from '../../backend/imports/read/readFile';
import { workOutImport } from '../../backend/imports/runImport';
import { totalsOf } from '../../backend/imports/summarise';
import { planUndo } from '../../backend/imports/undo/planUndo';

const today = '2027-01-15';

/** An account in memory, which takes files and undoes them as the backend does. */
export class Account {
  user = newUser('', 'a@example.com', `${today}T00:00:00.000Z`);
  records = listsOf(() => []);
  imports: Awaited<ReturnType<typeof workOutImport>>['kept'][] = [];
  /** What the user answers. At first, the likeliest option of every question. */
  answer = (question: ImportQuestion): string | undefined =>
    question.options[0].id;

  async preview(lines: string[], choices: ImportChoices = {}) {
    const { user, records, imports } = this;
    const bytes = Buffer.from(lines.join('\n'));
    const reading = await readFile({
      bytes,
      name: '',
      currency: user.currency,
      today,
      choices,
    });
    if ('error' in reading) throw Refusal.fromBody(400, reading.error);
    const now = new Date(
      Date.UTC(2027, 0, 15, 0, imports.length),
    ).toISOString();
    const memories = imports.map(({ memory }) => memory);
    return workOutImport({ user, records, memories }, reading.contents, {
      ...choices,
      now,
      today,
    });
  }

  /** Answers until no new question comes, and imports. */
  async takeWith(
    choices: ImportChoices,
    lines: string[],
    answer = this.answer,
  ) {
    const asked = new Map<string, ImportQuestion>();
    const answers = { ...choices.answers };
    for (;;) {
      const { report, changes, kept } = await this.preview(lines, {
        ...choices,
        answers,
      });
      const open = report.questions.filter(({ id }) => !asked.has(id));
      for (const question of open) {
        asked.set(question.id, question);
        answers[question.id] = answer(question) ?? '';
      }
      if (open.length > 0) continue;
      this.apply(changes);
      if (changes.length + kept.memory.entries.length > 0)
        this.imports.push(kept);
      return {
        ...report,
        changes,
        asked: [...asked.keys()].map((id) => id.split(':')[0]),
        reasons: report.skipped.map(({ reason }) => reason),
      };
    }
  }

  take(...lines: string[]) {
    return this.takeWith({}, lines);
  }

  undoLast() {
    const undone = this.imports.pop();
    const { imports: others, records } = this;
    if (undone) this.apply(planUndo({ undone, others, records, linked: [] }));
  }

  /** Billed, paid, outstanding and held, and then how much of the money has no date. */
  totals() {
    const undated = this.records.payments.reduce(
      (sum, row) => sum + (row.undated ? row.amount : 0),
      0,
    );
    return [...Object.values(totalsOf(this.records, this.user)), undated]
      .map((each) => each / 1000)
      .join(' ');
  }

  private apply(changes: Change[]) {
    this.records = listsOf((name) => {
      const all = new Map<string, unknown>(
        this.records[name].map((each) => [each.id, each]),
      );
      for (const { resource, id, record } of changes)
        if (resource === name) all.set(id, record);
      return [...all.keys()]
        .sort()
        .flatMap((id) => (all.get(id) as never) ?? []);
    });
  }
}
