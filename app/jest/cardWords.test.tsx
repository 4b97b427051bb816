import { moneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import type { Fields } from '@pbm/shared/model/Field';
import { MODELS, type ModelName } from '@pbm/shared/model/models';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeSave } from '@/components/sync/describeSave';
import { placesIn } from '@/components/sync/describeValue';
import { labelAt } from '@/components/sync/fieldWords';

const wording = { format: moneyFormatter('USD', 'en-US'), nameOf: () => '' };
const said = (resource: ModelName, body: Record<string, unknown>) =>
  describeSave(
    { writes: [{ op: 'update', resource, id: '', updatedAt: '', body }] },
    wording,
  )[0]?.contents;

test('a card says each value as its form does', () => {
  expect(
    said('me', { pricesIncludeTax: true, reminderLeads: [120, 1440] }),
  ).toBe(
    'Your prices: Tax included\nBefore an event: 1 day before · 2 hours before',
  );
  expect(said('payments', { method: 'bank_transfer', transferId: 'a' })).toBe(
    'Method: Bank transfer',
  );
  expect(
    said('documents', {
      billTo: { name: 'Mira', taxId: 'GB1', party: 'other' },
    }),
  ).toBe('Bill to: Name: Mira, Their tax number: GB1');
  expect(
    said('orders', {
      lines: [{ id: 'a', description: 'Film' }],
      events: [
        { id: 'b', timeZone: 'America/New_York', assignedLineIds: ['a'] },
      ],
    }),
  ).toContain('Time zone: New York, Services at this event: Film');
});

test('every field that a user types has a label that some screen uses', () => {
  const folder = join(__dirname, '../src/components');
  const screens = (readdirSync(folder, { recursive: true }) as string[])
    .filter((file) => /^(?!sync).*\.tsx?$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join();
  const labelsOf = (fields: Fields, ...path: string[]): string[] =>
    placesIn(fields, ...path).flatMap((place) => {
      const label = !place.field.setBy && labelAt(place.path);
      return label
        ? [label, ...labelsOf(place.field.parts ?? {}, ...place.path)]
        : [];
    });
  const labels = Object.entries(MODELS).flatMap(([name, { fields }]) =>
    labelsOf(fields, name),
  );
  expect(labels.length).toBeGreaterThan(80);
  expect(
    labels.filter(
      (label) => !new RegExp(`(['"\`]|} )${label}\\b`, 'i').test(screens),
    ),
  ).toEqual([]);
});
