import { expect, test } from 'vitest';
import { DocumentEditor } from '../../testing/DocumentEditor';
import { TestStudio } from '../../testing/TestStudio';

/** An order as 0.1.0 stored it, with a day and 20 prints at these prices, and then some travel. */
async function oldOrder(packagePrice: number, lines: [number, number][]) {
  const studio = new TestStudio();
  const day = await studio.create('catalog', {
    type: 'service',
    name: 'Day',
    price: 1000,
  });
  const print = await studio.create('catalog', {
    type: 'deliverable',
    kind: 'print',
    name: 'Print',
    price: 15,
  });
  await studio.create('packages', {
    name: 'Gold',
    price: packagePrice,
    items: [
      { catalogItemId: day.id, qty: 1 },
      { catalogItemId: print.id, qty: 20 },
    ],
  });
  const { id } = await studio.order({
    lines: [
      ...lines.map(([qty, unitPrice], place) => {
        const { id, name } = place === 0 ? day : print;
        return { catalogItemId: id, description: name, qty, unitPrice };
      }),
      { description: 'Travel', qty: 1, unitPrice: 50 },
    ],
  });
  return new DocumentEditor(studio, id);
}

test('a package on an order from 0.1.0 is one line on a new document', async () => {
  const editor = await oldOrder(1000, [
    [1, 769.23],
    [3, 11.53],
    [17, 11.54],
  ]);
  const invoice = await editor.create('invoice');
  expect(invoice.lines).toMatchObject([
    { description: 'Gold', unitPrice: 1_000_000, contents: 'Day\n20 × Print' },
    { description: 'Travel' },
  ]);
  expect(editor.billing()).toMatchObject({ agreed: 1_050_000, toInvoice: 0 });
  expect(editor.records().order.lines[0].fromPackage?.name).toBe('Gold');
});

test.each([
  [
    'at their own prices',
    1300,
    [
      [1, 1000],
      [20, 15],
    ],
  ],
  [
    'at another total',
    1000,
    [
      [1, 900],
      [20, 10],
    ],
  ],
  [
    'in another quantity',
    1000,
    [
      [1, 700],
      [30, 10],
    ],
  ],
])("a package's items %s stay apart", async (_, price, lines) => {
  const editor = await oldOrder(price, lines);
  expect((await editor.create('invoice')).lines).toHaveLength(3);
});
