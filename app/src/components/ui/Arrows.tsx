import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

interface Props {
  /** What one step is, such as "month". */
  unit: string;
  onStep: (steps: number) => void;
  /** Stands between the two. */
  children?: ReactNode;
}

/** The way to the one before and the one after, for a `Row`. */
export const Arrows = ({ unit, onStep, children }: Props): ReactNode => (
  <>
    <IconButton
      repeatable
      icon="chevron-back"
      label={`Previous ${unit}`}
      onPress={() => onStep(-1)}
    />
    {children}
    <IconButton
      repeatable
      icon="chevron-forward"
      label={`Next ${unit}`}
      onPress={() => onStep(1)}
    />
  </>
);
