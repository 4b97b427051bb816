import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { parseNumber } from '@pbm/shared/rules/documents/documentNumber';
import { isOutdated } from '../cache/CacheStore';
import { callApi } from '../callApi';
import { isWaiting } from '../queue/QueuedSave';
import { waitingAgain, listLeftOut, uploadRecords } from '../recovery/putBack';
import { Download, type Pulled } from './Download';
import type { CycleParts } from './CycleParts';
import { shareLostEdits } from './shareLostEdits';
import { recordsAfter, storePull } from './storePull';
import { Upload } from './Upload';

const isRestored = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'cursor_unknown';

/** Push, then pull. It keeps no progress that a crash could not work out again. */
export class Cycle {
  download: Download | null = null;

  constructor(private readonly parts: CycleParts) {}

  async run(): Promise<void> {
    try {
      await this.pushThenPull();
    } catch (error) {
      if (!isRestored(error)) throw error;
      await this.recover();
    }
  }

  private async pushThenPull(): Promise<void> {
    const upload = new Upload(this.parts);
    try {
      await upload.run(() => this.pull());
      await this.pull();
    } finally {
      // Only the pull shows whether a refused payment was recorded elsewhere.
      upload.tell();
    }
    if (upload.fault) throw upload.fault;
    if (await shareLostEdits(this.parts)) await this.pull();
  }

  private async pull(): Promise<void> {
    const { local } = this.parts;
    const { manifest, hasWholeCache } = local;
    const canAdd = manifest && hasWholeCache && !isOutdated(manifest);
    const pulled = await this.fetch(
      canAdd ? manifest.cursor : null,
      local.newestCursor(),
    );
    await local.change(() => storePull(local, pulled));
    if (!local.hasWholeCache) await this.pull();
  }

  /** The old cursor is replaced last, so until then a restored backend refuses every write. */
  private async recover(): Promise<void> {
    const { local, transport } = this.parts;
    const given = local
      .pending()
      .flatMap(({ sent }) => Object.values(sent?.numbers ?? {}));
    const numbers = given
      .concat(local.manifest?.numbers ?? [])
      .filter(parseNumber);
    await callApi(transport, 'POST', '/numbering', { numbers });
    const found = await this.fetch(null);
    const { putBack, leftOut } = await uploadRecords(
      this.parts,
      recordsAfter(local, found),
    );
    const since = await new Download(found.cursor).finish(
      transport,
      undefined,
      () => {},
    );
    const changes = new Map([...found.changes, ...since.changes]);
    const pulled = { ...since, since: null, changes, putBack };
    pulled.numbers ??= found.numbers;
    await local.change(async () => {
      await listLeftOut(local, leftOut, recordsAfter(local, pulled));
      await local.queue.revise(local.pending(), waitingAgain);
      await storePull(local, pulled);
    });
    if (local.pending().some(isWaiting)) await this.pushThenPull();
  }

  private async fetch(since: string | null, known?: string): Promise<Pulled> {
    const { local, transport } = this.parts;
    const download =
      this.download?.since === since ? this.download : new Download(since);
    this.download = download;
    try {
      const pulled = await download.finish(transport, known, () =>
        local.onChange(),
      );
      this.download = null;
      return pulled;
    } catch (error) {
      if (isRestored(error)) this.download = null;
      throw error;
    }
  }
}
