import type { LinkOf, RecordOf, Resource } from '@pbm/shared/records/resources';
import type { User } from '@pbm/shared/records/types';
import type { Change } from '@pbm/shared/writes/write';
import { RecordIndex } from './RecordIndex';
import type { Records } from './Records';

/** Changes laid by id over other records, which stay as they are. */
export class Layer implements Records {
  base: Records;
  readonly changes = new Map<string, Change>();
  changedUser: User | undefined;
  private readonly index = new RecordIndex();

  constructor(base: Records) {
    this.base = base;
  }

  get user(): User {
    return this.changedUser ?? this.base.user;
  }

  get<R extends Resource>(resource: R, id: string): RecordOf[R] | undefined {
    return (this.changes.has(id) ? this.index : this.base).get(resource, id);
  }

  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): RecordOf[R][] {
    return this.merge(
      this.base.list(resource, link, id),
      this.index.list(resource, link, id),
    );
  }

  all<R extends Resource>(resource: R): RecordOf[R][] {
    return this.merge(this.base.all(resource), this.index.all(resource));
  }

  wasRemoved(id: string): boolean {
    const change = this.changes.get(id);
    return change ? !change.record : this.base.wasRemoved(id);
  }

  apply(changes: Iterable<Change>, user?: User): void {
    for (const change of changes) {
      this.changes.set(change.id, change);
      this.index.set(change.resource, change.id, change.record);
    }
    if (user) this.changedUser = user;
  }

  private merge<T extends { id: string }>(below: T[], own: T[]): T[] {
    if (this.changes.size === 0) return below;
    return below.filter(({ id }) => !this.changes.has(id)).concat(own);
  }
}
