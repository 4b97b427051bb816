/** One way of using the app's screens: by touch in Chromium, in WebKit, or through the native views. */
export interface Hands {
  /** Taps the button of that name. */
  tap(name: string | RegExp): Promise<unknown>;
  openTab(name: string): Promise<unknown>;
  type(label: string, text: string): Promise<unknown>;
  /** `billed / paid / outstanding`, in whole dollars. */
  expectTotals(totals: string): Promise<unknown>;
  /** The text of the paper that is shared as `action` is done. */
  readPaper(action: () => Promise<unknown>): Promise<string>;
}

/** From an empty studio to a customer who has paid 400 of 1,100. Resolves to the text of the invoice. */
export async function doCoreJob(hands: Hands) {
  const { tap, openTab, type, expectTotals, readPaper } = hands;
  await openTab('Customers');
  await tap('Add customer');
  await type('Name', 'Asha Rao');
  await tap('Save');

  await tap('New order');
  await type('Title', 'Wedding');
  await tap('Add line');
  await type('Description', 'Full day');
  await type('Price', '1000');
  await tap('Save');

  await tap('Create invoice');
  await type('Tax rate (%)', '10');
  await tap('Save');
  const invoice = await readPaper(() => tap('Share'));

  await tap('Record payment');
  await type('Amount', '400');
  await tap('Save payment');
  await tap(/^Asha Rao/);
  await expectTotals('1,100 / 400 / 700');
  return invoice;
}

export const CORE_INVOICE = /INV-\d{4}-0001.*Asha Rao.*Full day.*\$1,100\.00/s;
