import type { ApiClient } from './ApiClient';

// The customer, what they are invoiced, and the bank's name, reference and amount. Invoices are numbered in this order.
const PAYMENTS = [
  ['Priya & Dev Anand', 2400, 'ANAND P', 'INV-2027-0001', 2400],
  ['Hannah Birch', 650, 'MISS H BIRCH', 'FAMILY SHOOT', 650],
  ['Jörg Müller', 1200, 'JOERG MUELLER', 'Fotos', 1200],
  ['Orchard Bakery Ltd', 480, 'ORCHARD BAKERY LIM', 'INV20270004', 480],
  ['Siobhán O’Neill', 900, 'ONEILL S', 'thank you!', 900],
  ['Leo & Marta Kowalski', 3100, 'B KOWALSKA', 'inv 2027 0006', 1000],
  ['Grace Adeyemi', 150, 'ADEYEMI G', 'mini', 150],
  ['Tom Whitfield', 150, 'T WHITFIELD', 'mini session', 150],
  ['Ella Frost & Sam Reyes', 1800, 'E FROST', 'wedding balance', 1800],
  [
    'Northgate School',
    2750,
    'COUNTY COUNCIL BACS',
    'PO 88213 INV-2027-0010',
    2750,
  ],
  ['Yusuf Demir', 420, 'DEMIR YUSUF', '', 420],
  ['Chloe Marsh', 1500, 'C MARSH', 'first half', 750],
  ['Ben Okafor', 337, 'PAYPAL TRANSFER', '5LK22', 337],
  ['Ida Nyström', 800, 'STRIPE PAYMENTS UK', 'STRIPE', 787.8],
] as const;

const OTHER_MONEY_IN = [
  ['SAVINGS POT', 'Transfer', 650],
  ['HMRC', 'VAT REPAYMENT', 212.4],
  ['BIRCH CAMERAS', 'Refund', 89],
] as const;

/** Fourteen customers with an invoice each, and a bank's 40 rows for the month in which they paid. */
export async function monthOfPayments(api: ApiClient) {
  const customerIds: string[] = [];
  for (const [name, total] of PAYMENTS) {
    const { id: customerId } = await api.customer({ name });
    const { id: orderId } = await api.order({ customerId, status: 'booked' });
    const { id } = await api.invoice(total, { orderId });
    await api.edit('documents', id, { status: 'sent' });
    customerIds.push(customerId);
  }
  const rows = [
    ...PAYMENTS.map((each) => each.slice(2)),
    ...OTHER_MONEY_IN,
    ...Array.from({ length: 23 }, (_, n) => [
      n % 2 ? 'CORNER CAFE' : 'T WHITFIELD',
      'CARD 4471',
      -150 / (1 + (n % 3)),
    ]),
  ];
  let balance = 1000;
  const lines = rows.map(([name, reference, amount], n) => {
    balance += Number(amount);
    const [paidOut, paidIn] = [-Number(amount), Number(amount)].map((each) =>
      each > 0 ? each.toFixed(2) : '',
    );
    return `${11 + (n >> 1)}/01/2027,'20-41-77,Lumen Studio,${name},${reference},${paidOut},${paidIn},${balance.toFixed(2)}`;
  });
  const csv = [
    'Date,Sort Code,Account,Name,Reference,Paid out,Paid in,Balance',
    ...lines,
  ].join('\r\n');
  return { customerIds, csv };
}
