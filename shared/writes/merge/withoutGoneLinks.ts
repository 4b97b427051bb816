import { fieldsOf } from '../../model/models';
import type { Resource } from '../../model/records/resources';
import type { RecordSource, Write } from '../../model/requests/write';

/**
 * A device's write without its links to records that another device has deleted, where it can stand
 * alone. That is what the deletion would have done to it, had the write arrived first.
 */
export async function withoutGoneLinks(
  source: RecordSource,
  write: Write,
): Promise<Write> {
  // A document cannot be made without its order, though it outlives it.
  if (write.resource === 'documents') return write;
  const body = { ...write.body };
  const fields = Object.entries(fieldsOf(write.resource));
  for (const [name, { link, setBy }] of fields) {
    const id = body[name];
    if (link?.onDelete !== 'unlink' || setBy || typeof id !== 'string')
      continue;
    if (!(await source.get(link.to as Resource, id))) body[name] = null;
  }
  return { ...write, body };
}
