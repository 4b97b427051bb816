import { z } from 'zod';
import { LIMITS } from '../helpers/limits';
import { ORDER_STATUSES } from './records/kinds';
import * as check from '../helpers/input/fields';
import type { Model } from './Field';
import * as field from './fieldTypes';
import { lineFields } from './lineFields';

const lines = field.listOf(
  {
    ...lineFields,
    catalogItemId: field.orNull(field.id),
    unitCost: { ...field.amount, default: 0 },
    delivered: { ...field.flag, default: false },
    /** The package that the line came from. A document shows its lines as one, under `lineId`. */
    fromPackage: field.orNull(
      field.objectOf({ lineId: field.id, name: field.name('Name') }),
    ),
  },
  { max: LIMITS.lines, noun: 'lines' },
);

const events = field.listOf(
  {
    id: field.itemId,
    type: { ...field.shortText, default: '' },
    startsAt: field.instant,
    endsAt: field.orNull(field.instant),
    /** Where it happens. While null, it reads in each phone's own zone. */
    timeZone: field.orNull(field.timeZone),
    location: { ...field.longText, default: '' },
    assignedLineIds: {
      ...field.fieldOf('json', check.listOf(check.id, LIMITS.lines, 'lines')),
      default: [],
    },
  },
  {
    max: LIMITS.events,
    noun: 'events',
    refine: (event) =>
      event.refine(({ startsAt, endsAt }) => !endsAt || endsAt > startsAt, {
        path: ['endsAt'],
        error: 'The end must be later than the start.',
      }),
  },
);

export const orders = {
  noun: 'order',
  fields: {
    ...field.baseFields,
    customerId: {
      ...field.linkTo('customers', 'remove'),
      schema: z.guid('Choose a customer.').toLowerCase(),
    },
    title: field.name('Title'),
    status: {
      ...field.oneOf(ORDER_STATUSES),
      atCreation: check.oneOf(['enquiry', 'booked']),
      default: 'enquiry',
      steps: true,
    },
    date: { ...field.day, optional: true },
    discount: { ...field.amount, default: 0 },
    /** While null, `taxTermsOf` works it out. */
    taxRate: field.orNull(field.taxRate),
    taxIncluded: { ...field.flag, optional: true, earlier: false },
    /** False for an order from 0.1.0, whose lines may not be the price that was agreed. */
    priceConfirmed: {
      ...field.flag,
      default: true,
      earlier: false,
      setBy: 'update',
    },
    notes: { ...field.longText, default: '' },
    lines: { ...lines, default: [] },
    events: { ...events, default: [] },
    importId: field.importId,
  },
} as const satisfies Model;
