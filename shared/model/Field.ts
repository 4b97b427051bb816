import type { z } from 'zod';

/** What a field holds. It decides the column's type, and whether the wire carries a decimal. */
export type FieldKind =
  | 'text'
  | 'flag'
  | 'id'
  | 'day'
  | 'instant'
  | 'integer'
  | 'wideInteger'
  | 'amount'
  | 'rate'
  | 'json';

export interface Link {
  to: string;
  /** What becomes of this record when the one that it names is deleted. */
  onDelete: 'remove' | 'unlink';
}

export interface Field {
  kind: FieldKind;
  /** Checks a value as the REST API takes it, and gives it as it is stored. */
  schema: z.ZodType;
  nullable?: true;
  /** The fields of an object, or of each item of a list. Items with an `id` field are told apart by it. */
  parts?: Fields;
  /** A list's limit, and what its items are called in a refusal. */
  list?: { max: number; noun: string };
  /** Taken where a create leaves the field out. */
  default?: unknown;
  /** A create may leave the field out, and the resource's rules then work it out. */
  optional?: true;
  /** The value in records that were stored before the field existed, where that is not the default. */
  earlier?: unknown;
  /** Left out, a client sets the field in a create or an update. `rules` means that no client does. */
  setBy?: 'create' | 'update' | 'rules';
  /** Narrows what a create may send. */
  atCreation?: z.ZodType;
  /** The field follows its own transitions, whatever the time of an edit. */
  steps?: true;
  /** Records are looked up by this field, which holds another record's id. */
  link?: Link;
}

export type Fields = Readonly<Record<string, Field>>;

/** All that is known of a resource apart from its rules. Types, bodies, tables and the wire format follow from it. */
export interface Model {
  noun: string;
  /** Its records only tell of others. They are nobody's work, and never stand in a deletion's way. */
  isTrace?: true;
  fields: Fields;
}

type OrNull<F, Value> = F extends { nullable: true } ? Value | null : Value;

export type ValueOf<F extends Field> = F extends {
  parts: infer Parts extends Fields;
}
  ? F extends { list: object }
    ? ValuesOf<Parts>[]
    : OrNull<F, ValuesOf<Parts>>
  : z.output<F['schema']>;

export type ValuesOf<F extends Fields> = {
  -readonly [Name in keyof F]: ValueOf<F[Name]>;
};

/** The names of the fields that have a trait, such as `{ steps: true }`. */
export type NamesWith<F, Trait> = {
  [Name in keyof F]: F[Name] extends Trait ? Name : never;
}[keyof F];

export type Only<T, Names> = Pick<T, Names & keyof T>;
