import assert from 'node:assert/strict';
import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import { isUnmerged } from '@pbm/shared/rules/people/survivorOf';
import type { Services } from '../../../backend/Services';
import { newJob } from '../support/edits';
import { readBackend, readPhone, type Snapshot } from '../support/readBackend';
import { seededRandom } from '../support/seededRandom';
import { TestPhone, TODAY, type PhoneAccount } from '../support/TestPhone';
import { checkOutcome } from './checkOutcome';
import { FaultyNetwork } from './FaultyNetwork';
import { Journal } from './Journal';
import { Restores } from './Restores';
import { SimulatedUser } from './SimulatedUser';

const DAY_MS = 86_400_000;

/** How much a schedule exercised. */
export type Tally = Record<
  | 'saves'
  | 'deliveries'
  | 'refusals'
  | 'clashes'
  | 'merges'
  | 'faults'
  | 'crashes'
  | 'restores',
  number
>;

function checkPhone({ studio }: TestPhone, backend: Snapshot): void {
  assert.deepEqual(readPhone(studio), backend);
  const rows = [
    ...studio.customerRows({ today: TODAY }),
    ...studio.customerRows({ today: TODAY, filter: 'hidden' }),
  ];
  const expected = backend.customers.filter(isUnmerged).map((customer) => {
    const isOwn = ({ customerId }: { customerId: string }): boolean =>
      customerId === customer.id;
    const records = {
      orders: backend.orders.filter(isOwn),
      documents: backend.documents.filter(isOwn),
      payments: backend.payments.filter(isOwn),
    };
    return { customer, totals: customerTotals(records, studio.user, TODAY) };
  });
  assert.deepEqual(new Set(rows), new Set(expected));
}

/** Three phones on a new account take `steps` random turns, settle, and are checked. A `restored` backend is restored now and then. */
export async function runSchedule(
  account: PhoneAccount,
  seed: number,
  steps: number,
  restored?: Services,
): Promise<Tally> {
  // Neighbouring seeds would otherwise begin with the same draws.
  const random = seededRandom(Math.imul(seed, 0x9e3779b1));
  const journal = new Journal();
  const start = Date.parse(account.user.updatedAt);
  const users: SimulatedUser[] = [];
  for (const skew of [0, DAY_MS, -DAY_MS]) {
    const phone = await TestPhone.open(account, {
      online: false,
      now: start + skew,
      newId: random.uuid,
    });
    const network = new FaultyNetwork(phone, random, journal);
    const user = new SimulatedUser(phone, network, random, journal);
    if (users.length === 0) await user.save(newJob(1100, random.uuid).edits);
    await phone.connect();
    phone.sync.setOnline(random.chance(0.5));
    network.worsen();
    users.push(user);
  }

  const restores = restored && new Restores(restored, random, journal);
  for (let step = 0; step < steps; step++) {
    await restores?.takeTurn();
    const user = random.pick(users);
    user.phone.clock.advance(random.below(1000));
    // Reading fills the caches that the next change must clear.
    user.phone.studio.customerRows({ today: TODAY });
    await user.act();
  }
  await restores?.close();
  for (const user of users) await user.settle();
  for (const user of users.slice(0, -1)) await user.phone.connect();

  const backend = await readBackend(account.transport);
  checkOutcome(journal, users, backend);
  for (const { phone } of users) {
    checkPhone(phone, backend);
    await phone.restart();
    checkPhone(phone, backend);
    await phone.sync.close();
  }
  return {
    saves: journal.saved.length,
    deliveries: journal.deliveries.length,
    clashes: backend.clashes.length + journal.dismissed.length,
    refusals: journal.deliveries.length - journal.accepted.length,
    merges: backend.customers.filter(({ mergedInto }) => mergedInto).length,
    faults: journal.faults,
    crashes: journal.crashes,
    restores: journal.restores,
  };
}
