import { expect, test } from 'vitest';
import { splitRows } from './splitRows';

const split = (texts: string[], above: string[] = []) =>
  splitRows(above, {
    columns: [
      { heading: 'Description', style: 'text' },
      { heading: 'Amount', style: 'figure' },
    ],
    rows: texts.map((text) => ({ cells: [text, '$1.00'] })),
  }).map((page) => page.map(({ cells }) => cells[0]));

test('rows stay in order, with fewer under a longer letterhead', () => {
  const texts = Array.from({ length: 60 }, (_, index) => `Line ${index}`);
  expect(split(texts).flat()).toEqual(texts);
  expect(split(texts).map((page) => page.length)).toEqual([15, 22, 22, 1]);
  expect(split(texts, ['Street\n'.repeat(9)])[0]).toHaveLength(10);
});

test('a row that is longer than a page leaves no page empty', () => {
  const long = 'word '.repeat(4000);
  expect(split([long, 'Short'])).toEqual([[long], ['Short']]);
});
