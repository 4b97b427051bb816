import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Unreachable } from '../callApi';
import { OFFLINE, SIGN_IN_ENDED, STORAGE_FAILED } from '../failureWords';
import { isWaiting } from '../queue/QueuedSave';
import type { SyncNotice } from '../StudioSync';
import type { Connection } from './Connection';
import type { CycleParts } from './CycleParts';

const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 5 * 60_000;

/** Runs one cycle at a time, and tries again after a failure, ever later. */
export class CycleRunner {
  signInEnded = false;
  needsUpdate = false;
  failures = 0;
  private lastFailure: string | null = null;
  private running: Promise<void> | null = null;
  private wanted = false;
  private insisted = false;
  private told: SyncNotice['type'] | null = null;
  private stopTimer = (): void => {};

  constructor(
    private readonly parts: CycleParts,
    private readonly cycle: () => Promise<void>,
    readonly connection: Connection,
  ) {}

  get syncing(): boolean {
    return this.running !== null;
  }

  get problem(): string | null {
    if (this.signInEnded) return SIGN_IN_ENDED;
    return this.connection.online ? this.lastFailure : OFFLINE;
  }

  get canRun(): boolean {
    const mayTry = this.connection.isWorthTrying || this.insisted;
    return mayTry && !this.signInEnded && !this.parts.local.closed;
  }

  /** Resolves after a cycle that began later than this call. */
  run(): Promise<void> {
    if (!this.canRun) return Promise.resolve();
    this.wanted = true;
    if (!this.running) {
      this.running = Promise.resolve().then(() => this.runWhileWanted());
      this.parts.local.onChange();
    }
    return this.running;
  }

  /** Like `run`, even if the device says that it has no network. */
  insist(): Promise<void> {
    this.insisted = true;
    return this.run();
  }

  /** Like `run`, for something that the user did: a failure is told even if it was told before. */
  runForUser(): void {
    this.told = null;
    void this.run();
  }

  stop(): void {
    this.stopTimer();
  }

  private async runWhileWanted(): Promise<void> {
    while (this.wanted && this.canRun) {
      this.wanted = false;
      this.insisted = false;
      this.stopTimer();
      try {
        await this.connection.watch(this.cycle);
        this.failures = 0;
        this.lastFailure = null;
        this.needsUpdate = false;
        this.told = null;
      } catch (error) {
        this.fail(error);
      }
    }
    this.running = null;
    this.parts.local.onChange();
  }

  private fail(error: unknown): void {
    const { local } = this.parts;
    const delay = FIRST_DELAY_MS * 2 ** this.failures++;
    const isRemote = error instanceof Unreachable || error instanceof Refusal;
    this.lastFailure = isRemote ? error.message : STORAGE_FAILED;
    if (error instanceof Refusal && error.status === 401) {
      this.signInEnded = true;
    }
    if (error instanceof Refusal && error.code === 'app_too_old') {
      this.needsUpdate = true;
      return;
    }
    if (!this.canRun) return;
    this.stopTimer = local.clock.after(
      Math.min(delay, LONGEST_DELAY_MS),
      () => void this.run(),
    );
    if (!isRemote) {
      this.tell({ type: 'storage_failed' });
    } else if (this.connection.online && local.pending().some(isWaiting)) {
      this.tell({ type: 'unsent', reason: error.message });
    }
  }

  private tell(notice: SyncNotice): void {
    if (this.told !== notice.type) this.parts.notify(notice);
    this.told = notice.type;
  }
}
