/** What a column of an imported file can mean, and how the app names that. */
export const MEANING_LABELS = {
  customer: 'Customer',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  partner: 'Partner’s name',
  company: 'Company',
  email: 'E-mail',
  phone: 'Phone',
  address: 'Address, or a part of it',
  notes: 'Private notes on the customer',
  customerId: 'Customer’s ID',
  hidden: 'Hidden customer (yes, no or a date)',
  invoiceNumber: 'Invoice number',
  number: 'Number of the row’s invoice or payment',
  title: 'Title',
  printedNotes: 'Notes printed on the invoice',
  date: 'Date',
  shootDate: 'Day of the shoot',
  shootTime: 'Time of the shoot',
  venue: 'Venue',
  dueDate: 'Due date',
  paidDate: 'Date paid',
  status: 'Status',
  secondStatus: 'A second status, such as void or cancelled',
  type: 'Type: invoice, payment, refund or credit',
  total: 'Amount, with tax',
  subtotal: 'Amount before tax',
  tax: 'Tax',
  taxRate: 'Tax rate',
  discount: 'Discount',
  discountRate: 'Discount, in percent',
  paid: 'Amount paid',
  deposit: 'Deposit of a booking',
  depositDue: 'Deposit’s due date',
  depositPaid: 'Deposit paid (yes, no or a date)',
  instalment: 'Further payment, as agreed',
  instalmentPaid: 'Further payment paid (yes, no or a date)',
  balancePaid: 'Balance paid (yes, no or a date)',
  credited: 'Credited',
  balance: 'Left to pay on the invoice',
  openingBalance: 'Customer’s balance',
  agedBalance: 'Part of a balance, by age',
  refunded: 'Amount refunded',
  tip: 'Tip',
  unapplied: 'Amount not applied to an invoice',
  currency: 'Currency',
  item: 'Line description',
  quantity: 'Line quantity',
  unitPrice: 'Line unit price',
  lineTotal: 'Line amount',
  lineSubtotal: 'Line amount before tax',
  lineTax: 'Line tax',
  method: 'Payment method',
  reference: 'Reference',
  transfer: 'Payment’s ID',
  paymentFor: 'Paid for: an invoice, a credit or other income',
  accountType: 'Account type',
  broughtForward: 'Brought forward (yes or no)',
  fromHeld: 'From held money (yes or no)',
  undated: 'No date of its own (yes or no)',
} as const;

export type Meaning = keyof typeof MEANING_LABELS;

export const MEANINGS = Object.keys(MEANING_LABELS) as Meaning[];

/** Each heading of a file with its meaning, or null where the column is not used. */
export type Columns = Record<string, Meaning | null>;

/** The headings of the sheet that the app offers to fill in. */
// prettier-ignore
export const BLANK_BOOKINGS = [
  'Customer', 'E-mail', 'Phone', 'Shoot date', 'Time', 'Venue', 'Package', 'Price',
  'Deposit', 'Deposit due', 'Deposit paid', 'Balance due date', 'Balance paid', 'Status', 'Notes',
];
