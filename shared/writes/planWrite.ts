import type { z } from 'zod';
import { rememberChanges } from './activity/rememberChanges';
import { later } from '../helpers/dates/day';
import { Refusal } from '../helpers/errors/Refusal';
import { clashRules } from './merge/clashRecords';
import {
  loseDeletion,
  takesLaterEdit,
  takesUnseen,
} from './merge/deletionLoses';
import { isOvertakenBooking } from './merge/overtakenBooking';
import { PatchMerge } from './merge/PatchMerge';
import { settleDocument } from './merge/settleDocument';
import type { Values } from './merge/Spot';
import { checkTransfer } from './merge/transferInSight';
import { withoutGoneLinks } from './merge/withoutGoneLinks';
import { DEFAULTS, withWholeItems } from '../model/fillFields';
import { fieldsOf } from '../model/models';
import { followMerges } from './merge/followMerges';
import type { Resource } from '../model/records/resources';
import { dequal } from 'dequal';
import {
  CREATE_BODIES,
  PATCH_BODIES,
  type CreateInput,
  type PatchInput,
} from '../model/requests/bodies';
import { parseInput } from '../helpers/input/parseInput';
import { activityRules } from './activityRules';
import { albumRules, shareLinkRules } from './albumRules';
import { catalogRules, packageRules } from './catalogRules';
import { checkCurrency } from './checkCurrency';
import { checkDecimals } from '../rules/checkAmounts';
import { retaxCredits } from './creditNoteRules';
import { customerRules } from './customerRules';
import { documentRules } from './documentRules';
import { expenseRules } from './expenseRules';
import { logoRules } from './logoRules';
import { noteRules } from './noteRules';
import { orderRules } from './orderRules';
import { paymentRules } from './paymentRules';
import type { ResourceRules } from './ResourceRules';
import { updateSettings } from './settingsRules';
import type {
  Change,
  Write,
  WriteContext,
  WriteOutcome,
} from '../model/requests/write';
import { WritePlan } from './WritePlan';

const RULES: { [R in Resource]: ResourceRules<R> } = {
  customers: customerRules,
  notes: noteRules,
  catalog: catalogRules,
  packages: packageRules,
  orders: orderRules,
  expenses: expenseRules,
  documents: documentRules,
  payments: paymentRules,
  albums: albumRules,
  'share-links': shareLinkRules,
  logos: logoRules,
  clashes: clashRules,
  activity: activityRules,
};

function parseBody(plan: WritePlan, schema: z.ZodObject, write: Write): Values {
  const input = parseInput(schema, write.body);
  checkDecimals(write.resource, input, plan.digits);
  return withWholeItems(fieldsOf(write.resource), input, plan.context.newId);
}

const isStep = ({ resource }: Write, field: string): boolean =>
  fieldsOf(resource)[field]?.steps === true;

/** The fields of an update that stand against other devices' edits, or null when none does. */
async function standingPatch<R extends Write['resource']>(
  plan: WritePlan,
  resource: R,
  write: Write,
  current: Values,
): Promise<PatchInput<R> | null> {
  const patch = parseBody(plan, PATCH_BODIES[resource], write);
  const stands = await new PatchMerge(plan, write, current).standing(patch);
  return stands as PatchInput<R> | null;
}

/** Refuses another value for a field that only a create sets. An id's case and an instant's offset make no difference. */
function checkFixedFields(
  { resource, body }: Write,
  current: Record<string, unknown>,
): void {
  for (const [field, { setBy, schema }] of Object.entries(fieldsOf(resource))) {
    if (setBy !== 'create' || !(field in body)) continue;
    if (!dequal(schema.safeParse(body[field]).data, current[field])) {
      throw new Refusal('field_fixed', { field });
    }
  }
}

async function planDelete<R extends Resource>(
  plan: WritePlan,
  resource: R,
  write: Write,
): Promise<void> {
  const rules: ResourceRules<R> = RULES[resource];
  const { seen } = write;
  const current = await plan.source.get(resource, write.id);
  // What a merged customer had is the survivor's now, and nobody asked to delete that.
  if (!current || ('mergedInto' in current && current.mergedInto)) return;
  if (!seen && current.updatedAt > plan.at) return loseDeletion(plan, write);
  await (rules.remove
    ? rules.remove(plan, current)
    : plan.remove(resource, current));
  const loses = seen
    ? await takesUnseen(plan, seen.removes ?? {})
    : await takesLaterEdit(plan, resource, current);
  if (loses) await loseDeletion(plan, write);
}

async function planRecordWrite<R extends Resource>(
  plan: WritePlan,
  resource: R,
  write: Write,
): Promise<void> {
  const rules: ResourceRules<R> = RULES[resource];
  const { id, updatedAt } = write;
  const { imported } = plan.context;

  if (write.op === 'create') {
    const input = parseBody(plan, CREATE_BODIES[resource], write);
    const base = { id, createdAt: updatedAt, updatedAt, ...imported };
    // Not a spread, which is several times slower here: an import makes thousands.
    const values: object = Object.assign({}, DEFAULTS[resource], input, base);
    return rules.create(plan, values as CreateInput<R>);
  }

  if (write.op === 'delete') return planDelete(plan, resource, write);

  const current = await plan.require(resource, id);
  checkFixedFields(write, current);
  const patch = await standingPatch(plan, resource, write, current);
  if (!patch) return;
  const edited = {
    ...current,
    ...imported,
    updatedAt: later(current.updatedAt, updatedAt),
  };
  await rules.update(plan, edited, patch);
  // A step already taken is no edit. Any other field keeps its new time, even with the same value.
  const onlySteps = Object.keys(patch).every((name) => isStep(write, name));
  const unchanged = ({ record }: Change): boolean => dequal(record, edited);
  if (onlySteps && plan.outcome.changes.every(unchanged))
    plan.outcome.changes = [];
}

/**
 * Validates one write against an account's records and works out everything that it changes,
 * or throws a Refusal. It stores nothing: the backend commits the outcome, and a phone shows it
 * while the write waits. The caller has already passed over a create whose id is known.
 */
export async function planWrite(
  context: WriteContext,
  given: Write,
): Promise<WriteOutcome> {
  const plan = new WritePlan(context, given.updatedAt);
  // JSON drops an undefined field on the way to the backend, so a phone must not see it either.
  const sent = Object.entries(given.body).filter(
    ([, value]) => value !== undefined,
  );
  const { source } = context;
  let write = await followMerges(source, {
    ...given,
    body: Object.fromEntries(sent),
  });
  if (write.seen) {
    if (await isOvertakenBooking(source, write)) return plan.outcome;
    checkCurrency(write.seen, source.user);
    if (write.seen.transfer) await checkTransfer(source, write.seen.transfer);
    write = await withoutGoneLinks(source, write);
  }
  if (write.resource === 'me') {
    const patch = await standingPatch(plan, 'me', write, source.user);
    if (patch) await updateSettings(plan, patch);
  } else {
    await planRecordWrite(plan, write.resource, write);
    if (write.resource === 'documents' && write.op === 'update') {
      await settleDocument(plan, write);
      await retaxCredits(plan, write.id);
    }
    await rememberChanges(plan, given);
  }
  return plan.outcome;
}
