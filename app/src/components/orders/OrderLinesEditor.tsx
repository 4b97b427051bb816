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
import { FieldPages } from '../forms/FieldPages';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { Picker } from '../ui/Picker';
import { ThemedText } from '../ui/ThemedText';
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
  const [picking, setPicking] = useState(false);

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

  return (
    <>
      <FieldPages name="lines" items={lines.fields}>
        {(index) => (
          <LineFields
            index={index}
            withCost
            onRemove={() => lines.remove(index)}
          />
        )}
      </FieldPages>
      {lines.fields.length > 0 && (
        <ThemedText variant="small" color="muted">
          Your cost and the order’s expenses both count against its profit, so
          enter each cost once.
        </ThemedText>
      )}
      <Row wrap>
        <Button
          grow
          small
          kind="secondary"
          icon="albums-outline"
          label="From catalogue"
          onPress={() => setPicking(true)}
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
      {picking && (
        <Picker
          title="Catalogue"
          options={options}
          empty="Add your services, deliverables and packages under Settings, Catalogue."
          onClose={() => setPicking(false)}
          onPick={(id) =>
            lines.append(
              linesFor(studio, id, digits).map((line) =>
                orderLineAsTyped(line, digits),
              ),
              { shouldFocus: false },
            )
          }
        />
      )}
    </>
  );
}
