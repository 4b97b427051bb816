import { expect, test } from 'vitest';
import { bindAlbum } from './bindAlbum';

const portrait = { width: 600, height: 800 };
const square = { width: 800, height: 800 };
const spread = { width: 1600, height: 800 };

const leavesOf = (pages: (typeof square)[]) =>
  bindAlbum(pages).leaves.map(({ page, part }) => `${page} ${part}`);

test('single pages keep their usual shape, whatever the odd one out', () => {
  expect(bindAlbum([spread, portrait, portrait])).toMatchObject({
    leafRatio: 0.75,
    spreads: false,
    cover: true,
  });
  expect(leavesOf([spread, portrait, portrait])).toEqual([
    '0 whole',
    '1 whole',
    '2 whole',
  ]);
});

test('spreads fold at the middle, and narrow covers stand alone', () => {
  expect(bindAlbum([spread, spread])).toMatchObject({
    leafRatio: 1,
    spreads: true,
    cover: false,
  });
  expect(leavesOf([square, spread, spread, square])).toEqual([
    '0 whole',
    '1 left',
    '1 right',
    '2 left',
    '2 right',
    '3 whole',
  ]);
});

test('a single page among spreads has a leaf to itself, and later spreads stay on the fold', () => {
  expect(leavesOf([spread, square, spread])).toEqual([
    '0 left',
    '0 right',
    '1 blank',
    '1 whole',
    '2 left',
    '2 right',
  ]);
});
