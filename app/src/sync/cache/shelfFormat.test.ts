import type { AnyRecord } from '@pbm/shared/model/records/resources';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeShelf, encodeShelf } from './shelfFormat';

const value = fc.constantFrom(null, 0, 1, '', 'a\nb', true, [], [1], { a: 1 });
// A newer backend may send more fields, or the same in another order.
const record = fc.dictionary(fc.constantFrom('id', 'name', 'lines'), value);

test('any records are read back as they were, from one line', () => {
  fc.assert(
    fc.property(fc.array(record, { minLength: 1 }), (records: object[]) => {
      const line = encodeShelf(records as AnyRecord[]);
      expect(line).not.toContain('\n');
      expect(decodeShelf(line)).toEqual(records);
    }),
    { seed: 1, numRuns: 500 },
  );
});
