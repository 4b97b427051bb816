import type { Values } from './Spot';
import { fieldsOf } from '../../model/models';
import * as check from '../../helpers/input/fields';
import type { RecordSource, Write } from '../../model/requests/write';

async function withSurvivors(
  source: RecordSource,
  { resource }: Write,
  given: Values,
): Promise<Values> {
  const values = { ...given };
  for (const [name, { link }] of Object.entries(fieldsOf(resource))) {
    if (link?.to !== 'customers' || !values[name]) continue;
    const { data: id } = check.id.safeParse(values[name]);
    const customer = id ? await source.get('customers', id) : undefined;
    if (customer?.mergedInto) values[name] = customer.mergedInto;
  }
  return values;
}

/** A write that names the survivor wherever it named a customer who has been merged. */
export async function followMerges(
  source: RecordSource,
  write: Write,
): Promise<Write> {
  const body = await withSurvivors(source, write, write.body);
  const { seen } = write;
  // A script merges through its own route, so a record that it sends back can never merge by accident.
  if (!seen) delete body.mergedInto;
  if (!seen?.values) return { ...write, body };
  const values = await withSurvivors(source, write, seen.values);
  return { ...write, body, seen: { ...seen, values } };
}
