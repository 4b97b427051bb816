import {
  RULES_HEADER,
  RULES_VERSION,
} from '@pbm/shared/model/records/rulesVersion';
import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { create, newJob, paymentOn, update } from './support/edits';
import { goodNetwork, TestPhone, TODAY } from './support/TestPhone';
import { useBackend } from './support/useBackend';

const backend = useBackend();

interface Page {
  changes: Record<string, { items: Record<string, unknown>[] }>;
}

function markAsOtherRelease({ storage: { values } }: TestPhone) {
  for (const [key, text] of values) {
    if (key.endsWith('/manifest'))
      values.set(key, JSON.stringify({ ...JSON.parse(text), shape: 1 }));
  }
}

test('an updated app shows its cache offline, then fetches once what it had passed over', async () => {
  const account = await backend.newAccount();
  const { customer, edits } = newJob(1000);
  const contacts = [{ name: 'Ben Quinn' }];
  const withContact = create('customers', { name: 'Cy', contacts });
  const body = { customerId: customer.id, date: TODAY, text: 'Rang' };
  await (
    await TestPhone.open(account)
  ).save(...edits, withContact, create('notes', body));

  // The earlier release knows neither notes nor contacts.
  const phone = await TestPhone.open(account, { online: false });
  phone.network = async (_, deliver) => {
    const reply = await deliver();
    const { changes } = reply.body as Page;
    changes.notes.items = [];
    for (const each of changes.customers.items) delete each.contacts;
    return reply;
  };
  await phone.connect();
  markAsOtherRelease(phone);

  await phone.restart();
  expect(phone.status.firstSync).toBeNull();
  expect(phone.header(customer.id)).toEqual([1000, 0, 1000]);
  expect(phone.studio.get('customers', withContact.id)?.contacts).toEqual([]);

  phone.network = goodNetwork;
  await phone.connect();
  expect(phone.studio.all('notes')).toHaveLength(1);
  expect(phone.studio.get('customers', withContact.id)).toMatchObject({
    contacts,
  });

  const paths: string[] = [];
  await phone.restart();
  phone.network = ({ path }, deliver) => (paths.push(path), deliver());
  await phone.connect();
  expect(paths).toEqual([expect.stringContaining('updatedSince')]);
});

test('an app with older rules than its server takes no records, and keeps its queue', async () => {
  const account = await backend.newAccount();
  const phone = await TestPhone.open(account);
  const { customer, invoice, edits } = newJob(1000);
  await phone.save(...edits);
  await (await TestPhone.open(account)).save(paymentOn(invoice, 100));

  const older = axios.create;
  const spy = vi.spyOn(axios, 'create').mockImplementation((config) => {
    const client = older(config);
    client.interceptors.request.use((request) => {
      request.headers.set(RULES_HEADER, RULES_VERSION - 1);
      return request;
    });
    return client;
  });
  phone.account = await backend
    .signIn(account.user.email)
    .finally(() => spy.mockRestore());
  await phone.save(paymentOn(invoice, 400));
  expect(phone.status).toMatchObject({
    needsUpdate: true,
    pendingCount: 1,
    notSaved: [],
  });

  phone.account = account;
  await phone.connect();
  expect(phone.status).toMatchObject({ needsUpdate: false, pendingCount: 0 });
  expect(phone.header(customer.id)).toEqual([1000, 500, 500]);
});

test('an updated app works out its stored figures again, without a connection', async () => {
  const account = await backend.newAccount();
  const lines = [{ description: 'Full day', qty: 1, unitPrice: 3240 }];
  const { customer, order, invoice, edits } = newJob(972);
  await (
    await TestPhone.open(account)
  ).save(...edits, update(order, { lines }), paymentOn(invoice, 972));
  const phone = await TestPhone.open(account);
  phone.network = () => Promise.reject(new Error('No connection'));
  const leftToPay = () => phone.studio.totalsOf(customer.id, TODAY).leftToPay;

  // The earlier release counted no enquiry.
  const { values } = phone.storage;
  for (const [key, text] of values)
    values.set(key, text.replace('"toInvoice":2268000', '"toInvoice":0'));
  await phone.restart();
  expect(leftToPay()).toBe(0);
  markAsOtherRelease(phone);
  await phone.restart();
  expect(leftToPay()).toBe(2_268_000);
});
