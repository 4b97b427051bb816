import { Refusal } from '../helpers/errors/Refusal';
import type { User } from '../model/records/types';
import type { Seen } from '../model/requests/Seen';

/** Refuses amounts that were entered before another device changed the account's currency. */
export function checkCurrency({ currency }: Seen, user: User): void {
  if (!currency || currency === user.currency) return;
  throw new Refusal('currency_changed', {
    detail: `${currency}, and the account is now in ${user.currency}`,
  });
}
