import { expect, test } from 'vitest';
import { create, newJob } from './support/edits';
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
