import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortByRank } from './sortByRank';

test('gives the order of a stable sort by rank and then by the comparison', () => {
  const item = fc.record({
    rank: fc.constantFrom(0, 1, 202701063, 202701064, 999912316),
    tie: fc.nat(5),
    name: fc.nat(),
  });
  const byTie = (a: { tie: number }, b: { tie: number }) => a.tie - b.tie;
  fc.assert(
    fc.property(fc.array(item, { maxLength: 80, size: 'max' }), (items) => {
      expect(sortByRank(items, ({ rank }) => rank, byTie)).toEqual(
        [...items].sort((a, b) => a.rank - b.rank || byTie(a, b)),
      );
    }),
    { seed: 1 },
  );
});
