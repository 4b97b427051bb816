import type { AnyRecord } from '@pbm/shared/model/records/resources';

type Fields = AnyRecord & Record<string, unknown>;

/** The fields that differ from the record before: one bit for each, then their values. */
type Row = [changed: number, ...values: unknown[]];

const MOST_FIELDS = 31;

function rowAfter(previous: Fields, record: Fields): Row | null {
  const fields = Object.keys(previous);
  const fits =
    fields.length <= MOST_FIELDS &&
    fields.length === Object.keys(record).length &&
    fields.every((field) => record[field] !== undefined);
  if (!fits) return null;
  const row: Row = [0];
  fields.forEach((field, bit) => {
    if (record[field] === previous[field]) return;
    row[0] |= 1 << bit;
    row.push(record[field]);
  });
  return row;
}

/** Records of one resource as a line of JSON. A record is whole only where its fields are new. */
export function encodeShelf(records: readonly AnyRecord[]): string {
  let shape: Fields | undefined;
  const rows = (records as Fields[]).map((record) => {
    const row = shape && rowAfter(shape, record);
    // A row follows the order of the fields in the last whole record.
    shape = row ? { ...shape, ...record } : record;
    return row ?? record;
  });
  return JSON.stringify(rows);
}

export function decodeShelf(line: string): AnyRecord[] {
  const rows = JSON.parse(line) as [Fields, ...(Fields | Row)[]];
  let [record] = rows;
  let fields: string[] = [];
  return rows.map((row) => {
    if (!Array.isArray(row)) {
      fields = Object.keys(row);
      return (record = row);
    }
    record = { ...record };
    let [changed] = row;
    let next = 1;
    for (const field of fields) {
      if (changed & 1) record[field] = row[next++];
      changed >>= 1;
    }
    return record;
  });
}
