import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
} from '@pbm/shared/rules/documents/documentNumber';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { RecordSource } from '@pbm/shared/model/requests/write';
import type { Database } from '../../db/Database';
import { counterOf, holdersOf, readCounters } from '../numbering';
import { entryOf } from './entryOf';
import type { UndoLog } from './UndoLog';

/** Gives out document numbers in memory, from where the stored counters stand. */
export class DraftNumbers {
  private readonly db: Database;
  private readonly records: RecordSource;
  private readonly undo: UndoLog;
  private stored?: DocumentNumber[];
  private readonly highest = new Map<string, DocumentNumber>();
  /** By number, the documents that got it here. They may have gone again. */
  private readonly holders = new Map<string, string[]>();

  constructor(db: Database, records: RecordSource, undo: UndoLog) {
    this.db = db;
    this.records = records;
    this.undo = undo;
  }

  /** The number that a document had before a restore, unless another has it by now. Otherwise the next. */
  async take(document: BillingDocument, earlier = ''): Promise<string> {
    const text =
      (await this.takeAgain(earlier)) ?? (await this.takeNext(document));
    entryOf(this.holders, text, () => []).push(document.id);
    return text;
  }

  /** The highest number taken from each counter. */
  taken(): DocumentNumber[] {
    return [...this.highest.values()];
  }

  private async takeNext({
    kind,
    issueDate,
  }: BillingDocument): Promise<string> {
    this.stored ??= await readCounters(this.db, this.records.user.id);
    const year = Number(issueDate.slice(0, 4));
    const serials = [...this.stored, ...this.taken()]
      .filter((each) => each.kind === kind && each.year === year)
      .map(({ serial }) => serial);
    const number = { kind, year, serial: Math.max(0, ...serials) + 1 };
    this.raise(number);
    return formatNumber(number);
  }

  private async takeAgain(text: string): Promise<string | undefined> {
    const number = parseNumber(text);
    if (!number) return undefined;
    this.raise(number);
    const stored = await holdersOf(this.db, this.records.user.id, text);
    for (const id of [...stored, ...(this.holders.get(text) ?? [])]) {
      const holder = await this.records.get('documents', id);
      if (holder?.number === text) return undefined;
    }
    return text;
  }

  private raise(number: DocumentNumber): void {
    const counter = counterOf(number);
    if (number.serial > (this.highest.get(counter)?.serial ?? 0))
      this.undo.set(this.highest, counter, number);
  }
}
