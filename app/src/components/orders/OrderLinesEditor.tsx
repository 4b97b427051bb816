import { packageLines } from '@pbm/shared/rules/orders/applyPackage';
import type {
  CatalogItem,
  OrderLine,
  Package,
} from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { newId } from '@/platform/newId';
import type { Studio } from '@/sync/Studio';
import { inCatalogOrder } from '../catalog/inCatalogOrder';
import { LineFields } from '../documents/LineFields';
import { FieldPages, PER_PAGE } from '../forms/FieldPages';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { PickerButton } from '../ui/PickerButton';
import { PackageCard } from './PackageCard';
import {
  blankOrderLine,
  orderLineAsTyped,
  type TypedOrderLine,
} from './typedOrderLines';

function linesFor(
  studio: Studio,
  id: string,
  digits: number,
): Omit<OrderLine, 'id'>[] {
  const bundle = studio.get('packages', id);
  if (bundle)
    return packageLines(
      bundle,
      (itemId) => studio.get('catalog', itemId),
      digits,
      newId(),
    );
  const item = studio.get('catalog', id);
  if (!item) return [];
  const { name: description, price: unitPrice, cost: unitCost } = item;
  return [
    {
      catalogItemId: id,
      description,
      qty: 1,
      unitPrice,
      unitCost,
      delivered: false,
      fromPackage: null,
    },
  ];
}

export function OrderLinesEditor({ studio }: { studio: Studio }): ReactNode {
  const { digits, format } = useMoney();
  const lines = useFieldArray<{ lines: TypedOrderLine[] }>({ name: 'lines' });
  const [opened, setOpened] = useState<string[]>([]);

  const options = [studio.all('packages'), studio.all('catalog')].flatMap(
    (records) =>
      inCatalogOrder<Package | CatalogItem>(records)
        .filter(({ archived }) => !archived)
        .map((record) => ({
          value: record.id,
          label: record.name,
          detail: joinDetails(
            'items' in record
              ? 'Package'
              : record.type === 'service'
                ? 'Service'
                : 'Deliverable',
            format(record.price),
          ),
        })),
  );

  // A package is one card until its lines are asked for. On several pages, a card could leave one empty.
  function fieldsAt(index: number): ReactNode {
    const all = lines.fields;
    const bundle = all[index]?.fromPackage;
    if (!bundle || opened.includes(bundle.lineId) || all.length > PER_PAGE)
      return (
        <LineFields
          index={index}
          withCost
          onRemove={() => lines.remove(index)}
        />
      );
    const own = all.filter(
      (line) => line.fromPackage?.lineId === bundle.lineId,
    );
    return (
      all[index] === own[0] && (
        <PackageCard
          name={bundle.name}
          lines={own}
          onOpen={() => setOpened([...opened, bundle.lineId])}
          onRemove={() => lines.remove(own.map((line) => all.indexOf(line)))}
        />
      )
    );
  }

  return (
    <>
      <FieldPages name="lines" items={lines.fields}>
        {fieldsAt}
      </FieldPages>
      <Row wrap>
        <PickerButton
          grow
          small
          kind="secondary"
          icon="albums-outline"
          label="From catalogue"
          picker={() => ({
            title: 'Catalogue',
            options,
            empty:
              'Add your services, deliverables and packages under Settings, Catalogue.',
            onPick: (id) =>
              lines.append(
                linesFor(studio, id, digits).map((line) =>
                  orderLineAsTyped(line, digits),
                ),
                { shouldFocus: false },
              ),
          })}
        />
        <Button
          grow
          small
          kind="secondary"
          icon="add"
          label="Add line"
          onPress={() =>
            lines.append(blankOrderLine(), {
              focusName: `lines.${lines.fields.length}.description`,
            })
          }
        />
      </Row>
    </>
  );
}
