import { localDay } from '@pbm/shared/helpers/dates/day';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../tests/support/ApiClient';
import { REGULAR } from './sampleBookings';
import { DEMO_EMAIL, startDemo } from './startDemo';

test(
  'the demo opens on a studio in the middle of its work',
  { timeout: 120_000 },
  async () => {
    // On the first of a month, the dashboard has the least to show.
    const now = new Date(2027, 2, 1, 8).getTime();
    const today = localDay(now);
    const demo = await startDemo({ clock: () => now });
    onTestFinished(demo.close);
    const account = await signIn(demo, DEMO_EMAIL);
    const pages = (await account.syncAll()).map(({ changes }) => changes);
    const customers = pages.flatMap((page) => page.customers.items);
    const documents = pages.flatMap((page) => page.documents.items);
    const payments = pages.flatMap((page) => page.payments.items);

    expect(pages.flatMap((page) => page.logos.items)).toHaveLength(1);
    expect(customers.length).toBeGreaterThan(30);
    expect(documents.map(({ kind, status }) => `${kind} ${status}`)).toEqual(
      expect.arrayContaining([
        'quotation sent',
        'invoice draft',
        'invoice partially_paid',
        'invoice paid',
      ]),
    );
    expect(new Set(payments.map(({ kind }) => kind)).size).toBe(4);
    expect(documents.some(({ instalments }) => instalments.length > 0)).toBe(
      true,
    );
    expect(
      payments
        .map(({ date }) => date)
        .sort()
        .at(-1),
    ).toBe(today);

    const regular = customers.find(({ name }) => name === REGULAR);
    const { totals } = await account.history(regular?.id ?? '', today);
    expect(totals).toMatchObject({
      outstanding: '442.00',
      overdue: '442.00',
      held: '150.00',
    });
  },
);
