import type { Preview } from '../Preview';
import { download, type Download } from './download';

const ADDRESS_LIFE_MS = 8 * 60_000;
const CHECK_GAP_MS = 3000;

/** The conversation with the backend about one link. */
export class PreviewLink {
  private readonly address: string;
  private latest: Preview | undefined;
  private readAt = 0;
  private renewal: Promise<unknown> | undefined;

  constructor(
    token: string,
    private readonly onEnded: () => void,
  ) {
    this.address = `/view/${token}`;
  }

  /** Counts a view. */
  open(): Promise<Preview> {
    return this.read(this.address);
  }

  /** Notices that the link has ended. Without a connection, the album stays open. */
  check(): void {
    this.renewIfOlderThan(CHECK_GAP_MS).catch(() => undefined);
  }

  async image(page: number): Promise<Blob> {
    await this.renewIfOlderThan(ADDRESS_LIFE_MS);
    let reply = await this.requestImage(page);
    // A sleeping phone's clock can miss the address's end.
    if (reply.status === 403) {
      await this.renew();
      reply = await this.requestImage(page);
    }
    return this.bodyOf(reply);
  }

  private requestImage(page: number): Promise<Download> {
    // From the host that served this page, whichever name it was reached by.
    const { pathname, search } = new URL(this.latest?.pages[page]?.url ?? '');
    return download(pathname + search);
  }

  private async renewIfOlderThan(age: number): Promise<void> {
    if (Date.now() - this.readAt > age) await this.renew();
  }

  private renew(): Promise<unknown> {
    this.renewal ??= this.read(`${this.address}?renew=1`).finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  private async read(address: string): Promise<Preview> {
    const body = this.bodyOf(await download(address));
    this.latest = JSON.parse(await body.text()) as Preview;
    this.readAt = Date.now();
    return this.latest;
  }

  private bodyOf({ status, body }: Download): Blob {
    if (status === 410) this.onEnded();
    if (status !== 200) throw new Error(`The server answered ${status}`);
    return body;
  }
}
