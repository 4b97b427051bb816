import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Write } from '@pbm/shared/writes/write';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { randomEdits } from '../support/randomEdits';
import type { Random } from '../support/seededRandom';
import type { TestPhone } from '../support/TestPhone';
import type { FaultyNetwork } from './FaultyNetwork';
import { isFoldedAway } from './isFoldedAway';
import type { Journal } from './Journal';

export const sameEdit = (
  edit: Edit,
  write: Omit<Write, 'updatedAt'>,
): boolean =>
  edit.id === write.id &&
  edit.op === write.op &&
  isDeepStrictEqual('body' in edit ? edit.body : {}, write.body);

/** Someone using one phone, who notes in the journal what the app told them. */
export class SimulatedUser {
  constructor(
    readonly phone: TestPhone,
    readonly network: FaultyNetwork,
    private readonly random: Random,
    private readonly journal: Journal,
  ) {}

  get listed(): Write[] {
    return this.phone.status.notSaved.flatMap(({ writes }) => writes);
  }

  async act(): Promise<void> {
    const { phone, random } = this;
    const { sync, status } = phone;
    if (random.chance(0.25)) phone.storage.writesLeft = random.below(7);
    if (random.chance(0.3)) sync.setOnline(!status.online);
    if (random.chance(0.5)) this.network.release();
    await this.rest();

    if (status.notSaved.length > 0 && random.chance(0.3)) {
      await this.actOnNotSaved();
    } else if (random.chance(0.15)) {
      phone.clock.advance(60_000);
    } else {
      await this.save(randomEdits(phone.studio, random));
    }
    await this.rest();
    if (phone.storage.crashed) await this.reopen();
  }

  async save(edits: Edit[]): Promise<void> {
    const { phone } = this;
    let answer: 'saved' | 'failed' | 'none' | undefined;
    let fault: unknown;
    void phone.sync.save(...edits).then(
      () => (answer = phone.storage.crashed ? 'none' : 'saved'),
      (error: unknown) => {
        answer = phone.storage.crashed ? 'none' : 'failed';
        // By name: under tsx the app is CommonJS, and loads a Refusal class of its own.
        const isRefusal = error instanceof Error && error.name === 'Refusal';
        if (answer === 'failed' && !isRefusal) fault = error;
      },
    );
    await this.rest();
    // The reply is slow, and the form stops waiting for it.
    if (!answer) phone.clock.advance(5000);
    await this.rest();
    assert.ifError(fault);
    assert(answer, 'A save never ended');
    for (const edit of edits) this.journal.told.push({ phone, edit, answer });
  }

  /** Mends the network and syncs until nothing waits. */
  async settle(): Promise<void> {
    this.network.mend();
    await this.rest();
    if (this.phone.storage.crashed) await this.reopen();
    this.phone.storage.writesLeft = Infinity;
    await this.phone.connect();
    const { pendingCount, failing } = this.phone.status;
    assert.deepEqual(
      { pendingCount, failing },
      { pendingCount: 0, failing: false },
    );
  }

  private async actOnNotSaved(): Promise<void> {
    const { phone, random, journal } = this;
    if (phone.status.notSaved.length === 0) return;
    const { key, writes } = random.pick(phone.status.notSaved);
    const retries = random.chance(0.7);
    (retries ? journal.retried : journal.discarded).push(...writes);
    await (
      retries ? phone.sync.retryNotSaved(key) : phone.sync.discardNotSaved(key)
    ).catch((error: unknown) => assert(phone.storage.crashed, String(error)));
  }

  /** What was saved must still be on the phone before it has reached the network again. */
  private async reopen(): Promise<void> {
    const { phone, journal } = this;
    this.network.release();
    await phone.restart();
    journal.crashes++;
    const accounted = [...this.listed, ...journal.discarded];
    for (const told of journal.told) {
      const { edit, answer, phone: from } = told;
      if (from !== phone || answer !== 'saved' || edit.op !== 'create')
        continue;
      assert(
        phone.studio.get(edit.resource, edit.id) !== undefined ||
          phone.studio.isPending(edit.id) ||
          accounted.some((write) => sameEdit(edit, write)) ||
          isFoldedAway(journal, told, this.listed) ||
          journal.mayBeRemoved(edit),
        `A saved record is gone after a crash: ${JSON.stringify(edit)}`,
      );
    }
  }

  /** Waits until the phone has nothing to do, or is waiting for a slow reply. */
  private async rest(): Promise<void> {
    do {
      await this.network.answered();
      await setImmediate();
    } while (this.phone.status.syncing && !this.network.isHolding);
  }
}
