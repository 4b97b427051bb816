import type { z } from 'zod';
import { later } from '../dates/day';
import { Refusal } from '../errors/Refusal';
import type { Resource } from '../records/resources';
import { dequal } from 'dequal';
import {
  CREATE_BODIES,
  PATCH_BODIES,
  type CreateInput,
  type PatchInput,
} from '../schemas/bodies';
import { parseInput } from '../schemas/parseInput';
import { albumRules, shareLinkRules } from './albumRules';
import { catalogRules, packageRules } from './catalogRules';
import { checkDecimals } from './checkAmounts';
import { customerRules } from './customerRules';
import { documentRules } from './documentRules';
import { expenseRules } from './expenseRules';
import { lastEditWithin } from './lastEditWithin';
import { noteRules } from './noteRules';
import { orderRules } from './orderRules';
import { paymentRules } from './paymentRules';
import type { ResourceRules } from './ResourceRules';
import { updateSettings } from './settingsRules';
import type { Change, Write, WriteContext, WriteOutcome } from './write';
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
};

// These follow their own transitions, not the clock.
const UNTIMED_FIELDS = ['status', 'revokedAt'];

function parseBody(plan: WritePlan, schema: z.ZodObject, write: Write): object {
  const input = parseInput(schema, write.body);
  checkDecimals(input, plan.digits);
  return input;
}

/** The fields of a patch that win, or null when none does. */
function winningFields<R extends Write['resource']>(
  plan: WritePlan,
  resource: R,
  write: Write,
): PatchInput<R> | null {
  const { fieldWins = () => true } = plan.context;
  const won = Object.entries(
    parseBody(plan, PATCH_BODIES[resource], write),
  ).filter(([field]) => UNTIMED_FIELDS.includes(field) || fieldWins(field));
  plan.outcome.editedFields = won.map(([field]) => field);
  return won.length ? (Object.fromEntries(won) as PatchInput<R>) : null;
}

/** Whether a body gives a fixed field another value. An id's case and an instant's offset make no difference. */
function changesFixed(
  resource: Resource,
  field: string,
  given: unknown,
  current: unknown,
): boolean {
  const shape: Record<string, z.ZodType> = CREATE_BODIES[resource].shape;
  return shape[field]?.safeParse(given).data !== current;
}

async function planDelete<R extends Resource>(
  plan: WritePlan,
  resource: R,
  id: string,
): Promise<void> {
  const rules: ResourceRules<R> = RULES[resource];
  const { source, outcome, at } = plan;
  const current = await source.get(resource, id);
  if (!current || current.updatedAt > at) return;
  if (!rules.remove) return plan.remove(resource, id);
  await rules.remove(plan, current);
  // Hiding a customer destroys nothing, so only their own edits stand against it.
  const destroys = outcome.changes.some(({ record }) => !record);
  if (destroys && (await lastEditWithin(source, resource, current)) > at) {
    outcome.changes = [];
  }
}

async function planRecordWrite<R extends Resource>(
  plan: WritePlan,
  resource: R,
  write: Write,
): Promise<void> {
  const rules: ResourceRules<R> = RULES[resource];
  const { id, updatedAt } = write;

  if (write.op === 'create') {
    const input = parseBody(plan, CREATE_BODIES[resource], write);
    const base = { id, createdAt: updatedAt, updatedAt };
    return rules.create(plan, { ...(input as CreateInput<R>), ...base });
  }

  if (write.op === 'delete') return planDelete(plan, resource, id);

  const current = await plan.require(resource, id);
  const field = rules.fixed?.find(
    (name) =>
      name in write.body &&
      changesFixed(resource, name, write.body[name], current[name]),
  );
  if (field) throw new Refusal('field_fixed', { field });
  const patch = winningFields(plan, resource, write);
  if (!patch) return;
  const edited = { ...current, updatedAt: later(current.updatedAt, updatedAt) };
  await rules.update(plan, edited, patch);
  // A step already taken is no edit. Any other field keeps its new stamp, even with the same value.
  const isStep = Object.keys(patch).every((name) =>
    UNTIMED_FIELDS.includes(name),
  );
  const unchanged = ({ record }: Change): boolean => dequal(record, edited);
  if (isStep && plan.outcome.changes.every(unchanged))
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
  const write = { ...given, body: Object.fromEntries(sent) };
  if (write.resource === 'me') {
    const patch = winningFields(plan, 'me', write);
    if (patch) await updateSettings(plan, patch);
  } else {
    await planRecordWrite(plan, write.resource, write);
  }
  return plan.outcome;
}
