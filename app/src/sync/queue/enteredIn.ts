import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { fieldsOf } from '@pbm/shared/model/models';
import type { Write } from '@pbm/shared/model/requests/write';
import { seenItems } from '@pbm/shared/writes/merge/seenValues';
import {
  hasItems,
  type Values,
  type Item,
} from '@pbm/shared/writes/merge/Spot';
import { parsedBody } from '@pbm/shared/writes/merge/withWhatWasSeen';

/** Nothing, for a write of an earlier release that today's rules cannot read. */
export function enteredIn(write: Write): Values {
  try {
    return parsedBody(write);
  } catch (error) {
    if (error instanceof Refusal) return {};
    throw error;
  }
}

/** `record` with the values that `write` replaced put back: what its user first had in sight. */
export function beforeWrite(record: Values, write: Write): Values {
  const seen = write.seen?.values ?? {};
  const fields = fieldsOf(write.resource);
  const before = { ...record };
  for (const [name, value] of Object.entries(enteredIn(write))) {
    if (!(name in seen)) continue;
    before[name] = hasItems(fields[name])
      ? seenItems(seen, name, value as Item[])
      : seen[name];
  }
  return before;
}
