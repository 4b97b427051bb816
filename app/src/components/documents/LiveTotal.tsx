import type { Price } from '@pbm/shared/rules/documents/documentTotal';
import { AMOUNT_TOO_LARGE } from '@pbm/shared/helpers/input/fields';
import type { ReactNode } from 'react';
import { FigureRow } from '../ui/FigureRow';
import { ThemedText } from '../ui/ThemedText';

/** A form's total as it is typed. `price` is null when it is too large. */
export const LiveTotal = ({ price }: { price: Price | null }): ReactNode =>
  price ? (
    <FigureRow label="Total" strong value={price.total} />
  ) : (
    <ThemedText color="danger">The total {AMOUNT_TOO_LARGE}</ThemedText>
  );
