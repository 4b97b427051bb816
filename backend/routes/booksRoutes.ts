import {
  booksFor,
  bookTotals,
  type BookTotals,
} from '@pbm/shared/views/books/books';
import { toInstant, utcDay } from '@pbm/shared/helpers/dates/day';
import { zoneClock } from '@pbm/shared/helpers/dates/zoneClock';
import { exportZip } from '@pbm/shared/views/export/exportZip';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { DecimalsIn } from '@pbm/shared/model/records/decimals';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import { bookRecords } from '@pbm/shared/views/books/BookRecords';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { readAccount } from '../records/readAccount';
import type { Services } from '../Services';
import { numberingRoutes } from './numberingRoutes';
import { present } from './present';
import { periodQuery, queryOf, zoneQuery } from './requestInput';

const taxed = { net: 'amount', tax: 'amount', total: 'amount' } as const;
const BOOK_DECIMALS: DecimalsIn<BookTotals> = {
  invoiced: taxed,
  credited: taxed,
  received: { total: 'amount', tax: 'amount' },
  expenses: 'amount',
  held: 'amount',
  aged: {
    current: 'amount',
    days30: 'amount',
    days60: 'amount',
    days90: 'amount',
    older: 'amount',
  },
};

export function booksRoutes(services: Services): Router {
  const router = Router().use(numberingRoutes(services));

  router.get('/reports/books', async (request, response) => {
    const clock = zoneClock(queryOf(request, zoneQuery).timeZone);
    const dayOf = (moment: string): string =>
      utcDay(toInstant(clock.toWall(Date.parse(moment))));
    const today = dayOf(toInstant(services.clock()));
    const { from = '', to = today } = queryOf(request, periodQuery);
    const { user, all } = await readAccount(services, ownerOf(request).id, [
      'documents',
      'payments',
      'expenses',
    ]);
    const books = booksFor(
      bookRecords({ all }),
      { from, to },
      { digits: currencyDigits(user.currency), dayOf },
    );
    response.json(present(user, bookTotals(books), BOOK_DECIMALS));
  });

  router.get('/export', async (request, response) => {
    const account = await readAccount(services, ownerOf(request).id, RESOURCES);
    const today = utcDay(toInstant(services.clock()));
    response.attachment(`studio-${today}.zip`);
    await exportZip(account, (bytes) => response.write(bytes));
    response.end();
  });

  return router;
}
