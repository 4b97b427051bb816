import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import type { RecordEdit } from '@pbm/shared/model/requests/RecordEdit';
import {
  bookEdit,
  pricedEnquiries,
} from '@pbm/shared/rules/orders/bookEnquiries';
import {
  alikeTransfers,
  type MovedMoney,
} from '@pbm/shared/rules/payments/alikeTransfers';
import { useConfirm } from '@/hooks/useConfirm';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { describeTransfer } from './describePayment';

interface PaymentQuestions {
  /** Resolves to false where the user finds that this money is recorded already. */
  confirmAnother: (money: MovedMoney) => Promise<boolean>;
  /** Resolves to the booking of the enquiry that a deposit is for, if the user names one. */
  offerToBook: () => Promise<RecordEdit[]>;
}

/** What is asked before a customer's new payment is saved. */
export function usePaymentQuestions(customerId: string): PaymentQuestions {
  const { sync } = useSession();
  const { format } = useMoney();
  const confirm = useConfirm();
  return {
    async confirmAnother(money) {
      const studio = sync.studio();
      const alike = alikeTransfers(
        money,
        studio.recordsOf(customerId).payments,
      );
      if (alike.length === 0) return true;
      const lines = alike.map((rows) =>
        joinDetails(
          formatDay(rows[0].date),
          describeTransfer(rows, studio, format).subtitle,
        ),
      );
      return confirm({
        title: `${format(money.cash)} is already recorded`,
        message: `${lines.join('\n')}\n\nSave this one too only if the customer paid twice.`,
        confirm: 'They paid twice',
        cancel: 'Go back',
        destructive: true,
      });
    },

    async offerToBook() {
      for (const order of pricedEnquiries(
        sync.studio().recordsOf(customerId),
      )) {
        const agreed = await confirm({
          title: `Book “${order.title}”?`,
          message:
            'It is still an Enquiry. Once booked, its price counts in what is left to pay. The deposit is saved either way.',
          confirm: 'Book it',
          cancel: 'Not yet',
        });
        if (agreed) return [bookEdit(order)];
      }
      return [];
    },
  };
}
