import { dequal } from 'dequal';
import { z } from 'zod';
import { later } from '../../helpers/dates/day';
import type { Field } from '../../model/Field';
import { fieldsOf, type ModelName } from '../../model/models';
import type {
  WriteContext,
  EditTimes,
  Write,
} from '../../model/requests/write';
import { WritePlan } from '../WritePlan';
import type { Clash } from './clashRecords';
import { PatchMerge } from './PatchMerge';
import { seenValues } from './seenValues';
import type { Values } from './Spot';

/** Of two values that nobody typed. A status only moves forward, and its values are listed in that order. */
export function furthest<T>(field: Field | undefined, mine: T, theirs: T): T {
  const steps: unknown[] =
    field?.schema instanceof z.ZodEnum ? field.schema.options : [];
  return steps.indexOf(mine) > steps.indexOf(theirs) ? mine : theirs || mine;
}

/** `was` is left out where the two had no version in common. */
export interface RecordVersions<T = Values> {
  was?: Values;
  mine: T;
  theirs: T;
}

/** Two whole versions of a record as one. What a user entered in `mine` is merged as the one update that would have made it. */
export async function mergeVersions<T extends Values>(
  context: WriteContext,
  resource: ModelName,
  { was, mine, theirs }: RecordVersions<T>,
): Promise<{ merged: T; clashes: Clash[] }> {
  const fields = fieldsOf(resource);
  const [id, updatedAt] = [String(mine.id), String(mine.updatedAt)];
  const patch: Values = {};
  const editTimes: EditTimes = {};
  const merged: Values = { ...theirs };
  for (const [name, field] of Object.entries(fields)) {
    if (dequal(mine[name], was?.[name]) || dequal(mine[name], theirs[name]))
      continue;
    if (!field.setBy && !field.steps) patch[name] = mine[name];
    else if (dequal(theirs[name], was?.[name])) merged[name] = mine[name];
    else merged[name] = furthest(field, mine[name], theirs[name]);
    editTimes[name] = String(theirs.updatedAt);
  }
  const seen = { values: was && seenValues(fields, was, patch) };
  const write: Write = {
    op: 'update',
    resource,
    id,
    body: patch,
    updatedAt,
    seen,
  };
  const plan = new WritePlan({ ...context, editTimes }, updatedAt);
  Object.assign(
    merged,
    await new PatchMerge(plan, write, theirs).standing(patch),
  );
  merged.updatedAt = later(updatedAt, String(theirs.updatedAt));
  const clashes = plan.outcome.changes.flatMap(({ record }) => record ?? []);
  return { merged: merged as T, clashes: clashes as Clash[] };
}
