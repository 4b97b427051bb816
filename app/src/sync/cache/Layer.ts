import { revenueIn } from '@pbm/shared/views/dashboard/cashFlow';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type {
  LinkOf,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import { RecordIndex } from './RecordIndex';
import { recordKey, type Records } from './Records';

/** Changes laid by id over other records, which stay as they are. */
export class Layer implements Records {
  readonly changes = new Map<string, Change>();
  changedUser: User | undefined;
  private readonly index = new RecordIndex();
  /** So that listing thousands of records builds no key for each. */
  private readonly changedIds = new Map<Resource, Set<string>>();

  constructor(public base: Records) {}

  get user(): User {
    return this.changedUser ?? this.base.user;
  }

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    const isChanged = this.changes.has(recordKey(resource, id));
    return (isChanged ? this.index : this.base).get(resource, id);
  }

  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): RecordOf[R][] {
    return this.merge(
      resource,
      this.base.list(resource, link, id),
      this.index.list(resource, link, id),
    );
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    return this.merge(
      resource,
      this.base.all(resource),
      this.index.all(resource),
    );
  }

  revenueIn(months: DayRange): Milli {
    const replaced = Array.from(this.changedIds.get('payments') ?? []).flatMap(
      (id) => this.base.get('payments', id) ?? [],
    );
    return (
      this.base.revenueIn(months) -
      revenueIn(replaced, months) +
      revenueIn(this.index.all('payments'), months)
    );
  }

  wasRemoved(resource: Resource, id: string): boolean {
    const change = this.changes.get(recordKey(resource, id));
    return change ? !change.record : this.base.wasRemoved(resource, id);
  }

  apply(changes: Iterable<Change>, user?: User): void {
    for (const change of changes) {
      this.changes.set(recordKey(change.resource, change.id), change);
      getOrAdd(this.changedIds, change.resource, () => new Set<string>()).add(
        change.id,
      );
      this.index.set(change.resource, change.id, change.record);
    }
    if (user) this.changedUser = user;
  }

  private merge<T extends { id: string }>(
    resource: Resource,
    below: T[],
    own: T[],
  ): T[] {
    const changed = this.changedIds.get(resource);
    if (!changed) return below;
    return below.filter(({ id }) => !changed.has(id)).concat(own);
  }
}
