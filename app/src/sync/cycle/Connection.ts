import { Unreachable } from '../callApi';
import { isLoopback } from '../isLoopback';

/** Whether the server is within reach. The device's word counts only until the server has answered. */
export class Connection {
  private hasAnswered = false;
  private reports = 0;
  private readonly isLocal: boolean;

  constructor(
    serverUrl: string,
    private hasNetwork: boolean,
  ) {
    this.isLocal = isLoopback(serverUrl);
  }

  get online(): boolean {
    return this.hasNetwork || this.hasAnswered;
  }

  /** A server on this very device needs no network. */
  get isWorthTrying(): boolean {
    return this.online || this.isLocal;
  }

  /** Takes the device's word, and says whether it is news. */
  report(hasNetwork: boolean): boolean {
    if (hasNetwork === this.hasNetwork) return false;
    this.hasNetwork = hasNetwork;
    this.hasAnswered = false;
    this.reports++;
    return true;
  }

  /** Runs a cycle and learns from it, unless the network has changed meanwhile. */
  async watch(cycle: () => Promise<void>): Promise<void> {
    const { reports } = this;
    let hasAnswered = true;
    try {
      await cycle();
    } catch (error) {
      if (error instanceof Unreachable && !error.status) hasAnswered = false;
      throw error;
    } finally {
      if (reports === this.reports) this.hasAnswered = hasAnswered;
    }
  }
}
