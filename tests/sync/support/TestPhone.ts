import { randomUUID } from 'node:crypto';
import type { Day } from '@pbm/shared/helpers/dates/day';
import type { User } from '@pbm/shared/model/records/types';
import type { Tabs } from '../../../app/src/sync/KeyValueStorage';
import { openStudioSync } from '../../../app/src/sync/openStudioSync';
import type { Studio } from '../../../app/src/sync/Studio';
import type {
  Edit,
  StudioSync,
  SyncNotice,
  SyncStatus,
} from '../../../app/src/sync/StudioSync';
import type {
  ApiReply,
  ApiRequest,
  Transport,
} from '../../../app/src/sync/Transport';
import { ManualClock } from './ManualClock';
import { MemoryStorage } from './MemoryStorage';

export const TODAY: Day = '2027-03-15';

export interface PhoneAccount {
  user: User;
  transport: Transport;
}

export interface PhoneOptions {
  online?: boolean;
  serverUrl?: string;
  now?: number;
  newId?: () => string;
  values?: Map<string, string>;
  tabs?: Tabs;
}

/** Stands between a phone and the backend. `deliver` takes the request there. */
export type Network = (
  request: ApiRequest,
  deliver: () => Promise<ApiReply>,
) => Promise<ApiReply>;

export const goodNetwork: Network = (_, deliver) => deliver();

/** The real sync object, with storage, a clock and a network that a test controls. */
export class TestPhone {
  readonly clock: ManualClock;
  readonly notices: SyncNotice[] = [];
  storage: MemoryStorage;
  network = goodNetwork;
  private opened: StudioSync | undefined;

  private constructor(
    public account: PhoneAccount,
    private readonly options: PhoneOptions,
  ) {
    this.clock = new ManualClock(options.now ?? Date.now());
    this.storage = new MemoryStorage(options.values, options.tabs);
  }

  static async open(
    account: PhoneAccount,
    options: PhoneOptions = {},
  ): Promise<TestPhone> {
    const phone = new TestPhone(account, options);
    await phone.restart();
    if (options.online ?? true) await phone.connect();
    return phone;
  }

  get sync(): StudioSync {
    if (!this.opened) throw new Error('The phone is not open');
    return this.opened;
  }

  get studio(): Studio {
    return this.sync.studio();
  }

  get status(): SyncStatus {
    return this.sync.status();
  }

  /** Kills the app wherever it is, and opens it again offline. */
  async restart(): Promise<void> {
    this.storage.crashed = true;
    await this.opened?.close();
    const storage = new MemoryStorage(this.storage.values, this.storage.tabs);
    this.storage = storage;
    this.opened = await openStudioSync({
      storage,
      transport: async (request) => {
        if (storage.crashed) throw new Error('The app has crashed');
        return this.network(request, () => this.account.transport(request));
      },
      clock: this.clock,
      newId: this.options.newId ?? randomUUID,
      serverUrl: this.options.serverUrl ?? 'https://studio.example.com',
      user: this.account.user,
      online: false,
    });
    this.opened.onNotice((notice) => this.notices.push(notice));
  }

  async connect(): Promise<void> {
    this.sync.setOnline(true);
    await this.sync.syncNow();
  }

  /** Resolves once no cycle is running. */
  async idle(): Promise<void> {
    while (this.status.syncing) {
      await new Promise((resolve) => setTimeout(resolve, 1));
    }
  }

  /** Saves, and lets the cycle that follows end. */
  async save(...edits: Edit[]): Promise<void> {
    try {
      await this.sync.save(...edits);
    } finally {
      await this.idle();
    }
  }

  /** Billed, paid and outstanding, in whole units. */
  header(customerId: string): number[] {
    const totals = this.studio.totalsOf(customerId, TODAY);
    return [totals.billed, totals.paid, totals.outstanding].map(
      (n) => n / 1000,
    );
  }
}
