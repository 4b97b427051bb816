import { sumBy } from '@pbm/shared/helpers/money/amount';
import type { CatalogItem } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { readQuantity } from '../forms/typedValues';
import { Banner } from '../ui/Banner';
import { FigureRow } from '../ui/FigureRow';
import type { PickerOption } from '../ui/Picker';
import { PickerButton } from '../ui/PickerButton';
import { inCatalogOrder } from './inCatalogOrder';
import { RemovableRow } from './RemovableRow';

interface Values {
  items: { catalogItemId: string; qty: string }[];
}

/** The included items of the surrounding package form. */
export function PackageItems({
  catalog,
}: {
  catalog: readonly CatalogItem[];
}): ReactNode {
  const { format } = useMoney();
  const { fields, append, remove } = useFieldArray<Values>({ name: 'items' });
  const items = useWatch<Values, 'items'>({ name: 'items' });
  const { errors } = useFormState<Values>({ name: 'items' });

  const included = new Set(items.map(({ catalogItemId }) => catalogItemId));
  const options = inCatalogOrder(catalog)
    .filter(({ id, archived }) => !archived || included.has(id))
    .map(({ id, name, price }) => ({
      value: id,
      label: name,
      detail: format(price),
    }));
  const optionsFor = (ownId?: string): PickerOption[] =>
    options.filter(({ value }) => value === ownId || !included.has(value));
  const prices = new Map(catalog.map(({ id, price }) => [id, price]));
  const separately = sumBy(
    items,
    ({ catalogItemId, qty }) =>
      readQuantity(qty) * (prices.get(catalogItemId) ?? 0),
  );
  const problem = errors.items?.root?.message ?? errors.items?.message;

  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableRow
          key={id}
          noun={`item ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <PickerField
            name={`items.${index}.catalogItemId`}
            label={`Item ${index + 1}`}
            options={optionsFor(items[index]?.catalogItemId)}
            basis={170}
          />
          <TextField
            name={`items.${index}.qty`}
            label="Quantity"
            inputMode="numeric"
            selectTextOnFocus
            basis={64}
          />
        </RemovableRow>
      ))}
      {problem ? <Banner alert tone="danger" message={problem} /> : null}
      <PickerButton
        label="Add an item"
        icon="add"
        kind="secondary"
        picker={() => ({
          title: 'Add an item',
          options: optionsFor(),
          empty:
            options.length > 0
              ? 'Everything on offer is in this package. For more of one item, raise its quantity.'
              : 'Add services or deliverables to the catalogue first.',
          onPick: (catalogItemId) =>
            append({ catalogItemId, qty: '1' }, { shouldFocus: false }),
        })}
      />
      {items.length > 0 && (
        <FigureRow label="Sold separately" value={separately} />
      )}
    </>
  );
}
