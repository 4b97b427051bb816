import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { ALBUM_LOST } from '@pbm/shared/helpers/errors/registry';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import { importFile } from '../imports/importApi';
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
import { readBackend, readPhone } from './support/readBackend';
import { seededRandom } from './support/seededRandom';
import { goodNetwork, TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();
const SETTLED = { failing: false, pendingCount: 0, notSaved: [] };

/** A phone with one job, backed up. `other` is a phone that signs in after the restore. */
async function backedUpJob(price = 1000) {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const job = newJob(price);
  await phone.save(...job.edits);
  const restore = await backend.backUp();
  const other = () => TestPhone.open(account, { now: Date.now() + 60_000 });
  return { ...job, account, phone, restore, other };
}

const numberOf = (phone: TestPhone, { id }: { id: string }) =>
  phone.studio.get('documents', id)?.number;

test('a sent invoice comes back with its number and its payment', async () => {
  const { account, phone, order, customer, restore } = await backedUpJob();
  await callApi(account.transport, 'POST', '/numbering', {
    numbers: ['INV-2027-0041'],
  });
  const invoice = invoiceFor(order, 500);
  await phone.save(invoice, update(invoice, { status: 'sent' }));
  await phone.save(paymentOn(invoice, 200));
  const before = await readBackend(account.transport);
  await restore();

  await phone.connect();
  expect(await readBackend(account.transport)).toEqual(before);
  expect(numberOf(phone, invoice)).toBe('INV-2027-0042');
  expect(phone.header(customer.id)).toEqual([1500, 200, 1300]);
  expect(phone.status).toMatchObject(SETTLED);
  expect(phone.status.restored).toEqual({ putBack: 2 });

  const next = invoiceFor(order, 1);
  await phone.save(next);
  expect(numberOf(phone, next)).toBe('INV-2027-0043');
});

describe.each([false, true])('restored by hand: %s', (byHand) => {
  test.each([1, 2, 3])(
    'any history comes back exactly, from two phones in either order: seed %i',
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
      const restore = await backend.backUp();
      await work(30);
      const behind = await TestPhone.open(account);
      await work(30);
      const known = readPhone(phone.studio);
      await restore({ byHand });

      for (const each of seed % 2 ? [behind, phone] : [phone, behind]) {
        await each.connect();
        expect(each.status).toMatchObject(SETTLED);
      }
      expect(await readBackend(account.transport)).toEqual(known);
    },
  );
});

test('settings, a hidden customer, held money, instalments, contacts and an import come back', async () => {
  const { account, phone, customer, invoice, restore } = await backedUpJob();
  await phone.save(
    {
      op: 'update',
      resource: 'me',
      id: account.user.id,
      body: { businessName: 'Quinn', currency: 'USD' },
    },
    update(customer, { contacts: [{ name: 'Ben', role: 'Father' }] }),
    update(invoice, { instalments: [{ dueDate: '2027-03-10', amount: 300 }] }),
    create('payments', {
      customerId: customer.id,
      amount: 400,
      date: TODAY,
      method: 'cash',
    }),
    paymentOn(invoice, 250, { fromHeld: true }),
    remove(customer),
  );
  await importFile(
    await backend.api(account.user.email),
    'Invoice number,Customer,Issue date,Due date,Total,Tax,Paid\nHR-0412,Mo Lind,2026-05-04,2026-05-01,1234.57,205.76,200\n',
  );
  await phone.connect();
  const before = await readBackend(account.transport);
  await restore();

  await phone.connect();
  expect(await readBackend(account.transport)).toEqual(before);
  expect(before.documents.map(({ number }) => number)).toContain('HR-0412');
  expect(phone.studio.get('customers', customer.id)?.deletedAt).not.toBeNull();
  expect(phone.studio.user.businessName).toBe('Quinn');
});

describe('with work done since the restore', () => {
  test('a lost edit is found field by field', async () => {
    const { phone, invoice, restore, other } = await backedUpJob();
    await phone.save(update(invoice, { lines: oneLine(1500) }));
    await restore();
    await (
      await other()
    ).save(update(invoice, { dueDate: '2027-04-30', discount: 100 }));

    await phone.connect();
    expect(phone.studio.get('documents', invoice.id)).toMatchObject({
      total: 1_400_000,
      dueDate: '2027-04-30',
    });
    expect(phone.studio.all('clashes')).toEqual([]);
  });

  test.each([false, true])(
    'the later of two values wins, and the other is shown: by hand %s',
    async (byHand) => {
      const { phone, customer, restore, other } = await backedUpJob();
      await phone.save(update(customer, { notes: 'Lost' }));
      await restore({ byHand });
      await (await other()).save(update(customer, { notes: 'Later' }));

      await phone.connect();
      expect(phone.studio.get('customers', customer.id)?.notes).toBe('Later');
      expect(phone.studio.all('clashes')).toMatchObject([
        { field: 'notes', values: { lost: 'Lost', kept: 'Later' } },
      ]);
    },
  );

  test('a number that was given out again stays on both documents, and both are named', async () => {
    const { phone, order, restore, other } = await backedUpJob();
    const [lost, later] = [invoiceFor(order, 200), invoiceFor(order, 300)];
    await phone.save(lost);
    await restore();
    await (await other()).save(later);

    await phone.connect();
    expect([lost, later].map((each) => numberOf(phone, each))).toEqual([
      'INV-2027-0002',
      'INV-2027-0002',
    ]);
    expect(phone.studio.all('clashes')).toContainEqual(
      expect.objectContaining({
        field: 'number',
        recordId: later.id,
        otherId: lost.id,
      }),
    );
  });

  test('a payment that was entered again is listed where it does not fit', async () => {
    const { phone, customer, invoice, restore, other } = await backedUpJob();
    await phone.save(paymentOn(invoice, 700));
    await restore();
    await (await other()).save(paymentOn(invoice, 700));

    await phone.connect();
    expect(phone.header(customer.id)).toEqual([1000, 700, 300]);
    expect(phone.status.notSaved).toMatchObject([
      {
        reason: { code: 'payment_too_large' },
        writes: [{ op: 'create', body: { amount: '700.00' } }],
        about: expect.arrayContaining([
          expect.objectContaining({ name: 'Ada Quinn' }),
        ]),
      },
    ]);
  });

  test('and is flagged where it does', async () => {
    const { phone, customer, invoice, restore, other } = await backedUpJob();
    await phone.save(paymentOn(invoice, 500));
    await restore();
    await (await other()).save(paymentOn(invoice, 500));

    await phone.connect();
    expect(phone.header(customer.id)).toEqual([1000, 1000, 0]);
    expect(phone.studio.get('documents', invoice.id)?.status).toBe('paid');
    expect(phone.studio.all('clashes')).toMatchObject([
      { kind: 'duplicate', resource: 'payments' },
    ]);
  });

  test.each([
    ['voiding', { status: 'void' }, 'void_needs_refund'],
    ['lower total', { lines: oneLine(100) }, 'total_below_settled'],
  ] as const)(
    'a lost %s that a new payment rules out is listed alone, and the sending stands',
    async (_name, change, code) => {
      const { phone, invoice, restore, other } = await backedUpJob();
      await phone.save(update(invoice, { notes: 'Thank you', status: 'sent' }));
      const { sentAt, issued } =
        phone.studio.get('documents', invoice.id) ?? {};
      await phone.save(update(invoice, change));
      phone.sync.setOnline(false);
      await restore();
      const payment = paymentOn(invoice, 400);
      await (await other()).save(payment);

      await phone.connect();
      expect(phone.studio.get('documents', invoice.id)).toMatchObject({
        status: 'partially_paid',
        total: 1_000_000,
        notes: 'Thank you',
        sentAt,
        issued,
      });
      const [{ key, reason, writes }] = phone.status.notSaved;
      expect([reason.code, Object.keys(writes[0].body)]).toEqual([
        code,
        Object.keys(change),
      ]);

      await phone.save(remove(payment));
      await phone.sync.retryNotSaved(key);
      await phone.connect();
      expect(phone.status).toMatchObject(SETTLED);
    },
  );

  test('held money is not spent twice', async () => {
    const { phone, customer, invoice, other } = await backedUpJob();
    const row = {
      customerId: customer.id,
      amount: 400,
      date: TODAY,
      method: 'cash',
    } as const;
    await phone.save(create('payments', row));
    const restore = await backend.backUp();
    await phone.save(paymentOn(invoice, 400, { fromHeld: true }));
    await restore();
    await (await other()).save(create('payments', { ...row, kind: 'refund' }));

    await phone.connect();
    expect(phone.studio.totalsOf(customer.id, TODAY)).toMatchObject({
      paid: 0,
      held: 0,
    });
    expect(phone.studio.get('documents', invoice.id)?.status).toBe('draft');
    expect(phone.status.notSaved).toMatchObject([
      { reason: { code: 'held_spent' } },
    ]);
  });

  test('a lost deletion takes nothing that it had not seen', async () => {
    const { account, phone, customer, order, invoice, restore, other } =
      await backedUpJob();
    await phone.save(remove(invoice), remove(customer));
    await restore();
    await (await other()).save(invoiceFor(order, 50, { kind: 'quotation' }));

    await phone.connect();
    expect(await readBackend(account.transport)).toMatchObject({
      customers: [{ id: customer.id }],
      orders: [{ id: order.id }],
      documents: expect.arrayContaining([
        expect.objectContaining({ kind: 'quotation' }),
      ]),
    });
    expect(phone.studio.all('clashes')).toContainEqual(
      expect.objectContaining({ kind: 'deletion', recordId: customer.id }),
    );
  });

  test('a later deletion takes no lost payment', async () => {
    const { phone, customer, invoice, restore, other } = await backedUpJob();
    await phone.save(paymentOn(invoice, 400));
    await restore();
    await (await other()).save(remove(invoice), remove(customer));

    await phone.connect();
    expect(phone.studio.get('customers', customer.id)?.name).toBe('Ada Quinn');
    expect(phone.header(customer.id)).toEqual([1000, 400, 600]);
  });
});

test('a second restore does not let one lost history undo another', async () => {
  const { phone, customer, restore, other } = await backedUpJob();
  await phone.save(update(customer, { notes: 'First' }));
  await restore();
  const second = await other();
  await second.save(update(customer, { phone: '555' }));
  await restore();

  await phone.connect();
  await second.connect();
  expect(second.studio.get('customers', customer.id)).toMatchObject({
    notes: 'First',
    phone: '555',
  });
  expect(second.studio.all('clashes')).toEqual([]);
});

test('a save that was acknowledged and never pulled is sent again, and keeps its number', async () => {
  const { phone, customer, order, invoice, restore } = await backedUpJob();
  phone.network = (request, deliver) =>
    request.method === 'GET'
      ? Promise.reject(new Error('No signal'))
      : deliver();
  const second = invoiceFor(order, 50);
  await phone.save(paymentOn(invoice, 400), second);
  await restore();

  phone.network = goodNetwork;
  await phone.connect();
  expect(phone.status).toMatchObject(SETTLED);
  expect(phone.header(customer.id)).toEqual([1050, 400, 650]);
  expect(numberOf(phone, second)).toBe('INV-2027-0002');
});

test('a roll-back is not undone by the phones', async () => {
  const { account, phone, customer, invoice, restore } = await backedUpJob();
  const backedUp = await readBackend(account.transport);
  await phone.save(remove(invoice), remove(customer));
  await restore({ rollsBack: true });
  await phone.connect();
  expect(readPhone(phone.studio)).toEqual(backedUp);
});

test('nothing is lost or numbered twice, wherever the phone crashes', async () => {
  const {
    account,
    phone: first,
    customer,
    order,
    restore,
  } = await backedUpJob(100);
  const [lost, deleted, waiting] = [200, 300, 400].map((price) =>
    invoiceFor(order, price),
  );
  await first.save(lost, deleted);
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
    crashed = phone.storage.crashed;
    await phone.restart();
    await phone.connect();

    expect(phone.header(customer.id)).toEqual([700, 50, 650]);
    expect(phone.status).toMatchObject(SETTLED);
    expect([lost, waiting].map((each) => numberOf(phone, each))).toEqual([
      'INV-2027-0002',
      'INV-2027-0004',
    ]);
  }
});

test('every kind of record comes back, an album without its pages and a link paused', async () => {
  const account = await backend.newAccount();
  const restore = await backend.backUp();
  const { api, seeded } = await backend.seed(account.user.email);
  const phone = await TestPhone.open(account);
  const {
    albums: _,
    'share-links': [link],
    ...before
  } = readPhone(phone.studio);
  await restore();

  await phone.connect();
  expect(phone.status).toMatchObject(SETTLED);
  expect(await readBackend(account.transport)).toMatchObject({
    ...before,
    albums: [{ id: seeded.albums.id, status: 'failed', error: ALBUM_LOST }],
    'share-links': [{ ...link, paused: true }],
  });
  expect((await api.get(`/view/${link.token}`)).status).toBe(410);
});

test.each([
  ['revoked', false],
  ['revoked', true],
  ['deleted with its album', false],
])(
  'a link that was %s cannot be resumed once a phone that knew has synced (roll-back: %s)',
  async (ending, rollsBack) => {
    const account = await backend.newAccount();
    const { api, seeded } = await backend.seed(account.user.email);
    const { id } = seeded['share-links'];
    const restore = await backend.backUp();
    if (ending === 'revoked')
      await api.edit('share-links', id, {
        revokedAt: new Date().toISOString(),
      });
    else await api.remove('albums', seeded.albums.id);
    const phone = await TestPhone.open(account);
    await restore({ rollsBack });
    expect(await api.read('share-links', id)).toMatchObject({
      paused: true,
      revokedAt: null,
    });

    await phone.connect();
    expect(
      phone.studio.all('share-links').filter(({ revokedAt }) => !revokedAt),
    ).toEqual([]);
  },
);

test('an unreadable record is left out, and the rest is taken', async () => {
  const { account, phone, customer, order, restore } = await backedUpJob();
  await phone.save(
    update(customer, { name: 'Ada Lind' }),
    update(order, { title: 'Party' }),
  );
  await restore();
  phone.network = (request) => {
    const body = JSON.stringify(request.body ?? null).replace('"Party"', '7');
    return account.transport({
      ...request,
      body: JSON.parse(body) ?? undefined,
    });
  };
  await phone.connect();
  expect(phone.studio.get('customers', customer.id)?.name).toBe('Ada Lind');
  expect(phone.status.notSaved).toMatchObject([
    {
      reason: { code: 'invalid' },
      writes: [{ op: 'update', body: { title: 'Party' } }],
    },
  ]);
});

test('an order that was deleted since the restore comes back for a lost invoice, and says so', async () => {
  const { account, phone, order, restore, other } = await backedUpJob();
  const invoice = invoiceFor(order, 500);
  await phone.save(invoice);
  await restore();
  await (await other()).save(remove(order));

  await phone.connect();
  const { orders, documents, clashes } = await readBackend(account.transport);
  expect(orders.map(({ id }) => id)).toContain(order.id);
  expect(documents).toContainEqual(
    expect.objectContaining({ id: invoice.id, orderId: order.id }),
  );
  expect(clashes).toMatchObject([{ kind: 'deletion', recordId: order.id }]);
  expect(phone.status).toMatchObject(SETTLED);
});

test('an invoice that a lost merge moved keeps the status that its lost payment gave it', async () => {
  const { account, phone, customer, order, restore } = await backedUpJob();
  const [invoice] = phone.studio.list('documents', 'orderId', order.id);
  const survivor = create('customers', { name: 'Asha and Ravi' });
  await phone.save(survivor, invoiceFor(order, 1));
  await phone.save(update(customer, { mergedInto: survivor.id }));
  await phone.save(paymentOn(invoice, 200));
  const before = await readBackend(account.transport);
  await restore();

  await phone.connect();
  expect(await readBackend(account.transport)).toEqual(before);
  expect(phone.studio.get('documents', invoice.id)?.status).toBe(
    'partially_paid',
  );
});

test('a payment whose lost edit is left out still follows a lost merge', async () => {
  const { phone, customer, invoice, other } = await backedUpJob();
  const deposit = paymentOn(invoice, 600);
  await phone.save(deposit);
  const restore = await backend.backUp();
  const survivor = create('customers', { name: 'Ada King' });
  await phone.save(survivor, update(customer, { mergedInto: survivor.id }));
  phone.clock.advance(1000);
  await phone.save(update(deposit, { amount: 900 }));
  phone.sync.setOnline(false);
  await restore();
  await (await other()).save(paymentOn(invoice, 300));

  await phone.connect();
  expect(phone.header(survivor.id)).toEqual([1000, 900, 100]);
  expect(phone.status.notSaved).toMatchObject([
    { writes: [{ id: deposit.id }] },
  ]);
});

test('each device tells of a restore until its user has looked, also one that lost nothing', async () => {
  const { phone, invoice, restore, other } = await backedUpJob();
  const lostNothing = await other();
  await phone.save(paymentOn(invoice, 400));
  expect(phone.status.restored).toBeUndefined();
  await restore();

  for (const each of [lostNothing, phone, await other()]) {
    await each.connect();
    await each.restart();
    await each.connect();
    expect(each.status.restored).toEqual({ putBack: each === phone ? 2 : 0 });
    await each.sync.noteRestoreSeen();
    await each.restart();
    await each.connect();
    expect(each.status.restored).toBeUndefined();
  }
});

test.each(['before', 'after'])(
  'what was deleted %s the restore, and comes back from an older copy, keeps its last status',
  async (when) => {
    const { account, phone, customer, order, invoice, other } =
      await backedUpJob();
    const quotation = invoiceFor(order, 900, { kind: 'quotation' });
    await phone.save(remove(invoice), quotation);
    const restore = await backend.backUp();
    const ending = [
      update(quotation, { status: 'sent' }),
      update(quotation, { status: 'void' }),
      update(order, { status: 'cancelled' }),
      remove(customer),
    ];
    const editing = [update(quotation, { notes: 'Two shooters' })];
    const [lost, since] =
      when === 'before' ? [ending, editing] : [editing, ending];
    for (const edit of lost) await phone.save(edit);
    await restore();
    const second = await other();
    for (const edit of since) await second.save(edit);

    await phone.connect();
    expect(await readBackend(account.transport)).toMatchObject({
      orders: [{ status: 'cancelled' }],
      documents: [
        { status: 'void', sentAt: expect.any(String), notes: 'Two shooters' },
      ],
    });
  },
);

test('a credit note comes back with its number, and one that got the same since is named', async () => {
  const { phone, invoice, restore, other } = await backedUpJob();
  const [lost, later, next] = [10, 20, 30].map((amount) =>
    paymentOn(invoice, amount, { kind: 'credit' }),
  );
  await phone.save(lost);
  await restore();
  await (await other()).save(later);

  await phone.connect();
  await phone.save(next);
  expect(
    [lost, later, next].map(
      ({ id }) => phone.studio.get('payments', id)?.number,
    ),
  ).toEqual(['CN-2027-0001', 'CN-2027-0001', 'CN-2027-0002']);
  expect(phone.studio.all('clashes')).toMatchObject([
    { field: 'number', recordId: later.id, otherId: lost.id },
  ]);
});

test('an order whose deletion loses has its invoice again', async () => {
  const { phone, order, invoice, restore, other } = await backedUpJob();
  await phone.save(remove(order));
  await restore();
  await (await other()).save(update(order, { title: 'Party' }));

  await phone.connect();
  expect(phone.studio.get('documents', invoice.id)?.orderId).toBe(order.id);
});
