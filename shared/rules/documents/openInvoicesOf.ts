import type { BillingDocument } from '../../model/records/types';
import { byIssue } from '../orders/orderBilling';
import { CUSTOMER, payerKey } from '../people/payers';
import type { CustomerFile } from '../standing/customerFigures';
import { isAwaitingPayment } from './invoiceBalance';

/** The invoices that one payer has been sent and has not settled, oldest first. `payer` is a `payerKey`. */
export const openInvoicesOf = (
  file: CustomerFile,
  payer: string = CUSTOMER,
): BillingDocument[] =>
  file.documents
    .filter(
      (each) =>
        isAwaitingPayment(each) && payerKey(each.billTo, file) === payer,
    )
    .sort(byIssue);
