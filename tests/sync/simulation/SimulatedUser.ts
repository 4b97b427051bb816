import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { compareText } from '@pbm/shared/helpers/dates/day';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import type { Write } from '@pbm/shared/model/requests/write';
import { dismissal, takingLostValue } from '../../../app/src/sync/clashEdits';
import type { Edit } from '../../../app/src/sync/StudioSync';
import { randomEdits } from '../support/randomEdits';
import { readPhone } from '../support/readBackend';
import type { Random } from '../support/seededRandom';
import type { TestPhone } from '../support/TestPhone';
import { grandTotals, mergeIn } from './checkMerges';
import { numberedIn } from './checkNumbers';
import type { FaultyNetwork } from './FaultyNetwork';
import type { Journal } from './Journal';
import { randomItemEdit } from './randomItemEdit';
import { randomMergeEdit } from './randomMergeEdit';
import { randomMoneyEdit } from './randomMoneyEdit';
import { randomReport } from './randomReport';
import { valuesIn } from './valuesOf';
import { whatChanged } from './whatChanged';

/** Someone using one phone, who notes in the journal what they saw and what the app told them. */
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

    const { studio } = phone;
    if (phone.status.notSaved.length > 0 && random.chance(0.3)) {
      await this.actOnNotSaved();
    } else if (studio.all('clashes').length > 0 && random.chance(0.2)) {
      await this.actOnClash();
    } else if (random.chance(0.1)) {
      phone.clock.advance(60_000);
    } else if (random.chance(0.05)) {
      await this.save(randomReport(studio, random));
    } else {
      const make = random.chance(0.15)
        ? randomMergeEdit
        : random.chance(0.4)
          ? randomItemEdit
          : random.chance(0.3)
            ? randomMoneyEdit
            : randomEdits;
      await this.save(make(studio, random), random.chance(0.2));
    }
    await this.rest();
    if (phone.storage.crashed) await this.reopen();
    for (const { number, id } of numberedIn(readPhone(phone.studio))) {
      this.journal.noteNumber(number, id);
    }
  }

  /** With `isSlow`, the phone syncs while the form or the question is open. */
  async save(given: Edit[], isSlow = false): Promise<void> {
    const { phone, journal } = this;
    const inSight = valuesIn(readPhone(phone.studio));
    const edits = await Promise.all(given.map((each) => this.open(each)));
    if (isSlow) {
      void phone.sync.syncNow();
      await this.rest();
    }
    const [keys, ids] = [new Set(this.queueKeys()), this.recordIds()];
    const totals = grandTotals(phone.studio);
    const isQuiet = !phone.status.syncing;
    try {
      await phone.sync.save(...edits);
    } catch (error) {
      // By name: under tsx the app is CommonJS, and loads a Refusal class of its own.
      const isRefusal = error instanceof Error && error.name === 'Refusal';
      if (!isRefusal && !phone.storage.crashed) throw error;
      journal.failed.push(...edits);
      return;
    }
    if (isQuiet && edits.some(mergeIn))
      assert.deepEqual(
        grandTotals(phone.studio),
        totals,
        'A merge changed a total',
      );
    const left = new Set(this.recordIds());
    // A record can leave the screen while the question about deleting it is open.
    const deleted = edits.flatMap(({ op, id }) => (op === 'delete' ? id : []));
    const vanished = [...ids, ...deleted].filter((id) => !left.has(id));
    journal.saved.push({
      phone,
      key: this.queueKeys().find((key) => !keys.has(key)),
      edits: given,
      ...whatChanged(edits, inSight, vanished),
    });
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

  /** The edit as a form gives it: every item has an id, and it says what was in sight. */
  private async open(edit: Edit): Promise<Edit> {
    const { sync, studio } = this.phone;
    if (edit.resource === 'me') return edit;
    const { resource, id } = edit;
    if (edit.op === 'delete') {
      const counted = await sync.countDeletion(resource, id).catch(() => ({}));
      return { ...edit, counted };
    }
    const { lines } = edit.body as { lines?: object[] };
    const body = {
      ...edit.body,
      lines: lines?.map((line) => ({ id: this.random.uuid(), ...line })),
    };
    if (!lines) delete body.lines;
    return { ...edit, body, opened: studio.get(resource, id) } as Edit;
  }

  private queueKeys(): string[] {
    return [...this.phone.storage.values.keys()].flatMap(
      (key) => key.split('/queue/')[1] ?? [],
    );
  }

  private recordIds(): string[] {
    const { studio } = this.phone;
    return RESOURCES.flatMap((each) => studio.all(each).map(({ id }) => id));
  }

  private async actOnClash(): Promise<void> {
    const { phone, random, journal } = this;
    const clash = random.pick(
      phone.studio.all('clashes').toSorted((a, b) => compareText(a.id, b.id)),
    );
    journal.dismissed.push(clash);
    const taking = random.chance(0.5) && takingLostValue(phone.studio, clash);
    await this.save(taking || [dismissal(clash)]);
  }

  private async actOnNotSaved(): Promise<void> {
    const { phone, random, journal } = this;
    const { key, writes } = random.pick(phone.status.notSaved);
    const retries = random.chance(0.7);
    (retries ? journal.retried : journal.discarded).push(...writes);
    await (
      retries ? phone.sync.retryNotSaved(key) : phone.sync.discardNotSaved(key)
    ).catch((error: unknown) => assert(phone.storage.crashed, String(error)));
  }

  /** All that was on the screen must be there again before the phone has reached the network. */
  private async reopen(): Promise<void> {
    const { phone, journal } = this;
    const pending = this.recordIds().filter((id) => phone.studio.isPending(id));
    this.network.release();
    await phone.restart();
    journal.crashes++;
    const there = new Set([
      ...this.recordIds(),
      ...[...this.listed, ...journal.discarded].map(({ id }) => id),
      // A pull that was stored just before the crash may have brought a deletion.
      ...journal.saved.flatMap(({ replaced }) => [...replaced.keys()]),
    ]);
    for (const id of pending) {
      assert(
        there.has(id) || phone.studio.isPending(id),
        `A saved record is gone after a crash: ${id}`,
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
