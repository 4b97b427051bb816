import { account } from './account';
import { activity } from './activity';
import { albums } from './albums';
import { catalog } from './catalog';
import { clashes } from './clashes';
import { customers } from './customers';
import { documents } from './documents';
import { expenses } from './expenses';
import type { Fields } from './Field';
import { logos } from './logos';
import { notes } from './notes';
import { orders } from './orders';
import { packages } from './packages';
import { payments } from './payments';
import { shareLinks } from './shareLinks';

/** Every resource under its name in the REST API. Parents come before their children. */
export const RESOURCE_MODELS = {
  customers,
  catalog,
  packages,
  orders,
  notes,
  expenses,
  documents,
  payments,
  albums,
  'share-links': shareLinks,
  logos,
  clashes,
  activity,
};

/** The resources, and the account's settings as `me`. */
export const MODELS = { ...RESOURCE_MODELS, me: account };

export type ModelName = keyof typeof MODELS;
export type FieldsOf<M extends ModelName> = (typeof MODELS)[M]['fields'];

/** A model's fields, for code that treats every resource alike. */
export const fieldsOf = (model: ModelName): Fields => MODELS[model].fields;

/** One value for each model. The caller names the type that they make up. */
export const forEachModel = (
  valueOf: (fields: Fields) => unknown,
): Record<ModelName, unknown> =>
  Object.fromEntries(
    Object.entries(MODELS).map(([name, { fields }]) => [name, valueOf(fields)]),
  ) as Record<ModelName, unknown>;
