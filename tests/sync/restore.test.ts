import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dumpDatabase } from '../../backend/backup/dumpDatabase';
import { loadDatabase } from '../../backend/backup/loadDatabase';
import { users } from '../../backend/db/models/users';
import {
  create,
  invoiceFor,
  newJob,
  oneLine,
  paymentOn,
  remove,
  update,
} from './support/edits';
import { randomEdits } from './support/randomEdits';
import { readBackend, readPhone, type Snapshot } from './support/readBackend';
import { seededRandom } from './support/seededRandom';
import { goodNetwork, TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

/** Takes a backup. Returns a way to restore it, as on a new machine that knows no later number. */
async function backUp() {
  const db = backend.database();
  const folder = await mkdtemp(join(tmpdir(), 'sync-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await dumpDatabase(db, folder);
  return () =>
    db.transaction(async (tx) => {
      await tx.delete(users);
      await loadDatabase(tx, folder);
    });
}

async function retryAll(phone: TestPhone) {
  for (const { key } of phone.status.notSaved)
    await phone.sync.retryNotSaved(key);
  await phone.connect();
}

/** What is put back gets new numbers and edit times, and only a customer with an invoice can be hidden. */
function contents({ customers, ...rest }: Snapshot): unknown {
  const billed = rest.documents.filter(({ kind }) => kind === 'invoice');
  const withHiding = customers.map(({ deletedAt, ...customer }) => ({
    ...customer,
    hidden:
      !!deletedAt && billed.some((each) => each.customerId === customer.id),
  }));
  return JSON.parse(
    JSON.stringify({ withHiding, ...rest }),
    (field, value: unknown) =>
      ['number', 'updatedAt', 'billToFixed'].includes(field)
        ? undefined
        : value,
  );
}

test('one Retry puts back all that a restore took, on either of two phones', async () => {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const old = newJob(1000);
  const mistake = paymentOn(old.invoice, 900);
  await phone.save(...old.edits, mistake);
  const restore = await backUp();

  const { customer, order, invoice, edits } = newJob(1000);
  const quotation = invoiceFor(order, 500, { kind: 'quotation' });
  const converted = invoiceFor(order, 500, { sourceQuotationId: quotation.id });
  const service = create('catalog', {
    type: 'service',
    name: 'Day',
    price: 900,
  });
  await phone.save(
    {
      op: 'update',
      resource: 'me',
      id: account.user.id,
      body: { businessName: 'Quinn Studio' },
    },
    service,
    create('packages', {
      name: 'Gold',
      price: 800,
      items: [{ catalogItemId: service.id, qty: 1 }],
    }),
    update(old.customer, { name: 'Ada Lind' }),
    remove(mistake),
    paymentOn(old.invoice, 700),
    update(old.order, { status: 'booked' }),
    update(old.order, { status: 'shot' }),
    ...edits,
    update(invoice, { status: 'sent' }),
    paymentOn(invoice, 1000),
    paymentOn(invoice, 400, { kind: 'refund' }),
    update(invoice, { lines: oneLine(600) }),
    quotation,
    converted,
    update(converted, { status: 'sent' }),
    update(converted, { status: 'void' }),
    remove(order),
    remove(customer),
  );
  const other = await TestPhone.open(account);
  const known = await readBackend(account.transport);
  await restore();

  await phone.connect();
  await other.connect();
  expect(phone.notices).toEqual([{ type: 'restored', missing: 13 }]);
  expect(phone.status.notSaved).toMatchObject([
    { reason: { code: 'cursor_unknown' } },
  ]);
  expect(phone.header(old.customer.id)).toEqual([1000, 900, 100]);

  for (const each of [phone, other]) {
    await each.connect();
    await retryAll(each);
    expect(contents(await readBackend(account.transport))).toEqual(
      contents(known),
    );
    expect(each.studio.user.businessName).toBe('Quinn Studio');
    expect(each.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  }
});

test.each([1, 2, 3, 4])(
  'any history since the backup is put back: seed %i',
  async (seed) => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    const random = seededRandom(seed);
    const work = async (steps: number) => {
      phone.sync.setOnline(false);
      for (let step = 0; step < steps; step++) {
        await phone
          .save(...randomEdits(phone.studio, random))
          .catch((error: unknown) => {
            if (!(error instanceof Refusal)) throw error;
          });
      }
      await phone.connect();
    };
    await work(30);
    const restore = await backUp();
    await work(40);
    const known = readPhone(phone.studio);
    await restore();

    await phone.connect();
    expect(phone.status.notSaved).toHaveLength(1);
    await retryAll(phone);
    expect(phone.status.notSaved).toEqual([]);
    expect(contents(readPhone(phone.studio))).toEqual(contents(known));
  },
);

test('a write that was acknowledged, never pulled and then undone is listed', async () => {
  const phone = await TestPhone.open(await backend.newAccount());
  const { customer, invoice, edits } = newJob(1000);
  await phone.save(...edits);
  const restore = await backUp();
  phone.network = (request, deliver) =>
    request.method === 'GET'
      ? Promise.reject(new Error('No signal'))
      : deliver();
  await phone.save(paymentOn(invoice, 400));
  await restore();

  phone.network = goodNetwork;
  await phone.connect();
  expect(phone.status.notSaved).toMatchObject([
    { writes: [{ body: { amount: '400.00' } }] },
  ]);
  await retryAll(phone);
  expect(phone.header(customer.id)).toEqual([1000, 400, 600]);
});

test('a lost payment that was entered again by hand is refused, and the invoice stays as it is', async () => {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const { customer, invoice, edits } = newJob(1000);
  await phone.save(...edits);
  const restore = await backUp();
  await phone.save(paymentOn(invoice, 700));
  await restore();
  await (await TestPhone.open(account)).save(paymentOn(invoice, 700));

  await phone.connect();
  await retryAll(phone);
  expect(phone.status.notSaved).toMatchObject([
    { reason: { code: 'payment_too_large' } },
  ]);
  expect(phone.header(customer.id)).toEqual([1000, 700, 300]);
});

test('no number is given twice and nothing is lost, wherever the phone crashes', async () => {
  const account = await backend.newAccount();
  const first = await TestPhone.open(account);
  const { customer, order, edits } = newJob(100);
  await first.save(...edits);
  const restore = await backUp();
  const [lost, deleted, waiting] = [
    invoiceFor(order, 200),
    invoiceFor(order, 300),
    invoiceFor(order, 400),
  ];
  await first.save(lost);
  await first.save(deleted);
  await first.save(remove(deleted));
  first.sync.setOnline(false);
  await first.save(waiting);
  await first.save(paymentOn(lost, 50));

  for (let writes = 0, crashed = true; crashed; writes++) {
    await restore();
    const values = new Map(first.storage.values);
    const phone = await TestPhone.open(account, { values, online: false });
    phone.storage.writesLeft = writes;
    await phone.connect();
    await retryAll(phone).catch(() => expect(phone.storage.crashed).toBe(true));
    crashed = phone.storage.crashed;
    await phone.restart();
    await phone.connect();
    await retryAll(phone);

    expect(phone.header(customer.id)).toEqual([700, 50, 650]);
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
    const numbers = phone.studio
      .all('documents')
      .map(({ number }) => number?.slice(-1));
    expect(numbers.sort()).toEqual(['1', '4', '5']);
  }
});

describe('a lost deletion', () => {
  /** A customer with an order and a note, deleted after the backup that was then restored. */
  async function deletedAndRestored() {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    const { customer, order } = newJob(0);
    const body = { customerId: customer.id, date: TODAY, text: 'Rang' };
    await phone.save(customer, order, create('notes', body));
    const restore = await backUp();
    await phone.save(remove(customer));
    await restore();
    const other = await TestPhone.open(account, { now: Date.now() + 60_000 });
    return { account, phone, other, customer, order };
  }

  type Scene = Awaited<ReturnType<typeof deletedAndRestored>>;
  const newerWork = {
    'an edit': ({ customer }: Scene) => update(customer, { name: 'Ada Lind' }),
    'an order': ({ customer }: Scene) =>
      create('orders', { customerId: customer.id, title: 'Newborn' }),
    'a quotation': ({ order }: Scene) =>
      invoiceFor(order, 50, { kind: 'quotation' }),
  };

  test('is repeated where nothing has been done since', async () => {
    const { account, phone } = await deletedAndRestored();
    await phone.connect();
    await retryAll(phone);
    expect(await readBackend(account.transport)).toMatchObject({
      customers: [],
      orders: [],
      notes: [],
    });
  });

  describe.each(['before', 'after'])(
    'with work done %s the listing',
    (moment) => {
      test.each(Object.entries(newerWork))('spares %s', async (_, work) => {
        const scene = await deletedAndRestored();
        const { account, phone, other } = scene;
        if (moment === 'after') await phone.connect();
        await other.save(work(scene));
        const kept = await readBackend(account.transport);
        if (moment === 'before') await phone.connect();

        await retryAll(phone);
        expect(await readBackend(account.transport)).toEqual(kept);
        expect(phone.status.notSaved).toEqual([]);
      });
    },
  );

  test('spares a payment that has been corrected since', async () => {
    const account = await backend.newAccount();
    const phone = await TestPhone.open(account);
    const { customer, invoice, edits } = newJob(1000);
    const payment = paymentOn(invoice, 900);
    await phone.save(...edits, payment);
    const restore = await backUp();
    await phone.save(remove(payment));
    await restore();
    const other = await TestPhone.open(account, { now: Date.now() + 60_000 });
    await other.save(update(payment, { amount: 90 }));

    await phone.connect();
    await retryAll(phone);
    expect(phone.header(customer.id)).toEqual([1000, 90, 910]);
  });
});

test.each(['revoked', 'deleted with its album'])(
  'a preview link that was %s is ended again without asking',
  async (ending) => {
    const account = await backend.newAccount();
    const { api, seeded } = await backend.seed(account.user.email);
    const { id } = seeded['share-links'];
    const { token } = await api.read('share-links', id);
    const restore = await backUp();
    const revokedAt = new Date().toISOString();
    if (ending === 'revoked') await api.edit('share-links', id, { revokedAt });
    else await api.remove('albums', seeded.albums.id);
    const phone = await TestPhone.open(account);
    await restore();
    expect((await api.read('share-links', id)).revokedAt).toBeNull();

    await phone.connect();
    expect((await api.read('share-links', id)).revokedAt).not.toBeNull();
    expect((await api.get(`/view/${token}`)).status).toBe(410);
    expect(phone.status).toMatchObject({ pendingCount: 0, notSaved: [] });
  },
);

test('a preview link that was live stays live', async () => {
  const account = await backend.newAccount();
  const { api, seeded } = await backend.seed(account.user.email);
  const restore = await backUp();
  await api.customer();
  const phone = await TestPhone.open(account);
  await restore();
  await phone.connect();
  expect(await api.read('share-links', seeded['share-links'].id)).toMatchObject(
    { revokedAt: null },
  );
});
