import { revenueByMonth } from '@pbm/shared/views/dashboard/cashFlow';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import { compareText, type Day } from '@pbm/shared/helpers/dates/day';
import type { CustomerFigures } from '@pbm/shared/rules/standing/customerFigures';
import {
  RESOURCES,
  type AnyRecord,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import { figuresOf, type FigureSource } from './figuresOf';
import { hashText } from './hashText';
import { RecordIndex } from './RecordIndex';
import { linkedId } from './Records';
import { encodeShelf } from './shelfFormat';

/** The part of a bucket that is parsed on opening. */
interface BucketHead {
  /** The resource of each line that follows. */
  shelves: Resource[];
  /** Derived from this bucket's own records, whenever it is written. */
  figures: [customerId: string, figures: CustomerFigures][];
  /** Likewise, so that the dashboard's tiles need no payment parsed. Release 0.1.0 had none. */
  revenue?: [month: Day, amount: Milli][];
  removed: [Resource, string][];
}

export interface StoredBucket extends BucketHead {
  lines: string[];
}

/** A bucket's records and removals, by `recordKey`. */
export type BucketContents = Map<string, Change>;

export function encodeBucket(contents: BucketContents, user: User): string {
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
  const source: FigureSource = { user, list: index.list.bind(index) };
  const head: BucketHead = {
    shelves: RESOURCES.filter((resource) => index.all(resource).length > 0),
    figures: index
      .all('customers')
      .map(({ id }) => [id, figuresOf(source, id)]),
    revenue: revenueByMonth(index.all('payments')),
    removed,
  };
  const lines = head.shelves.map((each) => encodeShelf(index.all(each)));
  return [JSON.stringify(head), ...lines].join('\n');
}

export function decodeBucket(text: string): StoredBucket {
  const [head = '', ...lines] = text.split('\n');
  return { ...(JSON.parse(head) as BucketHead), lines };
}

export const bucketOf = (key: string, bucketCount: number): number =>
  hashText(key) % bucketCount;

/** A customer's records share the customer's bucket. */
export const filingKey = (id: string, record: AnyRecord | null): string =>
  (record && linkedId(record, 'customerId')) ?? id;
