import type { CatalogItem, Package } from '@pbm/shared/model/records/types';
import { LOCALE } from '@/platform/locale';

const collator = new Intl.Collator(LOCALE);

/** By name, with what is archived at the end. */
export const inCatalogOrder = <T extends CatalogItem | Package>(
  records: readonly T[],
): T[] =>
  [...records].sort(
    (a, b) =>
      Number(a.archived) - Number(b.archived) ||
      collator.compare(a.name, b.name),
  );
