import {
  orderBilling,
  type OrderBilling,
} from '@pbm/shared/rules/orders/orderBilling';
import type { DecimalsIn } from '@pbm/shared/model/records/decimals';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { notFound } from '../records/applyWrite';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { present } from './present';
import { idOf } from './requestInput';

const BILLING_DECIMALS: DecimalsIn<OrderBilling> = {
  agreed: 'amount',
  invoiced: 'amount',
  credited: 'amount',
  paid: 'amount',
  outstanding: 'amount',
  toInvoice: 'amount',
  overInvoiced: 'amount',
};

export function billingRoutes(services: Services): Router {
  return Router().get('/orders/:id/billing', async (request, response) => {
    const id = idOf(request, 'orders');
    const reply = await withOwnerSnapshot(
      services,
      ownerOf(request).id,
      async ({ records }) => {
        const order = await records.get('orders', id);
        if (!order) throw notFound('orders');
        const documents = await records.list('documents', 'orderId', id);
        const payments = await records.where(
          'payments',
          'documentId',
          documents.map((each) => each.id),
        );
        const billing = orderBilling(order, documents, payments, records.user);
        return present(records.user, billing, BILLING_DECIMALS);
      },
    );
    response.json(reply);
  });
}
