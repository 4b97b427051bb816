import { z } from 'zod';
import { packages } from '../model/packages';
import type { CatalogItem, PackageItem } from '../model/records/types';
import { parseInput } from '../helpers/input/parseInput';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

function putItem(plan: WritePlan, item: CatalogItem): void {
  const kind = item.type === 'deliverable' ? (item.kind ?? 'other') : null;
  plan.put('catalog', { ...item, kind });
}

export const catalogRules: ResourceRules<'catalog'> = {
  create: putItem,

  update: (plan, current, patch) => putItem(plan, { ...current, ...patch }),

  async remove(plan, removed) {
    for (const each of await plan.source.all('packages')) {
      const items = each.items.filter(
        (item) => item.catalogItemId !== removed.id,
      );
      if (items.length === each.items.length) continue;
      // With nothing left in it, a package cannot be applied.
      const archived = each.archived || items.length === 0;
      plan.put('packages', { ...each, items, archived });
    }
    await plan.remove('catalog', removed);
  },
};

/** A package's items, each once with its quantities added up. */
async function itemsOnce(
  plan: WritePlan,
  items: readonly PackageItem[],
): Promise<PackageItem[]> {
  const quantities = new Map<string, number>();
  for (const { catalogItemId, qty } of items) {
    await plan.require('catalog', catalogItemId, 'items');
    quantities.set(catalogItemId, (quantities.get(catalogItemId) ?? 0) + qty);
  }
  const merged = Array.from(quantities, ([catalogItemId, qty]) => ({
    catalogItemId,
    qty,
  }));
  // A sum can pass the limit that each part kept to.
  return parseInput(z.object({ items: packages.fields.items.schema }), {
    items: merged,
  }).items;
}

export const packageRules: ResourceRules<'packages'> = {
  async create(plan, input) {
    plan.put('packages', {
      ...input,
      items: await itemsOnce(plan, input.items),
    });
  },

  async update(plan, current, patch) {
    const items = patch.items
      ? await itemsOnce(plan, patch.items)
      : current.items;
    plan.put('packages', { ...current, ...patch, items });
  },
};
