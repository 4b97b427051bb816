import { z } from 'zod';
import { completeRecord } from '../../model/fillFields';
import { MODELS } from '../../model/models';
import { recordToWire } from '../../model/records/wire';
import type { BillingDocument } from '../../model/records/types';
import { parseInput } from '../../helpers/input/parseInput';
import type { Write } from '../../model/requests/write';

// A paper is shared from a device, which may not have heard of a change that reaches the backend first.

const { billTo, orderTitle, issued, total, dueDate } = MODELS.documents.fields;

const sharedPaper = z.object({
  billTo: billTo.schema,
  orderTitle: orderTitle.schema,
  issued: issued.schema,
  total: total.schema,
  dueDate: dueDate.schema,
});

type Versions = [before: BillingDocument, after: BillingDocument];

const isFirstSent = ([before, after]: Versions): boolean =>
  !before.sentAt && after.sentAt !== null;

/** `write`, with the paper that it sends as this device printed it. */
export function withPaperInSight(
  write: Write,
  versions: Versions,
  digits: number,
): Write {
  if (write.seen?.paper || !isFirstSent(versions)) return write;
  const [, { billTo, orderTitle, issued, total, dueDate }] = versions;
  const printed = { billTo, orderTitle, issued, total, dueDate };
  const paper = recordToWire('documents', printed, digits);
  return { ...write, seen: { ...write.seen, paper } };
}

/**
 * A write that sends a document, as if it had arrived before any that its device had not heard of:
 * the document as the client holds it, and as it then stands. Any other write's versions are left alone.
 */
export function sentAsPrinted({ seen }: Write, versions: Versions): Versions {
  if (!seen?.paper || !isFirstSent(versions)) return versions;
  const [before, after] = versions;
  const paper = completeRecord('documents', {
    ...after,
    ...parseInput(sharedPaper, seen.paper),
  });
  const stands = {
    ...after,
    orderTitle: paper.orderTitle,
    issued: paper.issued ?? after.issued,
    // A payer that someone chose is an edit, where one that followed the customer is not.
    billTo: before.billToFixed ? after.billTo : paper.billTo,
  };
  const status = before.status === 'draft' ? 'sent' : before.status;
  return [{ ...paper, issued: stands.issued, status }, stands];
}
