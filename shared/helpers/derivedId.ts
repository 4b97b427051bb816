import { v5 } from 'uuid';
import { compareText } from './dates/day';

const NAMESPACE = '6f1d0c52-93a7-4e0b-8d54-2b7c61a9e3f8';

// PostgreSQL gives an object's keys back in an order of its own.
const withSortedKeys = (_key: string, value: unknown): unknown =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => compareText(a, b)),
      )
    : value;

/** A UUID that is the same wherever it is worked out from equal values. */
export const derivedId = (...values: unknown[]): string =>
  v5(JSON.stringify(values, withSortedKeys), NAMESPACE);
