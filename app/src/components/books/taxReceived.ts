import { receiptsIn } from '@pbm/shared/books/receipts';
import type { DayRange } from '@pbm/shared/dashboard/period';
import { sumBy, type Milli } from '@pbm/shared/money/amount';
import { currencyDigits } from '@pbm/shared/money/currency';
import type { Studio } from '@/sync/Studio';

/** The tax in a period's money, as the books have it. It reads only the invoices that were paid on. */
export const taxReceived = (studio: Studio, range: DayRange): Milli =>
  sumBy(
    receiptsIn(
      studio.all('payments'),
      range,
      {
        invoiceOf: (id) => studio.get('documents', id),
        rowsOf: (id) => studio.list('payments', 'documentId', id),
      },
      currencyDigits(studio.user.currency),
    ),
    ({ tax }) => tax,
  );
