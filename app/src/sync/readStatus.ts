import { dequal } from 'dequal';
import type { CycleRunner } from './cycle/CycleRunner';
import type { Download } from './cycle/Download';
import type { LocalStudio } from './LocalStudio';
import { openClashes } from './openClashes';
import type { SyncStatus } from './StudioSync';

/** The present status. It is `last` itself where nothing has changed. */
export function readStatus(
  local: LocalStudio,
  runner: CycleRunner,
  download: Download | null,
  last?: SyncStatus,
): SyncStatus {
  const status: SyncStatus = {
    online: runner.connection.online,
    syncing: runner.syncing,
    failing: runner.failures > 0,
    problem: runner.problem,
    signInEnded: runner.signInEnded,
    needsUpdate: runner.needsUpdate,
    pendingCount: local.summary.pendingCount,
    lastSyncedAt: local.manifest?.syncedAt ?? null,
    firstSync: local.hasWholeCache
      ? null
      : { done: download?.changes.size ?? 0, total: download?.total ?? null },
    notSaved: local.summary.notSaved,
    restored: local.manifest?.restored,
    clashCount: openClashes(local.studio, local.summary.notSaved).length,
  };
  const isSame =
    last?.notSaved === status.notSaved &&
    dequal({ ...last, notSaved: null }, { ...status, notSaved: null });
  return isSame ? last : status;
}
