import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Response } from 'express';
import { pageFile } from './albumFiles';

export async function sendPageImage(
  response: Response,
  folder: string,
  page: number,
): Promise<void> {
  const image = await readFile(join(folder, pageFile(page))).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT'
        ? new Refusal('not_found', { detail: 'page' })
        : error;
    },
  );
  response.type('jpeg').send(image);
}
