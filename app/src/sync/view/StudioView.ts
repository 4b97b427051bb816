import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { dequal } from 'dequal';
import {
  LINKS,
  type AnyRecord,
  type LinkOf,
  type RecordOf,
  type Resource,
} from '@pbm/shared/model/records/resources';
import type { CustomerRecords } from '@pbm/shared/rules/standing/customerFigures';
import type { User } from '@pbm/shared/model/records/types';
import type { Change } from '@pbm/shared/model/requests/write';
import { changesFigures } from '../cache/figuresOf';
import { Layer } from '../cache/Layer';
import { linkedId } from '../cache/Records';
import type { Replica } from '../cache/Replica';
import type { Studio } from '../Studio';
import { CustomerList } from './CustomerList';

/** The replica under the queue's overlay, with each answer kept until a change touches it. */
export class StudioView {
  overlay: Layer;
  user: User;
  private readonly lists = new Map<string, readonly AnyRecord[]>();
  private readonly histories = new Map<string, CustomerRecords>();
  private readonly customers: CustomerList;

  constructor(readonly replica: Replica) {
    this.overlay = new Layer(replica);
    this.user = replica.user;
    this.customers = new CustomerList(this, replica.storedFigures);
  }

  /** Shows a save, planned over the present overlay. */
  add(saved: Layer): void {
    const changes = Array.from(saved.changes.values());
    this.track(changes, () => this.overlay.apply(changes, saved.changedUser));
  }

  /** Shows a pull and the queue replayed over it, in one step. */
  replace(overlay: Layer, pulled?: Layer): void {
    const arrived = Array.from(pulled?.changes.values() ?? []);
    // A replay makes new objects, mostly of records that have not changed.
    for (const [key, { record }] of overlay.changes) {
      const shown = this.overlay.changes.get(key);
      if (shown && dequal(shown.record, record)) overlay.apply([shown]);
    }
    const touched = [this.overlay, overlay].flatMap(({ changes }) =>
      Array.from(changes.values()),
    );
    this.track(touched.concat(arrived), () => {
      this.replica.apply(arrived);
      if (pulled) this.replica.user = pulled.user;
      overlay.base = this.replica;
      this.overlay = overlay;
    });
  }

  list<R extends Resource>(
    resource: R,
    link: LinkOf<R>,
    id: string,
  ): readonly RecordOf[R][] {
    return getOrAdd(this.lists, resource + link + id, () =>
      this.overlay.list(resource, link, id),
    ) as readonly RecordOf[R][];
  }

  all<R extends Resource>(resource: R): readonly RecordOf[R][] {
    return getOrAdd(this.lists, resource, () =>
      this.overlay.all(resource),
    ) as readonly RecordOf[R][];
  }

  /** Does the work that opening put off, so that a later screen need not. It ends early on finding damage. */
  *prepareInSteps(): Generator<unknown> {
    for (const step of this.replica.parseInSteps()) {
      if (this.replica.damaged) return;
      yield step;
    }
    // Last, since it is one long step, which must not come before the first frame.
    yield this.customers.inNameOrder();
  }

  studio(isPending: Studio['isPending']): Studio {
    return {
      user: this.user,
      isPending,
      get: (resource, id) => this.overlay.get(resource, id),
      list: (resource, link, id) => this.list(resource, link, id),
      all: (resource) => this.all(resource),
      revenueIn: (months) => this.overlay.revenueIn(months),
      recordsOf: (id) =>
        getOrAdd(this.histories, id, () => ({
          orders: this.list('orders', 'customerId', id),
          documents: this.list('documents', 'customerId', id),
          payments: this.list('payments', 'customerId', id),
          notes: this.list('notes', 'customerId', id),
        })),
      totalsOf: (id, today) => this.customers.totalsOf(id, today),
      outstanding: () => this.customers.outstanding(),
      customerRows: (query) => this.customers.rows(query),
      prepareSearch: () => this.customers.prepareSearch(),
      foundBy: (id, search) => this.customers.foundBy(id, search),
    };
  }

  private track(touched: readonly Change[], change: () => void): void {
    const before = touched.map(({ resource, id }) =>
      this.overlay.get(resource, id),
    );
    change();
    touched.forEach(({ resource, id }, index) => {
      const [was, now] = [before[index], this.overlay.get(resource, id)];
      if (was === now) return;
      if (was) this.forget(resource, was);
      if (now) this.forget(resource, now);
      if (resource === 'customers') {
        this.customers.customerChanged(id, this.overlay.get(resource, id));
      }
    });
    const { user } = this.overlay;
    if (changesFigures(this.user, user)) this.customers.settingsChanged();
    if (!dequal(this.user, user)) this.user = user;
  }

  private forget(resource: Resource, record: AnyRecord): void {
    this.lists.delete(resource);
    for (const link of LINKS[resource]) {
      this.lists.delete(resource + link + (linkedId(record, link) ?? ''));
    }
    const customerId = linkedId(record, 'customerId');
    if (!customerId) return;
    this.histories.delete(customerId);
    this.customers.moneyChanged(customerId);
  }
}
