import {
  balanceSheet,
  type BalanceSheet,
} from '@pbm/shared/history/balanceSheet';
import {
  RESOURCES,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/records/resources';
import type { Change } from '@pbm/shared/writes/write';
import { RecordIndex } from './RecordIndex';

/** The part of a bucket that is parsed on opening. */
interface BucketHead {
  /** The resource of each line that follows. */
  shelves: Resource[];
  /** Derived from this bucket's own records, whenever it is written. */
  sheets: [customerId: string, sheet: BalanceSheet][];
  removed: [Resource, string][];
}

export interface StoredBucket extends BucketHead {
  lines: string[];
}

type Fields = Record<string, unknown>;

/** The first record is whole. Each later one with the same fields is a row of values. */
function encodeShelf(records: readonly AnyRecord[]): string {
  const fields = Object.keys(records[0] ?? {});
  const rows = records.map((record, index) => {
    const values: Fields = { ...record };
    const row = fields.map((field) => values[field]);
    const fits =
      Object.keys(record).length === fields.length && !row.includes(undefined);
    return index > 0 && fits ? row : record;
  });
  return JSON.stringify(rows);
}

export function decodeShelf(line: string): AnyRecord[] {
  const rows = JSON.parse(line) as [AnyRecord, ...(AnyRecord | unknown[])[]];
  const [first] = rows;
  const fields = Object.keys(first);
  return rows.map((row) => {
    if (!Array.isArray(row)) return row;
    const record: AnyRecord & Fields = { ...first };
    let index = 0;
    for (const field of fields) record[field] = row[index++];
    return record;
  });
}

/** A bucket's records and removals, by `recordKey`. */
export type BucketContents = Map<string, Change>;

export function encodeBucket(contents: BucketContents): string {
  const index = new RecordIndex();
  const removed: BucketHead['removed'] = [];
  for (const { resource, id, record } of contents.values()) {
    if (record) index.set(resource, id, record);
    else removed.push([resource, id]);
  }
  const head: BucketHead = {
    shelves: RESOURCES.filter((resource) => index.all(resource).length > 0),
    sheets: index
      .all('customers')
      .map(({ id }) => [
        id,
        balanceSheet(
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
