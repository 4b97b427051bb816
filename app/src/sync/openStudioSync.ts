import { countDeletion } from '@pbm/shared/writes/merge/withWhatWasSeen';
import type { User } from '@pbm/shared/model/records/types';
import { systemClock, type Clock } from './Clock';
import { Connection } from './cycle/Connection';
import { Cycle } from './cycle/Cycle';
import { CycleRunner } from './cycle/CycleRunner';
import type { CycleParts } from './cycle/CycleParts';
import type { KeyValueStorage } from './KeyValueStorage';
import { LocalStudio } from './LocalStudio';
import { contextOf } from './queue/layWrite';
import { idAgain } from './queue/madeAgain';
import {
  correctGroup,
  discardGroup,
  retryGroup,
  takeLostEdit,
} from './queue/notSavedActions';
import { PostponedSaves } from './queue/PostponedSaves';
import { queueEdits } from './queue/queueEdits';
import { readStatus } from './readStatus';
import { runInSlices } from './runInSlices';
import { prefixKey, storagePrefix } from './storagePrefix';
import type { StudioSync, SyncNotice } from './StudioSync';
import type { Transport } from './Transport';

export interface StudioSyncOptions {
  storage: KeyValueStorage;
  transport: Transport;
  clock?: Clock;
  newId: () => string;
  serverUrl: string;
  /** Used until the cache has one. */
  user: User;
  online: boolean;
}

function listen<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Resolves once stored data can be read, without waiting for the network, and starts a cycle. */
export async function openStudioSync(
  options: StudioSyncOptions,
): Promise<StudioSync> {
  const { storage, newId, user, clock = systemClock } = options;
  const { tabs } = storage;
  const prefix = await storagePrefix(storage, options.serverUrl, user.id);
  const local = new LocalStudio({ storage, prefix, user, clock, newId });
  await local.load();

  const listeners = new Set<() => void>();
  const noticeListeners = new Set<(notice: SyncNotice) => void>();
  const parts: CycleParts = {
    local,
    transport: (request) =>
      local.closed
        ? Promise.reject(new Error('This sign-in has been closed.'))
        : options.transport(request),
    notify: (notice) => noticeListeners.forEach((each) => each(notice)),
  };
  const cycle = new Cycle(parts);
  const runner = new CycleRunner(
    parts,
    () =>
      tabs?.exclusive(`${prefix}cycle`, async () => {
        await local.load();
        await cycle.run();
      }) ?? cycle.run(),
    new Connection(options.serverUrl, options.online),
  );

  let status = readStatus(local, runner, null);
  local.onChange = () => {
    const before = status;
    status = readStatus(local, runner, cycle.download, status);
    if (!before.firstSync && status.clashCount > before.clashCount) {
      parts.notify({ type: 'clash' });
    }
    if (!local.closed) listeners.forEach((each) => each());
  };
  const storageFailed = (): void => {
    if (!local.closed) parts.notify({ type: 'storage_failed' });
  };

  let isLoadDue = false;
  const stopWatching = tabs?.watch(prefix, () => {
    // Another tab that empties a long queue announces each write.
    if (isLoadDue) return;
    isLoadDue = true;
    clock.after(50, () => {
      isLoadDue = false;
      local.load().catch(storageFailed);
    });
  });
  let stopParsing: () => void;
  const allRead = new Promise<void>((resolve) => {
    const { view } = local;
    stopParsing = runInSlices(clock, view.prepareInSteps(), () => {
      if (view.replica.damaged) void runner.run();
      resolve();
    });
  });

  async function changeAndSend(job: () => Promise<void>): Promise<void> {
    await local.change(job);
    runner.runForUser();
  }

  const save: StudioSync['save'] = (...edits) =>
    changeAndSend(() => queueEdits(local, edits));
  const postponed = new PostponedSaves(storage, prefix, save);
  postponed.takeLeftOver().catch(storageFailed);

  async function close(): Promise<void> {
    const closing = local.turns.close();
    stopWatching?.();
    stopParsing();
    runner.stop();
    await closing;
  }

  void runner.run();
  return {
    allRead,
    studio: () => local.studio,
    status: () => status,
    subscribe: (listener) => listen(listeners, listener),
    onNotice: (listener) => listen(noticeListeners, listener),

    save,

    postpone: (...edits) => postponed.add(newId(), edits),

    countDeletion: (resource, id) =>
      countDeletion(contextOf(local.view.overlay, local), { resource, id }),

    syncNow: () => runner.insist(),

    setOnline(online) {
      if (!runner.connection.report(online)) return;
      runner.stop();
      void runner.run();
      local.onChange();
    },

    retryNotSaved: (key) => changeAndSend(() => retryGroup(local, key)),

    correctNotSaved: (key, ...edits) =>
      changeAndSend(() => correctGroup(local, key, edits)),

    // Other saves may have been waiting for it.
    discardNotSaved: (key) => changeAndSend(() => discardGroup(local, key)),

    takeLostEdit: (clash) => changeAndSend(() => takeLostEdit(local, clash)),

    async addCustomerAgain(formerId, name) {
      const id = idAgain(local.view.overlay, 'customers', formerId);
      await save({ op: 'create', resource: 'customers', id, body: { name } });
      return id;
    },

    noteRestoreSeen: () => local.noteRestoreSeen(),

    close,

    async wipe() {
      await close();
      await storage.remove([
        ...(await storage.keys(prefix)),
        prefixKey(user.id),
      ]);
      tabs?.announce(prefix);
    },
  };
}
