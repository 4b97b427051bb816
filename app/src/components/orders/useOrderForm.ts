import { longText, requiredName } from '@pbm/shared/helpers/input/fields';
import type { Order, OrderLine } from '@pbm/shared/model/records/types';
import { CREATE_BODIES } from '@pbm/shared/model/requests/bodies';
import type { TaxTerms } from '@pbm/shared/rules/documents/documentTotal';
import type { OrderCopy } from '@pbm/shared/rules/orders/copyOrder';
import { router } from 'expo-router';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import type { EditForm } from '@/hooks/useEditForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/platform/newId';
import type { Edit } from '@/sync/StudioSync';
import { typedLineShape } from '../documents/typedLines';
import {
  amountText,
  optionalAmount,
  typedDay,
  typedRate,
} from '../forms/typedValues';
import { eventAsTyped, typedEvent } from './typedEvents';
import { orderLineAsTyped } from './typedOrderLines';
import { useAttachOffer } from './useAttachOffer';
import { useMovedShoot } from './useMovedShoot';

/** What the form opens with. */
export interface OrderStart extends TaxTerms {
  /** The order to edit. */
  order?: Order;
  copy?: OrderCopy;
  /** Whether it starts on a new customer, or on `customerId`. */
  who: 'new' | 'known';
  customerId: string;
}

const typedCustomer = z.discriminatedUnion('who', [
  z.object({
    who: z.literal('known'),
    customerId: z.string().min(1, 'Choose a customer.'),
  }),
  z.object({
    who: z.literal('new'),
    ...CREATE_BODIES.customers.pick({ name: true, phone: true, email: true })
      .shape,
  }),
]);

export function useOrderForm(start: OrderStart): EditForm<FieldValues, object> {
  const { order, copy, who, customerId, taxRate, taxIncluded } = start;
  const { digits } = useMoney();
  const today = useToday();
  const goBack = useGoBack();
  const askAboutDates = useMovedShoot(order);
  const offerInvoices = useAttachOffer();
  const [newCustomerId] = useState(newId);
  const given = order ?? copy;

  const customer = typedCustomer.transform((typed) => {
    if (typed.who === 'known') return { customerId: typed.customerId };
    const { name, phone, email } = typed;
    const needs: Edit[] = [
      {
        op: 'create',
        resource: 'customers',
        id: newCustomerId,
        body: { name, phone, email },
      },
    ];
    return { customerId: newCustomerId, needs };
  });
  const line = z.object({
    ...typedLineShape(digits),
    catalogItemId: z.string().nullable(),
    unitCost: optionalAmount(digits),
    delivered: z.boolean(),
    fromPackage: z.custom<OrderLine['fromPackage']>(),
  });
  const rest = z.object({
    title: requiredName('Title'),
    status: z.enum(['enquiry', 'booked']).optional(),
    date: typedDay,
    lines: z.array(line),
    discount: optionalAmount(digits),
    taxRate: typedRate,
    events: z.array(typedEvent),
    notes: longText,
  });
  const schema = z.intersection(customer, rest);

  return useRecordForm<'orders', FieldValues, z.output<typeof schema>>({
    resource: 'orders',
    id: order?.id,
    origin: { taxIncluded },
    schema,
    defaults: {
      who,
      customerId,
      name: '',
      phone: '',
      email: '',
      title: given?.title ?? '',
      ...(!order && { status: copy?.status ?? 'enquiry' }),
      date: order?.date ?? today,
      lines: given?.lines.map((each) => orderLineAsTyped(each, digits)) ?? [],
      discount: given?.discount ? amountText(given.discount, digits) : '',
      taxRate: amountText(taxRate, 0),
      events: given?.events.map(eventAsTyped) ?? [],
      notes: order?.notes ?? '',
    },
    alsoSave: (body, id) =>
      order ? askAboutDates(body.events) : offerInvoices(body.customerId, id),
    onSaved: (id) => (order ? goBack() : router.replace(`/orders/${id}`)),
  });
}
