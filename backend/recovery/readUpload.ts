import type { Resource, RecordOf } from '@pbm/shared/model/records/resources';
import type { Change } from '@pbm/shared/model/requests/write';
import type { Values } from '@pbm/shared/writes/merge/Spot';
import type { Field, Fields } from '@pbm/shared/model/Field';
import { completeRecord } from '@pbm/shared/model/fillFields';
import { forEachModel, type ModelName } from '@pbm/shared/model/models';
import { RECOVERY_DIGITS } from '@pbm/shared/model/requests/recovery';
import { recordToWire } from '@pbm/shared/model/records/wire';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { z } from 'zod';
import { keyOf } from '../records/storeChanges';

function wholeValue({ schema, parts, list, nullable }: Field): z.ZodType {
  if (!parts) return schema;
  const value = list
    ? z.array(wholeObject(parts)).max(list.max)
    : wholeObject(parts);
  return nullable ? value.nullable() : value;
}

// Unlike a request body, it has the fields that only the rules set.
const wholeObject = (fields: Fields): z.ZodObject =>
  z.object(
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, wholeValue(field)]),
    ),
  );

const WHOLE_RECORDS = forEachModel(wholeObject) as Record<
  ModelName,
  z.ZodObject
>;

/** An uploaded record as it is stored. A field that the device's release lacks keeps its `current` value. */
export const readUpload = (
  model: ModelName,
  id: string,
  uploaded: object,
  current: object = {},
): Values =>
  parseInput(WHOLE_RECORDS[model], {
    ...recordToWire(model, completeRecord(model, current), RECOVERY_DIGITS),
    ...uploaded,
    id,
  });

/** Finds the device's copy of a record, if it uploaded one. */
export type Uploads = <R extends Resource>(
  resource: R,
  id: string,
) => RecordOf[R] | undefined;

export function uploadsIn(changes: readonly Change[]): Uploads {
  const records = new Map(
    changes.map((each) => [keyOf(each), each.record ?? undefined]),
  );
  return ((resource, id) => records.get(keyOf({ resource, id }))) as Uploads;
}
