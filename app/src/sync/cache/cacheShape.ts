import { upgradeDocument } from '@pbm/shared/rules/documents/upgradeDocument';
import type { Fields } from '@pbm/shared/model/Field';
import { completeRecord } from '@pbm/shared/model/fillFields';
import { MODELS, type ModelName } from '@pbm/shared/model/models';
import { parseDecimal } from '@pbm/shared/helpers/money/amount';
import {
  mapDecimals,
  RECORD_DECIMALS,
  type Decimals,
} from '@pbm/shared/model/records/decimals';
import { newUser } from '@pbm/shared/model/records/newUser';
import { RULES_VERSION } from '@pbm/shared/model/records/rulesVersion';
import { figuresOf } from './figuresOf';
import { hashText } from './hashText';

const outline = (fields: Fields): unknown =>
  Object.entries(fields).map(([name, { kind, parts }]) => [
    name,
    parts ? outline(parts) : kind,
  ]);

const noFigures = figuresOf({ user: newUser('', '', ''), list: () => [] }, '');

/**
 * Changes with any resource, field or figure that this release knows. A cache of another shape
 * still opens, and is then pulled afresh, since it may have passed over what it did not know.
 */
export const CACHE_SHAPE = hashText(
  JSON.stringify([
    Object.entries(MODELS).map(([name, { fields }]) => [name, outline(fields)]),
    noFigures,
    RULES_VERSION,
  ]),
);

/** How the records of a cache are read. */
export type Reading = (model: ModelName, stored: object) => object;

/** A release stores an amount that it does not know as the text that the server sent. */
export const asStored: Reading = (model, stored) =>
  mapDecimals(stored, RECORD_DECIMALS[model] as Decimals, (decimal) =>
    typeof decimal === 'string' ? parseDecimal(decimal) : decimal,
  ) as object;

export const upgraded: Reading = (model, stored) =>
  model === 'documents'
    ? upgradeDocument(asStored(model, stored))
    : completeRecord(model, asStored(model, stored));
