import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
} from '@pbm/shared/rules/documents/documentNumber';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import type { Database } from '../../db/Database';
import {
  counterOf,
  holdersOf,
  numberAfter,
  readCounters,
  type Counter,
  type Numbered,
} from '../numbering';
import type { UndoLog } from './UndoLog';

/** Gives out the numbers of documents and credit notes in memory, from where the stored counters stand. */
export class ChangesetNumbers {
  private stored?: DocumentNumber[];
  private readonly highest = new Map<string, DocumentNumber>();
  /** By number, the records that got it here. They may have gone again. */
  private readonly holders = new Map<string, string[]>();

  constructor(
    private readonly db: Database,
    private readonly records: RecordSource,
    private readonly undo: UndoLog,
  ) {}

  /** The number that a record had before a restore, unless another has it by now. Otherwise the next. */
  async take(record: BillingDocument | Payment, earlier = ''): Promise<string> {
    const [resource, kind, day] =
      'issueDate' in record
        ? (['documents', record.kind, record.issueDate] as const)
        : (['payments', 'creditNote', record.date] as const);
    const text =
      (await this.takeAgain(resource, earlier)) ??
      (await this.takeNext({ kind, year: Number(day.slice(0, 4)) }));
    getOrAdd(this.holders, text, () => []).push(record.id);
    return text;
  }

  /** The highest number taken from each counter. */
  taken(): DocumentNumber[] {
    return [...this.highest.values()];
  }

  private async takeNext(counter: Counter): Promise<string> {
    this.stored ??= await readCounters(this.db, this.records.user.id);
    const number = numberAfter([...this.stored, ...this.taken()], counter);
    this.raise(number);
    return formatNumber(number);
  }

  private async takeAgain(
    resource: Numbered,
    text: string,
  ): Promise<string | undefined> {
    const number = parseNumber(text);
    if (!number) return undefined;
    this.raise(number);
    const stored = await holdersOf(
      this.db,
      this.records.user.id,
      resource,
      text,
    );
    for (const id of [...stored, ...(this.holders.get(text) ?? [])]) {
      const holder = await this.records.get(resource, id);
      if (holder?.number === text) return undefined;
    }
    return text;
  }

  /** Makes sure that the next number is above this one. */
  raise(number: DocumentNumber): void {
    const counter = counterOf(number);
    if (number.serial > (this.highest.get(counter)?.serial ?? 0))
      this.undo.set(this.highest, counter, number);
  }
}
