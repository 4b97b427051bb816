import { composePricing } from '@pbm/shared/rules/documents/composeDocument';
import { priceOf, type Price } from '@pbm/shared/rules/documents/documentTotal';
import { useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import type { OpenedComposition } from './openComposition';
import { readEntered, type TypedDocument } from './typedDocument';

/** What the surrounding editor comes to as it is typed. Null when it is too large. */
export function useLivePrice({
  records,
  composition,
}: OpenedComposition): Price | null {
  const { digits } = useMoney();
  const entered = readEntered(useWatch() as TypedDocument, digits);
  return (
    entered &&
    priceOf(composePricing(records, composition, entered).pricing, digits)
  );
}
