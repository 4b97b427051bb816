import type { CatalogItem, PackageItem } from '../records/types';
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

async function requireItems(
  plan: WritePlan,
  items: readonly PackageItem[] = [],
): Promise<void> {
  for (const id of new Set(items.map((item) => item.catalogItemId))) {
    await plan.require('catalog', id, 'items');
  }
}

export const packageRules: ResourceRules<'packages'> = {
  async create(plan, input) {
    await requireItems(plan, input.items);
    plan.put('packages', input);
  },

  async update(plan, current, patch) {
    await requireItems(plan, patch.items);
    plan.put('packages', { ...current, ...patch });
  },
};
