// A field's name says whether it holds an amount, in every record and reply.
const AMOUNT_FIELDS = [
  'amount',
  'balance',
  'billed',
  'change',
  'closing',
  'cost',
  'discount',
  'opening',
  'outstanding',
  'overdue',
  'paid',
  'price',
  'total',
  'unitCost',
  'unitPrice',
  'unsent',
] as const;
const RATE_FIELDS = ['taxRate', 'defaultTaxRate'] as const;

export type DecimalField =
  (typeof AMOUNT_FIELDS)[number] | (typeof RATE_FIELDS)[number];
export type DecimalKind = 'amount' | 'rate';

const KINDS = new Map<string, DecimalKind>([
  ...AMOUNT_FIELDS.map((field) => [field, 'amount'] as const),
  ...RATE_FIELDS.map((field) => [field, 'rate'] as const),
]);

export const decimalKindOf = (field: string): DecimalKind | undefined =>
  KINDS.get(field);

/** A deep copy of `value` with every amount and tax rate passed through `convert`. */
export function mapDecimals(
  value: unknown,
  convert: (decimal: unknown, kind: DecimalKind) => unknown,
): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return value.map((item) => mapDecimals(item, convert));
  }
  const copy: Record<string, unknown> = { ...value };
  for (const field in copy) {
    const inner = copy[field];
    if (inner === null || inner === undefined) continue;
    const kind = KINDS.get(field);
    copy[field] = kind ? convert(inner, kind) : mapDecimals(inner, convert);
  }
  return copy;
}
