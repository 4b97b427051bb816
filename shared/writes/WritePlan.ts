import type { Instant } from '../helpers/dates/day';
import { Refusal } from '../helpers/errors/Refusal';
import type { Milli } from '../helpers/money/amount';
import { currencyDigits } from '../helpers/money/currency';
import { moneyFormatter } from '../helpers/money/formatMoney';
import { MODELS } from '../model/models';
import type { RecordOf, Resource } from '../model/records/resources';
import { changesOfRemoval, removalOf } from './removal';
import type {
  Change,
  RecordSource,
  WriteContext,
  WriteOutcome,
} from '../model/requests/write';

/** Collects what one write changes. Reads see the records as they were before it. */
export class WritePlan {
  readonly outcome: WriteOutcome = { changes: [], editedPaths: [] };
  readonly source: RecordSource;
  /** When the user made this write. */
  readonly at: Instant;
  readonly digits: number;

  constructor(
    readonly context: WriteContext,
    at: Instant,
  ) {
    this.source = context.source;
    this.at = at;
    this.digits = currencyDigits(context.source.user.currency);
  }

  async require<R extends Resource>(
    resource: R,
    id: string,
    field?: string,
  ): Promise<RecordOf[R]> {
    const record = await this.source.get(resource, id);
    if (record) return record;
    throw new Refusal('not_found', { field, detail: MODELS[resource].noun });
  }

  put<R extends Resource>(resource: R, record: RecordOf[R]): void {
    this.outcome.changes.push({ resource, id: record.id, record } as Change);
  }

  /** Removes a record, and does to the records that name it what their links say. */
  async remove<R extends Resource>(
    resource: R,
    record: RecordOf[R],
  ): Promise<void> {
    const removal = await removalOf(this.source, resource, record);
    for (const change of changesOfRemoval(removal))
      this.outcome.changes.push(change);
  }

  /** An amount as it reads in a refusal. */
  money(amount: Milli): string {
    return moneyFormatter(this.source.user.currency, 'en-US')(amount);
  }
}
