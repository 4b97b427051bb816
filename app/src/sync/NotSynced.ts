import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { SyncStatus } from './StudioSync';

const HELD_UP =
  'A change that this needs has not reached the server. See why under Sync.';

/** Something needs the server to have this device's changes first, and it has not. */
export class NotSynced extends Refusal {
  private readonly problem: string | null;

  /** `outcome` says what that means for the user's task. */
  constructor({ problem }: SyncStatus, outcome = '') {
    super('invalid', { detail: `${problem ?? HELD_UP} ${outcome}`.trim() });
    this.problem = problem;
  }

  readonly holds = ({ problem }: SyncStatus): boolean =>
    problem === this.problem;
}
