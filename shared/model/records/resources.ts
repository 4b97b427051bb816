import type { Link, NamesWith, ValuesOf } from '../Field';
import { fieldsOf, RESOURCE_MODELS, type FieldsOf } from '../models';

export type Resource = keyof typeof RESOURCE_MODELS;
export type RecordOf = {
  [R in Resource]: ValuesOf<FieldsOf<R>>;
};
export type AnyRecord = RecordOf[Resource];

/** Parents come before their children. */
export const RESOURCES = Object.keys(RESOURCE_MODELS) as Resource[];

export const isTrace = (resource: Resource): boolean =>
  'isTrace' in RESOURCE_MODELS[resource];

type Links = {
  [R in Resource]: NamesWith<FieldsOf<R>, { link: { to: Resource } }>[];
};

export type LinkOf<R extends Resource> = Links[R][number] &
  Links[Resource][number];

/** The fields by which each resource's records are looked up. */
export const LINKS = Object.fromEntries(
  RESOURCES.map((resource) => [
    resource,
    Object.entries(fieldsOf(resource)).flatMap(([name, { link }]) =>
      link ? name : [],
    ),
  ]),
) as Links;

export interface Dependant extends Pick<Link, 'onDelete'> {
  resource: Resource;
  link: LinkOf<Resource>;
}

/** The links that lead to a record of `parent`. */
export const dependantsOf = (parent: Resource): Dependant[] =>
  RESOURCES.flatMap((resource) =>
    LINKS[resource].flatMap((link) => {
      const { to, onDelete } = fieldsOf(resource)[link]?.link ?? {};
      return to === parent && onDelete ? { resource, link, onDelete } : [];
    }),
  );
