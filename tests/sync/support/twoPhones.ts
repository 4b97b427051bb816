import { newJob } from './edits';
import { TestPhone, type Network, type PhoneAccount } from './TestPhone';

/** Two phones that both know one customer, one order and its draft invoice. */
export async function twoPhones(account: PhoneAccount, price = 1100) {
  const job = newJob(price);
  const a = await TestPhone.open(account);
  await a.save(...job.edits);
  return { account, a, b: await TestPhone.open(account), ...job };
}

export const losesReplies: Network = async (_, deliver) => {
  await deliver();
  throw new Error('Timed out');
};

/** Connects each phone in turn, and then the first again, so that all have heard everything. */
export async function syncInTurn(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones.slice(0, -1)])
    await phone.connect();
}

export function goOffline(...phones: TestPhone[]): void {
  for (const { sync } of phones) sync.setOnline(false);
}
