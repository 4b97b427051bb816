import type { LocalStudio } from '../LocalStudio';
import type { SyncNotice } from '../StudioSync';
import type { Transport } from '../Transport';

/** What the steps of a cycle work with. */
export interface CycleParts {
  local: LocalStudio;
  transport: Transport;
  notify(notice: SyncNotice): void;
}
