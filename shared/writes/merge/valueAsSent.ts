import type { ModelName } from '../../model/models';
import { RECORD_DECIMALS, type Decimals } from '../../model/records/decimals';
import { toWire } from '../../model/records/wire';
import type { Spot } from './Spot';

const within = (decimals: Decimals | undefined, name: string): Decimals =>
  (typeof decimals === 'object' && decimals[name]) || 'count';

/** The stored value of one spot, as a request body would give it. */
export function valueAsSent(
  resource: ModelName,
  { field, part }: Spot,
  value: unknown,
  digits: number,
): unknown {
  const ofField = within(RECORD_DECIMALS[resource], field);
  return toWire(value, part ? within(ofField, part) : ofField, digits);
}
