import type { EnteredPricing } from '@pbm/shared/rules/documents/composeDocument';
import type { Composition } from '@pbm/shared/rules/documents/composition';
import type { EnteredDocument } from '@pbm/shared/rules/documents/saveDocument';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import {
  longText,
  requiredName,
  requiredText,
  shortText,
} from '@pbm/shared/helpers/input/fields';
import type { BillTo } from '@pbm/shared/model/records/types';
import { haveSameName } from '@pbm/shared/rules/people/payers';
import { z } from 'zod';
import { newId } from '@/platform/newId';
import {
  amountText,
  optionalAmount,
  typedAmount,
  typedDay,
  typedRate,
} from '../forms/typedValues';
import {
  instalmentAsTyped,
  readShare,
  typedInstalment,
  type Anchors,
  type ShareUnit,
  type TypedInstalment,
} from './typedInstalments';
import {
  blankLine,
  lineAsTyped,
  readPricing,
  typedLineShape,
  type TypedLine,
} from './typedLines';

export type TypedDocumentLine = TypedLine & { contents: string };

export interface TypedDocument {
  /** `lines` bills the lines. The others bill the part that the field of that name holds. */
  scope: 'lines' | ShareUnit;
  percent: string;
  amount: string;
  partLine: { id: string; description: string };
  lines: TypedDocumentLine[];
  discount: string;
  taxRate: string;
  issueDate: string;
  dueDate: string;
  instalments: TypedInstalment[];
  notes: string;
  terms: string;
  reference: string;
  billTo: { name: string; address: string; taxId: string };
}

const USUAL_RETAINER = '30';

export const blankDocumentLine = (): TypedDocumentLine => ({
  ...blankLine(),
  contents: '',
});

export const billToAsTyped = ({
  name,
  address,
  taxId,
}: BillTo): TypedDocument['billTo'] => ({
  name,
  address: address ?? '',
  taxId: taxId ?? '',
});

export function documentAsTyped(
  { content, covers, orderTitle }: Composition,
  digits: number,
): TypedDocument {
  const { lines, discount, billTo } = content;
  const partName = covers === 'rest' ? 'Part payment' : 'Retainer';
  return {
    scope: 'lines',
    percent: USUAL_RETAINER,
    amount: '',
    partLine: { id: newId(), description: `${partName}: ${orderTitle}` },
    lines: lines.length
      ? lines.map((line) => ({ ...line, ...lineAsTyped(line, digits) }))
      : [blankDocumentLine()],
    discount: discount ? amountText(discount, digits) : '',
    taxRate: amountText(content.taxRate, 0),
    issueDate: content.issueDate,
    dueDate: content.dueDate,
    instalments: content.instalments.map((each) =>
      instalmentAsTyped(each, digits),
    ),
    notes: content.notes,
    terms: content.terms,
    reference: content.reference ?? '',
    billTo: billToAsTyped(billTo),
  };
}

const inMilli = (typed: z.ZodType<string, string>): z.ZodType<number, string> =>
  typed.transform((decimal) => parseDecimal(decimal) ?? 0);

const orNull = (text: z.ZodString): z.ZodType<string | null, string> =>
  text.transform((value) => value || null);

/** The fields that the chosen scope hides are not read. */
export function documentSchema(
  digits: number,
  anchors: Anchors,
  opened: BillTo,
): z.ZodType<EnteredDocument, TypedDocument> {
  const common = z.object({
    percent: z.string(),
    amount: z.string(),
    taxRate: inMilli(typedRate),
    issueDate: typedDay,
    dueDate: typedDay,
    instalments: z.array(typedInstalment(digits, anchors)),
    notes: longText,
    terms: longText,
    reference: orNull(shortText),
    billTo: z
      .object({
        name: requiredName('Name'),
        address: orNull(longText),
        taxId: orNull(shortText),
      })
      // With another name it is another payer, and the rules work out who.
      .transform((typed) => ({
        ...typed,
        party: haveSameName(typed, opened) ? opened.party : null,
      })),
  });
  const byLines = common.extend({
    scope: z.literal('lines'),
    partLine: z.custom<TypedDocument['partLine']>(),
    lines: z.array(
      z.object({
        ...typedLineShape(digits),
        unitPrice: inMilli(typedAmount(digits)),
        contents: longText,
      }),
    ),
    discount: inMilli(optionalAmount(digits)),
  });
  const byPart = common.extend({
    scope: z.enum(['percent', 'amount']),
    partLine: z.object({
      id: z.string(),
      description: requiredText('Description'),
    }),
    lines: z.custom<TypedDocumentLine[]>().transform(() => []),
    discount: z.string().transform(() => 0),
  });
  return z
    .discriminatedUnion('scope', [byLines, byPart])
    .transform((read, context): EnteredDocument => {
      if (read.scope === 'lines') return read;
      const share = readShare(read.scope, read[read.scope], digits);
      if (!('problem' in share)) {
        return { ...read, part: { ...share, ...read.partLine } };
      }
      const path = [read.scope];
      context.addIssue({ code: 'custom', path, message: share.problem });
      return z.NEVER;
    });
}

/** The prices as far as they can be read, for live figures. Null when they are too large. */
export function readEntered(
  typed: TypedDocument,
  digits: number,
): EnteredPricing | null {
  const priced = readPricing(typed, digits);
  if (!priced || typed.scope === 'lines') return priced;
  const share = readShare(typed.scope, typed[typed.scope], digits);
  const part = 'problem' in share ? { amount: 0 } : share;
  return { ...priced, part: { ...part, ...typed.partLine } };
}
