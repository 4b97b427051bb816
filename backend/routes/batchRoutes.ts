import { LIMITS } from '@pbm/shared/helpers/limits';
import { lostEditSchema } from '@pbm/shared/model/requests/LostEdit';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { seenSchema } from '@pbm/shared/model/requests/Seen';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import type { Owner } from '../db/models/users';
import { forEachWrite } from '../records/applyBatch';
import { applyBatchOnce } from '../records/applyBatchOnce';
import {
  applyWrites,
  type WriteRequest,
  type WriteResult,
} from '../records/applyWrite';
import type { Changeset } from '../records/changeset/Changeset';
import type { Stored } from '../records/changeset/withChangeset';
import { userOf } from '../records/userOf';
import type { Services } from '../Services';
import { applySaves } from '../sync/applySaves';
import { formatCursor } from '../sync/cursor';
import { keepLostEdit } from '../sync/keepLostEdit';
import { presentRecord, withReplyFields } from './present';
import { removeAlbumFiles, type RemovalHooks } from './RemovalHooks';
import { bodyOf } from './requestInput';
import { editTimeOf } from './submitWrite';

const write = z.object(
  {
    resource: field.oneOf([...RESOURCES, 'me']),
    op: field.oneOf(['create', 'update', 'delete']),
    id: field.id,
    body: field.values.default({}),
    updatedAt: field.instant.optional(),
  },
  'A write must be an object.',
);

const isAllowed = ({ resource, op }: z.output<typeof write>): boolean =>
  resource !== 'me' || op === 'update';
const ONLY_UPDATED = { path: ['op'], error: 'Settings can only be updated.' };

const scriptWrite = write.refine(isAllowed, ONLY_UPDATED);
const deviceWrite = write
  .extend({ seen: seenSchema.optional() })
  .refine(isAllowed, ONLY_UPDATED);

const batchBody = z.object({
  writes: field.listOf(z.unknown(), LIMITS.batchWrites, 'writes'),
});

const save = z.object({
  key: field.requiredName('A key'),
  writes: field.listOf(deviceWrite, LIMITS.batchWrites, 'writes'),
  alike: field.listOf(field.token(), LIMITS.listLength, 'ids').optional(),
});

const savesBody = z.object({
  saves: field
    .listOf(save, LIMITS.batchWrites, 'saves')
    .refine(
      (saves) =>
        saves.flatMap(({ writes }) => writes).length <= LIMITS.batchWrites,
      'Use at most 1,000 writes.',
    ),
});

const lostEditBody = z.object({ id: field.id, lost: lostEditSchema });

function readScriptWrite(given: unknown): WriteRequest {
  const { updatedAt, ...request } = parseInput(scriptWrite, given);
  const { op, body } = request;
  const timed = updatedAt ? { ...body, updatedAt } : body;
  return { ...request, updatedAt: editTimeOf(op, timed) };
}

/** Many writes in one request: a script's batch, and a device's waiting saves. */
export function batchRoutes(services: Services, hooks: RemovalHooks): Router {
  const router = Router();

  async function store<T>(
    request: Request,
    response: Response,
    writes: WriteRequest[],
    job: (changeset: Changeset) => Promise<T>,
  ): Promise<Stored<T>> {
    const ownerId = ownerOf(request).id;
    const cursor = request.get(CURSOR_HEADER);
    const stored = await applyWrites(
      services,
      { ownerId, writes, cursor },
      job,
    );
    response.set(CURSOR_HEADER, formatCursor(stored.owner));
    return stored;
  }

  function presentResult(
    owner: Owner,
    { resource }: WriteRequest,
    { record }: WriteResult,
  ): object | null {
    if (resource === 'me') return presentRecord(owner, 'me', userOf(owner));
    if (!record) return null;
    const whole = withReplyFields(services, owner, record);
    return presentRecord(owner, resource, whole);
  }

  router.post('/batch', async (request, response) => {
    const given = parseInput(batchBody, bodyOf(request)).writes;
    const writes = await forEachWrite(given, readScriptWrite);
    const { owner, result: results } = await store(
      request,
      response,
      writes,
      (changeset) => applyBatchOnce(changeset, writes),
    );
    const changes = results.flatMap((each) => each.changes);
    await removeAlbumFiles(hooks, ownerOf(request).id, changes);
    response.json({
      results: writes.map((each, at) => {
        const result = results[at];
        return result && presentResult(owner, each, result);
      }),
    });
  });

  router.post('/sync', async (request, response) => {
    const { saves } = parseInput(savesBody, bodyOf(request));
    const writes = saves.flatMap((each) => each.writes);
    const { result } = await store(request, response, writes, (changeset) =>
      applySaves(changeset, saves),
    );
    const { results, changes } = result;
    await removeAlbumFiles(hooks, ownerOf(request).id, changes);
    response.json({ results });
  });

  router.post('/sync/lost-edits', async (request, response) => {
    const { id, lost } = parseInput(lostEditBody, bodyOf(request));
    await store(request, response, [], (changeset) =>
      keepLostEdit(changeset, id, lost),
    );
    response.json({ id });
  });

  return router;
}
