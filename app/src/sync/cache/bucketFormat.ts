import { compareText } from '@pbm/shared/dates/day';
import {
  customerFigures,
  type CustomerFigures,
} from '@pbm/shared/history/customerFigures';
import {
  RESOURCES,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/records/resources';
import type { Change } from '@pbm/shared/writes/write';
import { RecordIndex } from './RecordIndex';
import { encodeShelf } from './shelfFormat';

/** The part of a bucket that is parsed on opening. */
interface BucketHead {
  /** The resource of each line that follows. */
  shelves: Resource[];
  /** Derived from this bucket's own records, whenever it is written. */
  sheets: [customerId: string, sheet: CustomerFigures][];
  removed: [Resource, string][];
}

export interface StoredBucket extends BucketHead {
  lines: string[];
}

/** A bucket's records and removals, by `recordKey`. */
export type BucketContents = Map<string, Change>;

export function encodeBucket(contents: BucketContents): string {
  const index = new RecordIndex();
  const removed: BucketHead['removed'] = [];
  // A customer's records side by side have the most in common.
  const filed = Array.from(contents.values()).sort((a, b) =>
    compareText(filingKey(a.id, a.record), filingKey(b.id, b.record)),
  );
  for (const { resource, id, record } of filed) {
    if (record) index.set(resource, id, record);
    else removed.push([resource, id]);
  }
  const head: BucketHead = {
    shelves: RESOURCES.filter((resource) => index.all(resource).length > 0),
    sheets: index
      .all('customers')
      .map(({ id }) => [
        id,
        customerFigures(
          index.list('documents', 'customerId', id),
          index.list('payments', 'customerId', id),
        ),
      ]),
    removed,
  };
  const lines = head.shelves.map((each) => encodeShelf(index.all(each)));
  return [JSON.stringify(head), ...lines].join('\n');
}

export function decodeBucket(text: string): StoredBucket {
  const [head = '', ...lines] = text.split('\n');
  return { ...(JSON.parse(head) as BucketHead), lines };
}

/** FNV-1a. It is part of the stored format. */
export function bucketOf(key: string, bucketCount: number): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < key.length; i++) {
    hash = Math.imul(hash ^ key.charCodeAt(i), 0x01000193);
  }
  return (hash >>> 8) % bucketCount;
}

/** A customer's records share the customer's bucket. */
export const filingKey = (id: string, record: AnyRecord | null): string =>
  record && 'customerId' in record ? record.customerId : id;
