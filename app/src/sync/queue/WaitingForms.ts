import type { Refusal } from '@pbm/shared/errors/Refusal';
import type { Clock } from '../Clock';
import type { Edit } from '../StudioSync';
import type { Queued } from './Queued';

const WAIT_MS = 2500;

interface Form {
  ids: string[];
  answer: Promise<Refusal | undefined>;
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

  add(saved: readonly Queued[]): void {
    const item = saved[0]?.item;
    if (!item) return;
    let end: Form['end'] = () => {};
    const answer = new Promise<Refusal | undefined>((resolve) => {
      end = resolve;
    });
    const stopTimer = this.clock.after(WAIT_MS, () => this.take(item)?.());
    const ids = saved.map(({ write }) => write.id);
    this.forms.set(item, { ids, answer, end, stopTimer });
  }

  /** The answer to the latest save of these records. A second tap shares the first one's. */
  answerFor(edits: readonly Edit[]): Promise<Refusal | undefined> | undefined {
    return Array.from(this.forms.values())
      .reverse()
      .find(({ ids }) => edits.some(({ id }) => ids.includes(id)))?.answer;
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
