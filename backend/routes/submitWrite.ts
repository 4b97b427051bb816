import type { Instant } from '@pbm/shared/helpers/dates/day';
import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import type { Write } from '@pbm/shared/model/requests/write';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import type { Owner } from '../db/models/users';
import { applyWrite, justAfter, type WriteResult } from '../records/applyWrite';
import type { Services } from '../Services';
import { formatCursor } from '../sync/cursor';
import { bodyOf, queryOf } from './requestInput';

const timed = z.object({ updatedAt: field.instant.optional() });

export function editTimeOf(op: Write['op'], body: object): Instant | undefined {
  const { updatedAt } = parseInput(timed, body);
  // A record that is sent back whole has the time of the version that was read, and would lose to it.
  const isWholeRecord = op === 'update' && 'createdAt' in body;
  return updatedAt && isWholeRecord ? justAfter(updatedAt) : updatedAt;
}

/** Puts a request through the write path. */
export async function submitWrite(
  services: Services,
  request: Request,
  response: Response,
  write: Pick<Write, 'resource' | 'id' | 'op'>,
): Promise<WriteResult & { owner: Owner }> {
  const body = bodyOf(request);
  const updatedAt =
    write.op === 'delete'
      ? queryOf(request, timed).updatedAt
      : editTimeOf(write.op, body);
  const { owner, result } = await applyWrite(
    services,
    ownerOf(request).id,
    { ...write, body, updatedAt },
    request.get(CURSOR_HEADER),
  );
  // With this, a phone can tell later that a restore has undone a write it has not yet pulled.
  response.set(CURSOR_HEADER, formatCursor(owner));
  return { ...result, owner };
}
