import type { Resource } from '@pbm/shared/model/records/resources';
import { withOwnerLock } from '../../backend/records/withOwner';
import type { Services } from '../../backend/Services';
import { ISSUE_DATE, linesOf, paymentBody, type ApiClient } from './ApiClient';
import { TINY_LOGO } from './tinyLogo';

export type Seeded = Record<
  Resource,
  { id: string; body: Record<string, unknown> }
>;

/** One record of every resource, all linked, each with the valid body that made it. */
export async function seedEveryResource(
  services: Services,
  api: ApiClient,
): Promise<Seeded> {
  const make = async (resource: Resource, body: Record<string, unknown>) => ({
    id: (await api.create(resource, body)).id,
    body,
  });
  const date = ISSUE_DATE;
  const customers = await make('customers', {
    name: 'Zoë 山田',
    address: 'Flat 2\n"Rose" \\ Lane',
    email: 'zoe@example.com',
  });
  const customerId = customers.id;
  const catalog = await make('catalog', {
    type: 'service',
    name: 'Day',
    price: 500,
    cost: 100,
  });
  const packages = await make('packages', {
    name: 'Gold',
    price: 700,
    items: [{ catalogItemId: catalog.id, qty: 2 }],
  });
  const orders = await make('orders', {
    customerId,
    title: 'Wedding',
    date,
    lines: linesOf(1000),
    events: [{ type: 'Ceremony', startsAt: '2999-06-01T10:00:00Z' }],
  });
  const orderId = orders.id;
  const notes = await make('notes', {
    customerId,
    orderId,
    date,
    text: 'Rang 📞',
  });
  const expenses = await make('expenses', {
    orderId,
    date,
    amount: 50,
    category: 'Travel',
  });
  const documents = await make('documents', {
    kind: 'invoice',
    orderId,
    issueDate: date,
    dueDate: date,
    lines: linesOf(1000),
    taxRate: 10,
  });
  const payments = await make('payments', paymentBody(documents.id, 400));
  const albums = await make('albums', { orderId, title: 'Proofs' });

  // Stands in for an upload and its rendering.
  await withOwnerLock(
    services,
    (await api.me()).id,
    async ({ records, commit }) => {
      const [album] = await records.list('albums', 'orderId', orderId);
      await commit([
        {
          resource: 'albums',
          id: album.id,
          record: { ...album, status: 'ready', pageCount: 1 },
        },
      ]);
    },
  );
  const expiresAt = new Date(services.clock() + 86_400_000).toISOString();
  const links = await make('share-links', { albumId: albums.id, expiresAt });

  // Only the backend makes a clash: here, of an edit that is older than its record.
  await api.edit('notes', notes.id, {
    text: 'Too late',
    updatedAt: '2001-01-01T00:00:00Z',
  });
  const [clash] = (await api.sync()).changes.clashes.items.slice(-1);
  const activity = await make('activity', {
    kind: 'shared',
    subject: 'invoice',
    recordId: documents.id,
  });

  return {
    activity,
    clashes: { id: clash.id, body: {} },
    customers,
    catalog,
    packages,
    orders,
    notes,
    expenses,
    documents,
    payments,
    albums,
    'share-links': links,
    logos: await make('logos', { image: TINY_LOGO }),
  };
}
