import { z } from 'zod';
import type { Model } from './Field';
import * as field from './fieldTypes';

/** The most that a stored logo may be: in characters of its data URL, and in pixels a side. */
export const LOGO_LIMITS = { length: 200_000, side: 2000 };

export const NOT_A_LOGO = 'Give a PNG or JPEG as a base64 data URL.';

const image = z
  .string(NOT_A_LOGO)
  .max(LOGO_LIMITS.length, 'Use a picture of under 150 kB.');

/** A logo is a record of its own, since the account's settings travel with every sync. */
export const logos = {
  noun: 'logo',
  fields: {
    ...field.baseFields,
    image: { ...field.fieldOf('text', image), setBy: 'create' },
    width: { ...field.count, setBy: 'rules' },
    height: { ...field.count, setBy: 'rules' },
  },
} as const satisfies Model;
