import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { LIMITS } from '@pbm/shared/helpers/limits';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
} from '@pbm/shared/model/imports/FileChoices';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { z } from 'zod';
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

const tooLarge = (): Refusal =>
  new Refusal('too_large', {
    detail: `${LIMITS.importBytes / 1024 / 1024} MB`,
  });

const noFile = (): Refusal =>
  invalid('file', 'Send the file as the multipart field "file".');

const receive = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: LIMITS.importBytes,
      files: 1,
      fields: 20,
      fieldSize: FIELD_BYTES,
    },
  }).single('file'),
);

/** The request's file, and the fields beside it in the form or the query string. */
export async function receiveFile<T extends z.ZodObject>(
  request: Request,
  response: Response,
  schema: T,
): Promise<{ bytes: Buffer; name: string; fields: z.output<T> }> {
  if (Number(request.get('Content-Length')) > LIMITS.importBytes + FIELD_BYTES)
    throw tooLarge();
  if (request.destroyed) throw noFile();
  await receive(request, response).catch((error: unknown) => {
    if (!(error instanceof multer.MulterError)) throw noFile();
    if (error.code === 'LIMIT_FIELD_VALUE')
      throw invalid(error.field ?? '', 'This field is too long.');
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : noFile();
  });
  const { file } = request;
  if (!file) throw noFile();
  const given = Object.entries({ ...request.query, ...bodyOf(request) }).filter(
    ([, value]) => value !== '',
  );
  const fields = parseInput(schema, Object.fromEntries(given));
  return { bytes: file.buffer, name: file.originalname, fields };
}
