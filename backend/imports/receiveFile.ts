import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { LIMITS } from '@pbm/shared/helpers/limits';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
} from '@pbm/shared/model/imports/FileChoices';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { receiveUpload, tooLarge } from '../files/receiveUpload';
import { bodyOf } from '../routes/requestInput';

const FIELD_BYTES = LIMITS.bodyBytes;

/** The fields that may come with any file. */
export const FILE_FIELDS = z
  .object({
    sheet: field.shortText,
    encoding: field.shortText,
    dateOrder: field.oneOf(DATE_ORDERS),
    decimalMark: field.oneOf(DECIMAL_MARKS),
  })
  .partial();

/** A field of a form that holds a JSON object, such as `example`. */
export const jsonField = <Value>(
  value: z.ZodType<Value, Value>,
  example: string,
): z.ZodType<Record<string, Value>> =>
  z.preprocess(
    (text, context): unknown => {
      try {
        return JSON.parse(String(text));
      } catch {
        context.addIssue(`This must be JSON, such as ${example}.`);
        return z.NEVER;
      }
    },
    field.mapOf(value, 20_000, 'entries'),
  );

/** The request's file, and the fields beside it in the form or the query string. */
export async function receiveFile<T extends z.ZodObject>(
  request: Request,
  response: Response,
  schema: T,
): Promise<{ bytes: Buffer; name: string; fields: z.output<T> }> {
  if (Number(request.get('Content-Length')) > LIMITS.importBytes + FIELD_BYTES)
    throw tooLarge(LIMITS.importBytes);
  const file = await receiveUpload(request, response, {
    defParamCharset: 'utf8',
    limits: {
      fileSize: LIMITS.importBytes,
      files: 1,
      fields: 20,
      fieldSize: FIELD_BYTES,
    },
  });
  const given = Object.entries({ ...request.query, ...bodyOf(request) }).filter(
    ([, value]) => value !== '',
  );
  const fields = parseInput(schema, Object.fromEntries(given));
  return { bytes: file.buffer, name: file.originalname, fields };
}
