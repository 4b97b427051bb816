import type { ReactNode } from 'react';
import { Segments, type Option } from '../ui/Segments';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useTextValue } from './useTextValue';

interface Props extends FieldProps {
  options: readonly Option<string>[];
}

export function SegmentField({ name, options, ...frame }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useTextValue(name);
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Segments
        role="radio"
        label={frame.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
