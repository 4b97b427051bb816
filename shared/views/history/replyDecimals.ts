// Where the replies about a customer's history hold amounts.

const entries = {
  amount: 'amount',
  change: 'amount',
  balance: 'amount',
} as const;

export const HISTORY_DECIMALS = {
  totals: {
    billed: 'amount',
    paid: 'amount',
    outstanding: 'amount',
    unsent: 'amount',
    held: 'amount',
    toInvoice: 'amount',
    leftToPay: 'amount',
    inCredit: 'amount',
    overdue: 'amount',
  },
  entries,
} as const;

export const STATEMENT_DECIMALS = {
  opening: 'amount',
  entries,
  closing: 'amount',
  toInvoice: 'amount',
  leftToPay: 'amount',
} as const;
