import { expect, test, vi } from 'vitest';
import { invoiceFor, remove, update } from './support/edits';
import { twoPhones } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();

test('a step that could still be undone when the app ended is taken at its next start, and an undone one is not', async () => {
  const { a, order } = await twoPhones(await backend.newAccount());
  const drafts = [100, 200, 300].map((price) => invoiceFor(order, price));
  await a.save(...drafts);
  const steps = drafts.map((draft) =>
    a.sync.postpone(update(draft, { status: 'sent' })),
  );
  await steps[1].drop();
  await a.save(remove(drafts[2]));
  const statuses = () =>
    drafts.map(({ id }) => a.studio.get('documents', id)?.status);
  expect(statuses()).toEqual(['draft', 'draft', undefined]);

  await a.restart();

  await vi.waitFor(async () =>
    expect((await a.storage.keys('')).join()).not.toContain('postponed'),
  );
  expect(statuses()).toEqual(['sent', 'draft', undefined]);
  expect(a.notices).toEqual([]);
});
