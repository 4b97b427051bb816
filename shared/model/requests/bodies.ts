import type { z } from 'zod';
import {
  createBody,
  patchBody,
  type BodyOf,
  type CreateShape,
  type PatchShape,
} from '../bodyShapes';
import type { NamesWith, Only, ValuesOf } from '../Field';
import { forEachModel, type FieldsOf, type ModelName } from '../models';
import type { RecordOf, Resource } from '../records/resources';

export const CREATE_BODIES = forEachModel(createBody) as {
  [R in Resource]: BodyOf<CreateShape<FieldsOf<R>>>;
};

export const PATCH_BODIES = forEachModel(patchBody) as {
  [M in ModelName]: BodyOf<PatchShape<FieldsOf<M>>>;
};

/** What a client sends. */
export type CreateBody<R extends Resource> = z.input<(typeof CREATE_BODIES)[R]>;
export type PatchBody<M extends ModelName> = z.input<(typeof PATCH_BODIES)[M]>;

/** The fields that a create's rules must work out: those with no default that a client may or must leave out. */
type LeftToRules<F> = Exclude<
  NamesWith<F, { optional: true } | { setBy: 'update' | 'rules' }>,
  NamesWith<F, { default: unknown }> | 'id' | 'createdAt' | 'updatedAt'
>;

type CreateInputs = {
  [R in Resource]: Omit<RecordOf[R], LeftToRules<FieldsOf<R>>> &
    Partial<Only<RecordOf[R], NamesWith<FieldsOf<R>, { optional: true }>>>;
};
type PatchInputs = {
  [M in ModelName]: Partial<
    Only<ValuesOf<FieldsOf<M>>, keyof PatchShape<FieldsOf<M>>>
  >;
};

/** What the rules are given: the body parsed, a create's defaults filled in, and every item with an id. */
export type CreateInput<R extends Resource> = CreateInputs[R];
export type PatchInput<M extends ModelName> = PatchInputs[M];
