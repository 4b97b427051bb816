import type { Milli } from '../../helpers/money/amount';
import type { PricingDefaults } from '../orders/orderBilling';
import { heldIn } from '../payments/rowFigures';
import {
  customerFigures,
  openEnquiries,
  type CustomerFigures,
  type MoneyRecords,
} from './customerFigures';

/** How a customer, or some of their orders, stand. Outstanding + still to invoice − held = left to pay − in credit. */
export interface Standing extends CustomerFigures {
  outstanding: Milli;
  /** Held money that is not deducted, because the customer has something else left to pay that it may be meant for. */
  heldApart: Milli;
  leftToPay: Milli;
  /** What is held beyond all that is left to pay. */
  inCredit: Milli;
}

export interface StandingScope {
  /** The ids of orders, and of invoices that have no order. Left out, it is the whole customer. */
  only?: readonly string[];
  /** A client knows of no draft, so for them it is still to invoice. */
  forClient?: boolean;
}

export function recordsWithin(
  { orders, documents, payments }: MoneyRecords,
  only: readonly string[],
): MoneyRecords {
  const own = documents.filter(({ id, orderId }) =>
    only.includes(orderId ?? id),
  );
  const ids = new Set<string | null>(own.map(({ id }) => id));
  return {
    orders: orders.filter(({ id }) => only.includes(id)),
    documents: own,
    payments: payments.filter(({ documentId }) => ids.has(documentId)),
  };
}

/** Nobody has agreed to an open enquiry, so its client is not asked for its drafts either. */
function clientFigures(
  records: MoneyRecords,
  user: PricingDefaults,
): CustomerFigures {
  const enquiries = openEnquiries(records);
  const documents = records.documents.filter(
    ({ status, orderId }) => status !== 'draft' || !enquiries.has(orderId),
  );
  const figures = customerFigures({ ...records, documents }, user);
  return {
    ...figures,
    billed: figures.billed - figures.unsent,
    toInvoice: figures.toInvoice + figures.unsent,
    unsent: 0,
  };
}

const owedIn = ({ billed, paid, toInvoice }: CustomerFigures): Milli =>
  billed - paid + toInvoice;

/** The last step of `standingOf`, for a list whose figures are stored. */
export function standingFrom(figures: CustomerFigures): Standing {
  const { billed, paid, unsent, held, toInvoice, due } = figures;
  const left = owedIn(figures) - held;
  // Spreading the figures would take several times as long over a list of customers.
  return {
    billed,
    paid,
    outstanding: billed - paid,
    unsent,
    toInvoice,
    held,
    heldApart: 0,
    leftToPay: Math.max(0, left),
    inCredit: Math.max(0, -left),
    due,
  };
}

/** The one answer to "what do they owe?", for every screen, paper and reminder. `records` are the customer's. */
export function standingOf(
  records: MoneyRecords,
  user: PricingDefaults,
  { only, forClient }: StandingScope = {},
): Standing {
  const figuresOf = forClient ? clientFigures : customerFigures;
  if (!only) return standingFrom(figuresOf(records, user));

  const part = recordsWithin(records, only);
  const held = heldIn(records.payments);
  const owesElsewhere = (): boolean =>
    owedIn(clientFigures(records, user)) > owedIn(clientFigures(part, user));
  const heldApart = held > 0 && owesElsewhere() ? held : 0;
  const figures = { ...figuresOf(part, user), held: held - heldApart };
  return { ...standingFrom(figures), heldApart };
}
