import { revenueIn } from '@pbm/shared/views/dashboard/cashFlow';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { CustomerFigures } from '@pbm/shared/rules/standing/customerFigures';
import {
  LINKS,
  RESOURCES,
  type AnyRecord,
  type LinkOf,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import {
  bucketOf,
  filingKey,
  type BucketContents,
  type StoredBucket,
} from './bucketFormat';
import type { Reading } from './cacheShape';
import { RecordIndex } from './RecordIndex';
import { changeOf, recordKey, type Records } from './Records';
import { decodeShelf } from './shelfFormat';

// By then, searching the text again would cost more than parsing it.
const SEARCHES_BEFORE_PARSING = 16;

/** What the backend last said. Stored text is parsed when it is first needed. */
export class Replica implements Records {
  readonly bucketCount: number;
  /** Part of the cache could not be read, so everything must be pulled again. */
  damaged = false;
  /** Each customer's figures as they were stored. */
  readonly storedFigures = new Map<string, CustomerFigures>();
  private readonly storedRevenue: StoredBucket['revenue'][];
  private readonly index = new RecordIndex();
  private readonly contents = new Map<number, BucketContents>();
  private readonly unparsed = new Map<Resource, Map<number, string>>();
  /** Parsed, and not yet in `contents`: only a pull needs them there. */
  private readonly parsed = new Map<number, [Resource, AnyRecord[]][]>();
  private searches = 0;
  private readonly reading: Reading | undefined;

  /** `reading` is for a cache of another shape, whose stored figures are then passed over. */
  constructor(
    public user: User,
    bucketCount = 1,
    stored: StoredBucket[] = [],
    reading?: Reading,
  ) {
    this.reading = reading;
    this.bucketCount = bucketCount;
    this.storedRevenue = reading ? [] : stored.map(({ revenue }) => revenue);
    stored.forEach(({ shelves, lines, figures, removed }, bucket) => {
      shelves.forEach((resource, line) =>
        this.shelves(resource).set(bucket, lines[line] ?? ''),
      );
      for (const each of reading ? [] : figures)
        this.storedFigures.set(each[0], each[1]);
      for (const [resource, id] of removed)
        this.hold(bucket, resource, id, null);
    });
  }

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    if (resource === 'customers') this.parse(resource, this.bucketOf(id));
    else if (!this.index.get(resource, id)) this.parseMentions(resource, id);
    return this.index.get(resource, id);
  }

  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): RecordOf[R][] {
    if (link === 'customerId') this.parse(resource, this.bucketOf(id));
    else this.parseMentions(resource, id);
    return this.index.list(resource, link, id);
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    for (const bucket of this.shelves(resource).keys()) {
      this.parse(resource, bucket);
    }
    return this.index.all(resource);
  }

  /** A shelf that is still text has not changed, so its stored sums hold. `months` are whole. */
  revenueIn(months: DayRange): Milli {
    let sum = 0;
    for (const bucket of this.shelves('payments').keys()) {
      const stored = this.storedRevenue[bucket];
      if (!stored) this.parse('payments', bucket);
      for (const [month, amount] of stored ?? []) {
        if (month >= months.from && month <= months.to) sum += amount;
      }
    }
    return sum + revenueIn(this.index.all('payments'), months);
  }

  wasRemoved(resource: Resource, id: string): boolean {
    const contents = this.bucket(this.bucketOf(id));
    return contents.get(recordKey(resource, id))?.record === null;
  }

  /** One bucket, parsed whole. */
  contentsOf(bucket: number): BucketContents {
    for (const resource of RESOURCES) this.parse(resource, bucket);
    for (const [resource, records] of this.parsed.get(bucket) ?? []) {
      for (const each of records) this.hold(bucket, resource, each.id, each);
    }
    this.parsed.delete(bucket);
    return this.bucket(bucket);
  }

  /** Does all the work that was put off, a little at each step. */
  *parseInSteps(): Generator<unknown> {
    for (const resource of RESOURCES) {
      for (const bucket of this.shelves(resource).keys()) {
        yield this.parse(resource, bucket);
      }
      for (const link of LINKS[resource])
        yield this.index.lists(resource, link);
    }
  }

  /** The buckets that `changes` touch, as they would then be. Nothing here changes. */
  bucketsAfter(changes: Iterable<Change>): Map<number, BucketContents> {
    const copies = new Map<number, BucketContents>();
    const copyOf = (bucket: number): BucketContents =>
      getOrAdd(copies, bucket, () => new Map(this.contentsOf(bucket)));
    for (const change of changes) this.file(change, copyOf);
    return copies;
  }

  apply(changes: Iterable<Change>): void {
    for (const change of changes) {
      this.file(change, (bucket) => this.contentsOf(bucket));
      this.index.set(change.resource, change.id, change.record);
    }
  }

  /** Every record and removal. */
  everything(): Change[] {
    return Array.from({ length: this.bucketCount }, (_, bucket) =>
      Array.from(this.contentsOf(bucket).values()),
    ).flat();
  }

  private file(change: Change, open: (bucket: number) => BucketContents): void {
    const { resource, id, record } = change;
    const old = this.get(resource, id);
    const key = recordKey(resource, id);
    if (old || this.wasRemoved(resource, id)) {
      open(this.bucketOf(filingKey(id, old ?? null))).delete(key);
    }
    open(this.bucketOf(filingKey(id, record))).set(key, change);
  }

  private parseMentions(resource: Resource, id: string): void {
    const shelves = this.shelves(resource);
    if (shelves.size === 0) return;
    const parseAll = ++this.searches > SEARCHES_BEFORE_PARSING;
    for (const [bucket, line] of shelves) {
      if (parseAll || line.includes(id)) this.parse(resource, bucket);
    }
  }

  private parse(resource: Resource, bucket: number): void {
    const shelves = this.shelves(resource);
    const line = shelves.get(bucket);
    if (line === undefined) return;
    shelves.delete(bucket);
    try {
      const { reading } = this;
      const stored = decodeShelf(line);
      const records = reading
        ? stored.map((each) => reading(resource, each) as AnyRecord)
        : stored;
      this.index.add(resource, records);
      getOrAdd(this.parsed, bucket, () => []).push([resource, records]);
    } catch {
      this.damaged = true;
    }
  }

  private hold(
    bucket: number,
    resource: Resource,
    id: string,
    record: AnyRecord | null,
  ): void {
    this.bucket(bucket).set(
      recordKey(resource, id),
      changeOf(resource, id, record),
    );
  }

  private bucketOf(key: string): number {
    return bucketOf(key, this.bucketCount);
  }

  private bucket(bucket: number): BucketContents {
    return getOrAdd(this.contents, bucket, (): BucketContents => new Map());
  }

  private shelves(resource: Resource): Map<number, string> {
    return getOrAdd(this.unparsed, resource, () => new Map<number, string>());
  }
}
