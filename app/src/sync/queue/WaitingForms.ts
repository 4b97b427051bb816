import { dequal } from 'dequal';
import type { Refusal } from '@pbm/shared/errors/Refusal';
import type { Clock } from '../Clock';
import type { Edit } from '../StudioSync';

const WAIT_MS = 2500;

export type Answer = Promise<Refusal | undefined>;

interface Form {
  edits: readonly Edit[];
  answer: Answer;
  /** Ends the wait: with a refusal, or as saved. */
  end(refusal?: Refusal): void;
  stopTimer(): void;
}

/** The forms that are waiting to hear how their first attempt went, by queue item. */
export class WaitingForms {
  private readonly clock: Clock;
  private readonly forms = new Map<string, Form>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  add(item: string, edits: readonly Edit[]): Answer {
    let end: Form['end'] = () => {};
    const answer = new Promise<Refusal | undefined>((resolve) => {
      end = resolve;
    });
    const stopTimer = this.clock.after(WAIT_MS, () => this.take(item)?.());
    this.forms.set(item, { edits, answer, end, stopTimer });
    return answer;
  }

  /** The answer to the save just before, where `edits` is a second tap on it. */
  answerToSame(edits: readonly Edit[]): Answer | undefined {
    const last = Array.from(this.forms.values()).at(-1);
    return last && dequal(last.edits, edits) ? last.answer : undefined;
  }

  /** Stops the form's timer. The caller must then end its wait. */
  take(item: string): Form['end'] | undefined {
    const form = this.forms.get(item);
    this.forms.delete(item);
    form?.stopTimer();
    return form?.end;
  }

  releaseAll(): void {
    for (const item of this.forms.keys()) this.take(item)?.();
  }
}
