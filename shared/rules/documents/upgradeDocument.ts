import { completeRecord } from '../../model/fillFields';
import type { BillingDocument } from '../../model/records/types';
import { netAmount } from './documentTotal';

/** A document from an earlier release's cache. 0.1.0 stored no `tax`, and always added it on top. */
export function upgradeDocument(stored: object): BillingDocument {
  const document = completeRecord('documents', stored);
  if ('tax' in stored) return document;
  return { ...document, tax: document.total - netAmount(document) };
}
