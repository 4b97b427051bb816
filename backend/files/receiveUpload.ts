import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';

export const tooLarge = (limitBytes: number): Refusal =>
  new Refusal('too_large', { detail: `${limitBytes / 1024 / 1024} MB` });

const noFile = (): Refusal =>
  invalid('file', 'Send the file as the multipart field "file".');

/** Reads a request's multipart form, and resolves to its one file. */
export async function receiveUpload(
  request: Request,
  response: Response,
  options: multer.Options & { limits: { fileSize: number } },
): Promise<Express.Multer.File> {
  // multer would wait for ever on a request that was dropped before it began to listen.
  if (request.destroyed) throw noFile();
  try {
    await promisify(multer(options).single('file'))(request, response);
  } catch (error) {
    const { code, field = '' } = error as multer.MulterError;
    if (code === 'LIMIT_FILE_SIZE') throw tooLarge(options.limits.fileSize);
    if (code === 'LIMIT_FIELD_VALUE')
      throw invalid(field, 'This field is too long.');
    // The disk's faults are the server's. Any other is a broken form or a dropped connection.
    throw error instanceof Error && 'syscall' in error ? error : noFile();
  }
  if (!request.file) throw noFile();
  return request.file;
}
