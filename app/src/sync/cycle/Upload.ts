import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { Unreachable } from '../callApi';
import { undoneSaves } from '../queue/groupNotSaved';
import { isStuck, isWaiting, type QueuedSave } from '../queue/QueuedSave';
import { bytesOf } from '../queue/queueEdits';
import { recordsNeededBy } from '../queue/recordsNeededBy';
import type { CycleParts } from './CycleParts';
import { asSent, sendSaves } from './sendSaves';

// Few enough that a slow server answers in time, and that a weak signal carries the request.
const WRITES_PER_REQUEST = 200;
const BYTES_PER_REQUEST = LIMITS.bodyBytes / 4;
// A server that fails on every write is not asked about each of thousands.
const NEW_FAILURES_PER_CYCLE = 5;

/** Something in the request was too much for the backend, or too large for a proxy. */
const isFault = (error: unknown): error is Unreachable | Refusal =>
  (error instanceof Unreachable && [413, 500].includes(error.status ?? 0)) ||
  (error instanceof Refusal && [400, 413].includes(error.status));

/** The backend may still be read, as when its disk is full. */
const takesNoWrites = (error: unknown): error is Unreachable =>
  error instanceof Unreachable && (error.status ?? 0) > 500;

/** One cycle's sending of the waiting saves: in order, many a request, and round any that the backend fails on. */
export class Upload {
  /** A failure that lets the pull go ahead. The cycle is then tried again soon. */
  fault: Error | undefined;
  private readonly waiting: QueuedSave[];
  private next = 0;
  private mostWrites = WRITES_PER_REQUEST;
  private cursor: string | undefined;
  private newFailures = 0;
  /** The records that failed saves write. Later saves that need one stay behind. */
  private readonly held = new Set<string>();
  /** The keys of the saves that the user has yet to be told of. */
  private readonly listed = new Set<string>();

  constructor(private readonly parts: CycleParts) {
    this.waiting = parts.local.pending().filter(isWaiting);
    this.cursor = parts.local.newestCursor();
  }

  /** `pull` shows, after a first fault, that the backend is up and the fault lies with a save. */
  async run(pull: () => Promise<void>): Promise<void> {
    let isUp = false;
    try {
      while (this.newFailures < NEW_FAILURES_PER_CYCLE) {
        const start = this.next;
        const saves = this.takeRequest();
        if (saves.length === 0) return;
        try {
          await this.send(saves);
        } catch (error) {
          if (takesNoWrites(error)) return void (this.fault = error);
          if (!isFault(error)) throw error;
          if (!isUp) await pull();
          isUp = true;
          await this.narrowDown(saves, start, error);
        }
      }
    } finally {
      if (this.listed.size > 0) await this.layOutAgain();
    }
  }

  private takeRequest(): QueuedSave[] {
    const { queue } = this.parts.local;
    const saves: QueuedSave[] = [];
    let [writes, bytes] = [0, 0];
    for (; this.next < this.waiting.length; this.next++) {
      // The user may have discarded it since the cycle began.
      const save = queue.get(this.waiting[this.next]?.key ?? '');
      if (!save) continue;
      if (recordsNeededBy(save).some((id) => this.held.has(id))) {
        // Not before the saves ahead of it have gone, which may write the same records.
        if (saves.length > 0) break;
        this.hold(save);
        continue;
      }
      writes += save.writes.length;
      bytes += bytesOf(asSent(save));
      const isFull = writes > this.mostWrites || bytes > BYTES_PER_REQUEST;
      // One that failed before goes alone.
      if (saves[0] && (isFull || save.failed || saves[0].failed)) break;
      saves.push(save);
    }
    return saves;
  }

  private async send(saves: QueuedSave[]): Promise<void> {
    const cursor = await sendSaves(this.parts, saves, this.cursor, (key) =>
      this.listed.add(key),
    );
    this.cursor = cursor ?? this.cursor;
    this.mostWrites = Math.min(WRITES_PER_REQUEST, this.mostWrites * 2);
  }

  private async narrowDown(
    saves: QueuedSave[],
    start: number,
    error: Unreachable | Refusal,
  ): Promise<void> {
    const [save] = saves;
    if (!save || saves.length > 1) {
      this.next = start;
      this.mostWrites = Math.floor(saves.length / 2);
      return;
    }
    this.hold(save);
    if (isStuck(save)) return;
    if (!save.failed) this.newFailures++;
    const { local } = this.parts;
    const failed = {
      reason: { code: 'server_error', message: error.message },
      at: toInstant(local.clock.now()),
      times: (save.failed?.times ?? 0) + 1,
    };
    await local.change(() =>
      local.queue.revise([save], (each) => ({ ...each, failed })),
    );
    if (isStuck({ ...save, failed })) this.listed.add(save.key);
    else this.fault = error;
  }

  private hold({ writes }: QueuedSave): void {
    for (const { id } of writes) this.held.add(id);
  }

  /** It happens once, however many saves were refused. */
  private async layOutAgain(): Promise<void> {
    const { local } = this.parts;
    await local.change(async () => {
      await local.queue.remove(undoneSaves(local.queue.inOrder()));
      await local.show();
    });
  }

  /** Tells the user once of all that was refused. */
  tell(): void {
    const { local, notify } = this.parts;
    const fresh = local.summary.notSaved.filter(({ key }) =>
      this.listed.has(key),
    );
    const [notSaved] = fresh;
    if (notSaved) notify({ type: 'refused', notSaved, count: fresh.length });
  }
}
