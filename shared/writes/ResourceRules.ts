import type { RecordOf, Resource } from '../model/records/resources';
import type { CreateInput, PatchInput } from '../model/requests/bodies';
import type { WritePlan } from './WritePlan';

/** What is particular to writing one resource. Each step refuses, or adds changes to the plan. */
export interface ResourceRules<R extends Resource> {
  create(plan: WritePlan, input: CreateInput<R>): Promise<void> | void;
  /** `patch` holds only the fields that won, and `current` already has its new `updatedAt`. */
  update(
    plan: WritePlan,
    current: RecordOf[R],
    patch: PatchInput<R>,
  ): Promise<void> | void;
  /** Left out, the record is removed as its model says. */
  remove?(plan: WritePlan, current: RecordOf[R]): Promise<void> | void;
}
