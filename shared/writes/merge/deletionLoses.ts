import { Refusal } from '../../helpers/errors/Refusal';
import type { AnyRecord, Resource } from '../../model/records/resources';
import { lastEditWithin } from '../removal';
import type { RecordSource, Write } from '../../model/requests/write';
import type { WritePlan } from '../WritePlan';
import { keepClash } from './clashRecords';
import { formerDigestOf, countRemovals, digestOf } from './countRemovals';
import type { Values } from './Spot';

/** A merge edits no record that it moves, so whoever saw one under its former customer has seen it. */
async function formerDigests(
  source: RecordSource,
  resource: Resource,
  id: string,
): Promise<(string | null)[]> {
  const record: Values = { ...(await source.get(resource, id)) };
  const former =
    typeof record.customerId === 'string'
      ? await source.list('customers', 'mergedInto', record.customerId)
      : [];
  return former
    .map((each) => digestOf(resource, { ...record, customerId: each.id }))
    .concat(formerDigestOf(resource, record));
}

/** Whether the deletion that `plan` holds would take something that its user did not have in sight. */
export async function takesUnseen(
  { source, outcome }: WritePlan,
  counted: Record<string, string>,
): Promise<boolean> {
  const taken = await countRemovals(source, outcome.changes);
  for (const { resource, id } of outcome.changes) {
    if (!taken[id] || taken[id] === counted[id]) continue;
    const digests = await formerDigests(source, resource, id);
    if (!digests.includes(counted[id] ?? '')) return true;
  }
  return false;
}

/** The same for a script's deletion, which does not say what it saw and goes by its time. */
export async function takesLaterEdit(
  { source, outcome, at }: WritePlan,
  resource: Resource,
  record: AnyRecord,
): Promise<boolean> {
  // Hiding a customer destroys nothing, so only their own edits stand against it.
  const destroys = outcome.changes.some((change) => !change.record);
  return destroys && (await lastEditWithin(source, resource, record)) > at;
}

/** Drops all that a deletion had planned, and keeps it as a clash. */
export async function loseDeletion(
  plan: WritePlan,
  { resource, id, seen }: Write,
): Promise<void> {
  // The rest of its save may put something in the place of what it removes.
  if (seen?.isPart) throw new Refusal('changed_elsewhere');
  plan.outcome.changes = [];
  plan.outcome.editedPaths = [];
  await keepClash(plan, { kind: 'deletion', resource, recordId: id });
}
