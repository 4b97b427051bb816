import { readableLines } from '@pbm/shared/views/history/readableLines';
import { lineText } from '@pbm/shared/views/history/lineText';
import { toInstant, utcDay } from '@pbm/shared/helpers/dates/day';
import { customerHistory } from '@pbm/shared/views/history/customerHistory';
import type { CustomerRecords } from '@pbm/shared/rules/standing/customerFigures';
import { customerStatement } from '@pbm/shared/views/history/customerStatement';
import { customerTotals } from '@pbm/shared/views/history/customerTotals';
import { flattenEntry } from '@pbm/shared/views/history/flattenEntry';
import {
  HISTORY_DECIMALS,
  STATEMENT_DECIMALS,
} from '@pbm/shared/views/history/replyDecimals';
import { survivorIdOf } from '@pbm/shared/rules/people/survivorOf';
import * as field from '@pbm/shared/helpers/input/fields';
import { Router, type Request } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import type { AccountRecords } from '../records/AccountRecords';
import { notFound } from '../records/applyWrite';
import { withOwnerSnapshot } from '../records/withOwner';
import type { Services } from '../Services';
import { present } from './present';
import { idOf, periodQuery, queryOf, zoneQuery } from './requestInput';

const historyQuery = z.object({ today: field.day.optional() });
const statementQuery = periodQuery.safeExtend({ orderId: field.id.optional() });

/** Reads the records of the customer that a request names, or of whoever they were merged into. */
function withCustomer<T>(
  services: Services,
  request: Request,
  read: (records: AccountRecords, customerId: string) => Promise<T>,
): Promise<T> {
  const given = idOf(request, 'customers');
  return withOwnerSnapshot(
    services,
    ownerOf(request).id,
    async ({ records }) => {
      const customer = await records.get('customers', given);
      if (!customer) throw notFound('customers');
      return read(records, survivorIdOf(customer));
    },
  );
}

const readCustomer = (
  services: Services,
  request: Request,
): Promise<CustomerRecords> =>
  withCustomer(services, request, async (records, id) => ({
    orders: await records.list('orders', 'customerId', id),
    documents: await records.list('documents', 'customerId', id),
    payments: await records.list('payments', 'customerId', id),
    notes: await records.list('notes', 'customerId', id),
  }));

export function historyRoutes(services: Services): Router {
  const router = Router();

  router.get('/customers/:id/history', async (request, response) => {
    const { today = utcDay(toInstant(services.clock())) } = queryOf(
      request,
      historyQuery,
    );
    const records = await readCustomer(services, request);
    const user = ownerOf(request);
    const totals = customerTotals(records, user, today);
    const entries = customerHistory(records, user).map(flattenEntry);
    response.json(present(user, { totals, entries }, HISTORY_DECIMALS));
  });

  router.get('/customers/:id/statement', async (request, response) => {
    const scope = queryOf(request, statementQuery);
    const records = await readCustomer(services, request);
    if (
      scope.orderId &&
      !records.orders.some(({ id }) => id === scope.orderId)
    ) {
      throw notFound('orders');
    }
    const user = ownerOf(request);
    const statement = customerStatement(records, scope, user);
    const { opening, closing } = statement;
    const { toInvoice, leftToPay } = statement.standing;
    const entries = statement.entries.map(flattenEntry);
    response.json(
      present(
        user,
        { opening, entries, closing, toInvoice, leftToPay },
        STATEMENT_DECIMALS,
      ),
    );
  });

  router.get('/customers/:id/activity', async (request, response) => {
    const reader = { ...queryOf(request, zoneQuery), locale: 'en-US' };
    const lines = await withCustomer(services, request, (records, id) =>
      records.list('activity', 'customerId', id),
    );
    const items = readableLines(lines).map((line) => ({
      at: line.createdAt,
      kind: line.kind,
      recordId: line.recordId,
      text: lineText(line, reader),
    }));
    response.json({ items });
  });

  return router;
}
