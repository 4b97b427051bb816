import { moneyFormatter } from '@pbm/shared/helpers/money/formatMoney';
import type { Resource } from '@pbm/shared/model/records/resources';
import { LOCALE } from '@/platform/locale';
import { nameOf } from '@/sync/queue/namesAround';
import type { Named } from '@/sync/queue/QueuedSave';
import type { Studio } from '@/sync/Studio';
import type { Wording } from './describeValue';

/** How a card words values. A record goes by its name in `about`, and else by the one that it has now. */
export function useWording(
  studio: Studio,
  about: readonly Named[],
  currency = studio.user.currency,
): Wording {
  return {
    format: moneyFormatter(currency, LOCALE),
    lines: about.flatMap(({ id }) => studio.get('orders', id)?.lines ?? []),
    nameOf({ link }, id) {
      const record = studio.get((link?.to ?? 'catalog') as Resource, id);
      return (
        about.find((each) => each.id === id)?.name ?? (record && nameOf(record))
      );
    },
  };
}
