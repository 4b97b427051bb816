import type { ApiReply, ApiRequest } from '../../../app/src/sync/Transport';
import type { Random } from '../support/seededRandom';
import type { TestPhone } from '../support/TestPhone';
import type { Journal } from './Journal';

const FAULT_RATE = 0.25;

const error = (code: string): object => ({ error: { code, message: code } });

const WRONG_REPLIES: ApiReply[] = [
  { status: 500, body: error('server_error') },
  { status: 429, body: error('too_often') },
  { status: 502, body: '<html>Bad gateway</html>' },
  { status: 404, body: '<html>Not found</html>' },
  { status: 200, body: '<html>Welcome to the hotel</html>' },
];

/** Drops requests, and loses, replaces or delays replies. */
export class FaultyNetwork {
  private faultRate = 0;
  private inFlight: Promise<unknown> = Promise.resolve();
  private letGo: (() => void) | null = null;

  constructor(
    private readonly phone: TestPhone,
    private readonly random: Random,
    private readonly journal: Journal,
  ) {
    phone.network = (request, deliver) => this.carry(request, deliver);
  }

  get isHolding(): boolean {
    return this.letGo !== null;
  }

  /** Resolves once the backend has answered the latest request. */
  answered(): Promise<unknown> {
    return this.inFlight;
  }

  release(): void {
    this.letGo?.();
    this.letGo = null;
  }

  worsen(): void {
    this.faultRate = FAULT_RATE;
  }

  mend(): void {
    this.faultRate = 0;
    this.release();
  }

  private async carry(
    request: ApiRequest,
    deliver: () => Promise<ApiReply>,
  ): Promise<ApiReply> {
    const { chance, pick } = this.random;
    const fault = chance(this.faultRate)
      ? pick(['dropped', 'turned away', 'lost', 'lost', 'replaced', 'slow'])
      : null;
    if (fault) this.journal.faults++;
    if (fault === 'dropped') throw new Error('No signal');
    if (fault === 'turned away') return pick(WRONG_REPLIES);

    const reply = await (this.inFlight = deliver());
    this.journal.noteDelivery(this.phone, request, reply);
    if (fault === 'lost') throw new Error('Timed out');
    if (fault === 'replaced') return pick(WRONG_REPLIES);
    if (fault === 'slow') {
      await new Promise<void>((resolve) => (this.letGo = resolve));
    }
    return reply;
  }
}
