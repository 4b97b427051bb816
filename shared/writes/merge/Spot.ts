import type { Field } from '../../model/Field';

export type Values = Record<string, unknown>;
export type Item = Values & { id: string };

/** The unit that two devices can clash over: a field, an item of a list, or one field (`part`) of an item. */
export interface Spot {
  field: string;
  itemId?: string | null;
  part?: string | null;
}

/** Such as `notes`, or `lines/<id>/qty`. */
export const pathOf = ({ field, itemId, part }: Spot): string =>
  [field, itemId, part].filter(Boolean).join('/');

/** Whether a field is a list whose items are told apart by their ids. */
export const hasItems = (field: Field | undefined): boolean =>
  Boolean(field?.list && field.parts?.id);

export const byId = (items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

export function withoutId({ id: _, ...parts }: Values): Values {
  return parts;
}
