import type {
  ImportQuestion,
  RowFindings,
} from '@pbm/shared/model/imports/ImportReport';

/** Thrown for a row that cannot be taken. The rest of the file goes on. */
export class LeftOut extends Error {}

export const UNANSWERED = 'A question about it has no answer yet.';

export const HERE_ALREADY = 'It is here already.';

const ROWS_NAMED = 5;

interface Question<Answer> {
  id: string;
  rows: number[];
  /** The question, then each side. */
  lines: string[];
  options: (readonly [id: Answer, text: string])[];
}

/** Collects the rows that are left out, the remarks on others, and the questions that lack an answer. */
export class Findings {
  readonly skipped = new Map<number, string>();
  private readonly notices = new Map<string, Set<number>>();
  private readonly questions = new Map<string, ImportQuestion>();
  private readonly answers: Record<string, string>;

  constructor(answers: Record<string, string> = {}) {
    this.answers = answers;
  }

  skip(rows: number[], reason: string): void {
    for (const row of rows) this.skipped.set(row, reason);
  }

  /** True where a row is skipped for another reason than being here. */
  isLeftOut(row: number): boolean {
    return (this.skipped.get(row) ?? HERE_ALREADY) !== HERE_ALREADY;
  }

  /** Each remark is made once, with the rows that it concerns. */
  notice(row: number, remark: string): void {
    const rows = this.notices.get(remark) ?? new Set<number>();
    this.notices.set(remark, rows.add(row));
  }

  /** The user's answer. Without one, the question goes into the report. */
  answerTo<A extends string>(question: Question<A>): A | undefined {
    const { id, rows, lines, options } = question;
    const [answer] = options.find(([each]) => each === this.answers[id]) ?? [];
    if (answer) return answer;
    const asked = this.questions.get(id) ?? {
      id,
      rows: [],
      text: lines.join('\n'),
      options: options.map(([id, text]) => ({ id, text })),
    };
    this.questions.set(id, asked);
    for (const row of rows) asked.rows.push(row);
    return undefined;
  }

  /** The same, but without an answer the rows in hand are left out. */
  ask<A extends string>(question: Question<A>): A {
    const answer = this.answerTo(question);
    if (!answer) throw new LeftOut(UNANSWERED);
    return answer;
  }

  /** What `read` gives, or nothing if it leaves the rows out. */
  attempt<T>(rows: number[], read: () => T[]): T[] {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof LeftOut)) throw error;
      this.skip(rows, error.message);
      return [];
    }
  }

  readEach<R extends { number: number }, T>(
    rows: R[],
    read: (row: R) => T[],
  ): T[] {
    return rows.flatMap((row) => this.attempt([row.number], () => read(row)));
  }

  /** All of it as a report has it, together with what an `earlier` step found. */
  list(earlier?: RowFindings): RowFindings {
    const notices = [...this.notices].flatMap(([remark, all]) => {
      const rows = [...all].filter((row) => !this.isLeftOut(row));
      const more = rows.length - ROWS_NAMED;
      const named = rows.slice(0, ROWS_NAMED).join(', ');
      const label = `${rows.length > 1 ? 'Rows' : 'Row'} ${named}`;
      return named
        ? `${label}${more > 0 ? ` and ${more} more` : ''}: ${remark}`
        : [];
    });
    const questions = [...this.questions.values()].map((each) => ({
      ...each,
      rows: [...new Set(each.rows)].sort((a, b) => a - b),
    }));
    return {
      skipped: Array.from(this.skipped, ([row, reason]) => ({ row, reason }))
        .concat(earlier?.skipped ?? [])
        .sort((a, b) => a.row - b.row),
      notices: [...(earlier?.notices ?? []), ...notices],
      questions: [...(earlier?.questions ?? []), ...questions],
    };
  }
}
