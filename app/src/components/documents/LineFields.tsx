import type { ReactNode } from 'react';
import { AmountField } from '../forms/AmountField';
import { FieldRow } from '../forms/FieldFrame';
import { FieldGroup } from '../forms/FieldGroup';
import { TextField } from '../forms/TextField';

interface Props {
  index: number;
  /** An order's lines also have a cost, which no client sees. */
  withCost?: boolean;
  /** A document's line that came from a package lists what it holds. */
  withContents?: boolean;
  priceLabel?: string;
  onRemove: () => void;
}

export function LineFields({
  index,
  withCost,
  withContents,
  priceLabel = 'Price',
  onRemove,
}: Props): ReactNode {
  const path = `lines.${index}`;
  return (
    <FieldGroup title={`Line ${index + 1}`} onRemove={onRemove}>
      <TextField name={`${path}.description`} label="Description" />
      {withContents && (
        <TextField name={`${path}.contents`} label="Contents" multiline />
      )}
      <FieldRow>
        <TextField
          name={`${path}.qty`}
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
          basis={64}
        />
        <AmountField
          name={`${path}.unitPrice`}
          label={priceLabel}
          basis={120}
        />
        {withCost && (
          <AmountField
            name={`${path}.unitCost`}
            label="Your cost"
            basis={110}
          />
        )}
      </FieldRow>
    </FieldGroup>
  );
}
