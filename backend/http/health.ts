import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { setTimeout } from 'node:timers/promises';
import type { Services } from '../Services';

const PATIENCE_MS = 5000;

export const health =
  ({ db }: Services): RequestHandler =>
  async (_request, response) => {
    const answered = await Promise.race([
      db.execute(sql`select 1`).then(() => true),
      setTimeout(PATIENCE_MS, false, { ref: false }),
    ]);
    if (!answered) throw new Refusal('database_silent');
    response.json({ status: 'ok' });
  };
