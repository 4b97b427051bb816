import { mkdtemp, open } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@pbm/shared/helpers/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { receiveUpload, tooLarge } from '../files/receiveUpload';
import { PDF_FILE, removeFolder, uploadsFolder } from './albumFiles';

/** An upload that sends nothing for this long has lost its phone. */
const UPLOAD_IDLE_MS = 5 * 60_000;
/** Room for the multipart headers around the file. */
const FORM_BYTES = 16 * 1024;

/** The least that the request's file can weigh, so that it can be refused before it arrives. */
export function announcedBytes(request: Request): number {
  const bytes = Math.max(
    0,
    Number(request.get('Content-Length') ?? 0) - FORM_BYTES,
  );
  if (bytes > LIMITS.pdfBytes) throw tooLarge(LIMITS.pdfBytes);
  return bytes;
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
    request.setTimeout(UPLOAD_IDLE_MS);
    const { path, size } = await receiveUpload(request, response, {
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
    });
    const file = await open(path, 'r+');
    await file.sync().finally(() => file.close());
    return await keep(folder, size);
  } finally {
    await removeFolder(folder);
  }
}
