import { moneyEntries } from '@pbm/shared/views/books/moneyEntries';
import { rowsBeforeVoid } from '@pbm/shared/views/books/rowsBeforeVoid';
import type { DayRange } from '@pbm/shared/helpers/dates/period';
import { localDay } from '@pbm/shared/helpers/dates/day';
import { rowsByInvoice } from '@pbm/shared/rules/standing/customerFigures';
import { sumBy, type Milli } from '@pbm/shared/helpers/money/amount';
import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import type { Studio } from '@/sync/Studio';

/** The tax in a period's money, as the books have it, without working out their other lists. */
export function taxReceived(studio: Studio, range: DayRange): Milli {
  const digits = currencyDigits(studio.user.currency);
  const beforeVoid = studio
    .all('documents')
    .flatMap((each) => rowsBeforeVoid(each, { digits, dayOf: localDay }));
  const byInvoice = rowsByInvoice(beforeVoid);
  const entries = moneyEntries(
    studio.all('payments').concat(beforeVoid),
    range,
    {
      invoiceOf: (id) => studio.get('documents', id),
      rowsOf: (id) =>
        studio
          .list('payments', 'documentId', id)
          .concat(byInvoice.get(id) ?? []),
    },
    digits,
  );
  return sumBy(entries, ({ tax }) => tax);
}
