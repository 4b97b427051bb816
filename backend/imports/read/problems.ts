import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { ImportChoices } from '@pbm/shared/model/imports/ImportReport';

/** The file can be read in more than one way, and `field` is the choice that settles it. */
export const needsChoice = (
  field: keyof ImportChoices,
  detail: string,
): Refusal => new Refusal('choice_needed', { field, detail });

export const quoted = (text: string): string =>
  `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
