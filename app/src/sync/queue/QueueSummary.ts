import { dequal } from 'dequal';
import type { NotSaved } from '../StudioSync';
import { groupNotSaved } from './groupNotSaved';
import type { QueuedSave } from './QueuedSave';

/** What screens are told of the queue. */
export class QueueSummary {
  pendingCount = 0;
  /** It keeps its identity until it changes. */
  notSaved: readonly NotSaved[] = [];
  private readonly pendingIds = new Set<string>();

  isPending(id: string): boolean {
    return this.pendingIds.has(id);
  }

  add({ writes }: QueuedSave): void {
    this.pendingCount += writes.length;
    for (const { id } of writes) this.pendingIds.add(id);
  }

  replace(queue: readonly QueuedSave[], pending: readonly QueuedSave[]): void {
    this.pendingCount = 0;
    this.pendingIds.clear();
    for (const save of pending) this.add(save);
    const notSaved = groupNotSaved(queue);
    if (!dequal(notSaved, this.notSaved)) this.notSaved = notSaved;
  }
}
