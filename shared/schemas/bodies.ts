import { z } from 'zod';
import { LIMITS } from '../limits';
import { isCurrency } from '../money/currency';
import * as kinds from '../records/kinds';
import * as field from './fields';

// No schema here has a top-level default: a patch must hold only what was sent.

const customer = z.object({
  name: field.requiredName('Name'),
  phone: field.orNull(field.shortText).optional(),
  email: field.orNull(field.emailOrEmpty).optional(),
  address: field.orNull(field.longText).optional(),
  notes: field.longText.optional(),
});

const note = z.object({
  orderId: field.id.nullish(),
  date: field.day,
  text: field.requiredText('Text'),
});

const catalogItem = z.object({
  type: field.oneOf(kinds.CATALOG_TYPES),
  kind: field.oneOf(kinds.DELIVERABLE_KINDS).nullish(),
  name: field.requiredName('Name'),
  price: field.amount,
  cost: field.amount.optional(),
  archived: field.flag.optional(),
});

const packageBody = z.object({
  name: field.requiredName('Name'),
  price: field.amount,
  items: field
    .listOf(
      z.object({ catalogItemId: field.id, qty: field.quantity }),
      LIMITS.lines,
      'items',
    )
    .refine((items) => items.length > 0, 'Add at least one item.'),
  archived: field.flag.optional(),
});

const documentLine = z.object({
  description: field.requiredText('Description'),
  qty: field.quantity,
  unitPrice: field.amount,
});

const orderLine = documentLine.extend({
  id: field.id.optional(),
  catalogItemId: field.id.nullable().default(null),
  unitCost: field.amount.default(0),
  delivered: field.flag.default(false),
});

const orderEvent = z
  .object({
    id: field.id.optional(),
    type: field.shortText.default(''),
    startsAt: field.instant,
    endsAt: field.instant.nullable().default(null),
    location: field.longText.default(''),
    assignedLineIds: field.listOf(field.id, LIMITS.lines, 'lines').default([]),
  })
  .refine(({ startsAt, endsAt }) => endsAt === null || endsAt > startsAt, {
    path: ['endsAt'],
    error: 'The end must be later than the start.',
  });

const order = z.object({
  customerId: z.guid('Choose a customer.').toLowerCase(),
  title: field.requiredName('Title'),
  date: field.day.optional(),
  discount: field.amount.optional(),
  notes: field.longText.optional(),
  lines: field.listOf(orderLine, LIMITS.lines, 'lines').optional(),
  events: field.listOf(orderEvent, LIMITS.events, 'events').optional(),
});

const expense = z.object({
  orderId: field.id.nullish(),
  amount: field.amount,
  category: field.requiredName('Category'),
  date: field.day,
  note: field.longText.optional(),
});

const document = z.object({
  issueDate: field.day,
  dueDate: field.day,
  lines: field
    .listOf(documentLine, LIMITS.lines, 'lines')
    .refine((lines) => lines.length > 0, 'Add at least one line.'),
  discount: field.amount.optional(),
  taxRate: field.taxRate.optional(),
  notes: field.longText.optional(),
  billTo: z
    .object({
      name: field.requiredName('Name'),
      address: field.orNull(field.longText).default(null),
    })
    .optional(),
});

const payment = z.object({
  kind: field.oneOf(kinds.PAYMENT_KINDS).optional(),
  amount: field.amount.refine((value) => value > 0, 'This must be above 0.'),
  date: field.day,
  method: field.oneOf(kinds.PAYMENT_METHODS).optional(),
  reference: field.orNull(field.shortText).optional(),
  credited: field.flag.optional(),
});

const album = z.object({ title: field.requiredName('Title') });

const LEAD_RANGE = 'A lead time is whole minutes, up to a year.';
const leads = field
  .listOf(
    z.int(LEAD_RANGE).min(0, LEAD_RANGE).max(LIMITS.leadMinutes, LEAD_RANGE),
    LIMITS.reminderLeads,
    'lead times',
  )
  .transform((minutes) => [...new Set(minutes)]);

const settings = z.object({
  businessName: field.shortText,
  businessAddress: field.longText,
  businessPhone: field.shortText,
  businessEmail: field.emailOrEmpty,
  taxId: field.shortText,
  paymentInstructions: field.longText,
  currency: field.shortText
    .toUpperCase()
    .refine(isCurrency, 'Use an ISO 4217 code, such as USD.'),
  defaultTaxRate: field.taxRate,
  reminderLeads: leads,
  dueReminderLeads: leads,
  theme: field.oneOf(kinds.THEMES),
});

export const CREATE_BODIES = {
  customers: customer,
  notes: note.extend({ customerId: field.id }),
  catalog: catalogItem,
  packages: packageBody,
  orders: order.extend({
    status: field.oneOf(['enquiry', 'booked']).optional(),
  }),
  expenses: expense,
  documents: document.extend({
    kind: field.oneOf(kinds.DOCUMENT_KINDS),
    orderId: field.id.nullish(),
    sourceQuotationId: field.id.nullish(),
  }),
  payments: payment.extend({ documentId: field.id }),
  albums: album.extend({ orderId: field.id }),
  'share-links': z.object({ albumId: field.id, expiresAt: field.instant }),
};

export const PATCH_BODIES = {
  me: settings.partial(),
  customers: customer.extend({ deletedAt: field.instant.nullable() }).partial(),
  notes: note.partial(),
  catalog: catalogItem.partial(),
  packages: packageBody.partial(),
  orders: order.extend({ status: field.oneOf(kinds.ORDER_STATUSES) }).partial(),
  expenses: expense.partial(),
  documents: document
    .extend({ status: field.oneOf(kinds.DOCUMENT_STATUSES) })
    .partial(),
  payments: payment.partial(),
  albums: album.partial(),
  'share-links': z.object({ revokedAt: field.instant.nullable() }).partial(),
};

type Creatable = keyof typeof CREATE_BODIES;
type Patchable = keyof typeof PATCH_BODIES;

/** What a client sends. */
export type CreateBody<R extends Creatable> = z.input<
  (typeof CREATE_BODIES)[R]
>;
export type PatchBody<R extends Patchable> = z.input<(typeof PATCH_BODIES)[R]>;

/** The same, once parsed. */
export type CreateInput<R extends Creatable> = z.output<
  (typeof CREATE_BODIES)[R]
>;
export type PatchInput<R extends Patchable> = z.output<
  (typeof PATCH_BODIES)[R]
>;
