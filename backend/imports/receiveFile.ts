import type { Day } from '@pbm/shared/helpers/dates/day';
import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { MEANINGS } from '@pbm/shared/model/imports/columnMeanings';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  FILE_KINDS,
  type ImportChoices,
} from '@pbm/shared/model/imports/ImportReport';
import { LIMITS } from '@pbm/shared/helpers/limits';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import { z } from 'zod';
import { bodyOf } from '../routes/requestInput';
import { cleanText, cutTo } from './read/Sheet';

export interface Upload {
  bytes: Buffer;
  name: string;
  dryRun: boolean;
  today: Day | undefined;
  choices: ImportChoices;
}

const FIELD_BYTES = 200_000;

const columns = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('This must be JSON, such as {"Client": "customer"}.');
      return z.NEVER;
    }
  })
  .pipe(
    z.record(
      z.string(),
      field.oneOf(MEANINGS).nullable(),
      'Give each heading its meaning, such as {"Client": "customer"}.',
    ),
  );

const options = z
  .object({
    dryRun: z.stringbool('Use 1 or 0.'),
    fileName: z.string(),
    today: field.day,
    kind: field.oneOf(FILE_KINDS),
    dateOrder: field.oneOf(DATE_ORDERS),
    decimalMark: field.oneOf(DECIMAL_MARKS),
    sheet: z.string(),
    columns,
  })
  .partial();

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
      fields: 10,
      fieldSize: FIELD_BYTES,
    },
  }).single('file'),
);

/** The request's file with its options, from the form or the query string. */
export async function receiveFile(
  request: Request,
  response: Response,
): Promise<Upload> {
  if (Number(request.get('Content-Length')) > LIMITS.importBytes + FIELD_BYTES)
    throw tooLarge();
  if (request.destroyed) throw noFile();
  await receive(request, response).catch((error: unknown) => {
    throw error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge()
      : noFile();
  });
  const { file } = request;
  if (!file) throw noFile();
  const given = Object.entries({ ...request.query, ...bodyOf(request) }).filter(
    ([, value]) => value !== '',
  );
  const {
    dryRun = false,
    today,
    fileName = file.originalname,
    ...choices
  } = parseInput(options, Object.fromEntries(given));
  return {
    bytes: file.buffer,
    name: cutTo(cleanText(fileName), LIMITS.nameLength),
    dryRun,
    today,
    choices,
  };
}
