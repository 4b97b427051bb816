import assert from 'node:assert/strict';
import type { Clash } from '@pbm/shared/writes/merge/clashRecords';
import type { Save, SaveResult } from '@pbm/shared/model/requests/saves';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Edit } from '../../../app/src/sync/StudioSync';
import type { ApiReply, ApiRequest } from '../../../app/src/sync/Transport';
import type { TestPhone } from '../support/TestPhone';
import type { Values } from './valuesOf';

/** A save that the app said it had stored. */
export interface Saved {
  phone: TestPhone;
  /** Missing where the save held nothing new. */
  key?: string;
  edits: Edit[];
  /** What the user changed, and what they had in sight there. */
  entered: Values;
  replaced: Values;
  /** The instalments in sight on each document whose price or due date they changed. The rules may trim these. */
  trimmable: Values;
}

export interface Delivery extends Save, SaveResult {
  phone: TestPhone;
}

/** What the users did and saw, and what reached the backend, each in order. */
export class Journal {
  readonly saved: Saved[] = [];
  /** Edits that the app refused at once. */
  readonly failed: Edit[] = [];
  readonly deliveries: Delivery[] = [];
  readonly retried: Write[] = [];
  readonly discarded: Write[] = [];
  readonly dismissed: Clash[] = [];
  /** Each number that a device has shown, with its document. */
  readonly numbers = new Map<string, [number: string, id: string]>();
  restores = 0;
  crashes = 0;
  faults = 0;

  get accepted(): Delivery[] {
    return this.deliveries.filter(({ error }) => !error);
  }

  noteDelivery(phone: TestPhone, request: ApiRequest, reply: ApiReply): void {
    if (request.path === '/recovery')
      assert.equal(reply.status, 200, JSON.stringify(reply.body));
    if (request.method !== 'POST' || request.path !== '/sync') return;
    if (reply.status === 409) return;
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    const { saves } = request.body as { saves: Save[] };
    const { results } = reply.body as { results: SaveResult[] };
    saves.forEach((save, at) => {
      const [key] = save.key.split('@');
      this.deliveries.push({ phone, ...save, ...results[at], key });
    });
  }

  noteNumber(number: string | null, id: string): void {
    if (number) this.numbers.set(number + id, [number, id]);
  }
}
