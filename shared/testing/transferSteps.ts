import { v4 } from 'uuid';
import { moneyFormatter } from '../helpers/money/formatMoney';
import { planTransfer, type SentBody } from '../rules/payments/planTransfer';
import {
  EARLIEST_DUE,
  type SplitChoice,
} from '../rules/payments/splitTransfer';
import { unpaidInvoices } from '../rules/payments/unpaidInvoices';
import { TODAY, type TestStudio } from './TestStudio';

export const EDIT_CONTEXT = {
  digits: 2,
  idOf: (): string => v4(),
  format: moneyFormatter('USD', 'en-US'),
};

/** Records what the first customer sent, or corrects the `stored` transfer, as the payment sheet does. */
export async function receive(
  studio: TestStudio,
  amount: number,
  choice: Partial<SplitChoice> = {},
  details: Partial<SentBody> = {},
): Promise<void> {
  const { id: customerId } =
    studio.rows('customers')[0] ??
    (await studio.create('customers', { name: 'Ada Quinn' }));
  const others = studio
    .rows('payments')
    .filter((row) => !choice.stored?.includes(row));
  await studio.save(
    planTransfer(
      {
        customerId,
        amount: String(amount),
        date: TODAY,
        method: 'bank_transfer',
        ...details,
      },
      {
        to: EARLIEST_DUE,
        unpaid: unpaidInvoices(studio.rows('documents'), others),
        ...choice,
      },
      EDIT_CONTEXT,
    ),
  );
}
