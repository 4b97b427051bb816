import { mkdtemp, open } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { invalid, Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { PDF_FILE, removeFolder, uploadsFolder } from './albumFiles';

/** An upload that sends nothing for this long has lost its phone. */
const UPLOAD_IDLE_MS = 5 * 60_000;
/** Room for the multipart headers around the file. */
const FORM_BYTES = 16 * 1024;

const tooLarge = (): Refusal =>
  new Refusal('too_large', { detail: `${LIMITS.pdfBytes / 1024 / 1024} MB` });

const noFile = (): Refusal =>
  invalid('file', 'Send the PDF as the multipart field "file".');

/** The least that the request's file can weigh, so that it can be refused before it arrives. */
export function announcedBytes(request: Request): number {
  const bytes = Math.max(
    0,
    Number(request.get('Content-Length') ?? 0) - FORM_BYTES,
  );
  if (bytes > LIMITS.pdfBytes) throw tooLarge();
  return bytes;
}

async function streamTo(
  folder: string,
  request: Request,
  response: Response,
): Promise<void> {
  const receive = multer({
    storage: multer.diskStorage({
      destination: folder,
      filename: (_request, _file, name) => name(null, PDF_FILE),
    }),
    limits: {
      fileSize: LIMITS.pdfBytes,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  }).single('file');
  // multer would wait for ever on a request that was dropped before it began to listen.
  if (request.destroyed) throw noFile();
  request.setTimeout(UPLOAD_IDLE_MS);
  try {
    await promisify(receive)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw tooLarge();
    // The disk's faults are the server's. Any other is a broken form or a dropped connection.
    throw error instanceof Error && 'syscall' in error ? error : noFile();
  }
}

/**
 * Streams the request's PDF into a folder of its own, which `keep` may move.
 * However it ends, nothing stays among the uploads.
 */
export async function receivePdf<T>(
  dataDir: string,
  request: Request,
  response: Response,
  keep: (folder: string, bytes: number) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(uploadsFolder(dataDir), 'album-'));
  try {
    await streamTo(folder, request, response);
    if (!request.file) throw noFile();
    const file = await open(request.file.path, 'r+');
    await file.sync().finally(() => file.close());
    return await keep(folder, request.file.size);
  } finally {
    await removeFolder(folder);
  }
}
