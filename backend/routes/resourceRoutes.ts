import type { AnyRecord, Resource } from '@pbm/shared/model/records/resources';
import type { User } from '@pbm/shared/model/records/types';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import { AccountRecords } from '../records/AccountRecords';
import { notFound } from '../records/applyWrite';
import type { Services } from '../Services';
import { removeAlbumFiles, type RemovalHooks } from './RemovalHooks';
import { presentRecord, withReplyFields } from './present';
import { bodyOf, idOf } from './requestInput';
import { submitWrite } from './submitWrite';

const chosenId = z.object({ id: field.id.nullish() });

/** Reading and writing single records of one resource. */
export function resourceRoutes(
  services: Services,
  hooks: RemovalHooks,
  resource: Resource,
): Router {
  const router = Router();
  const reply = (user: User, record: AnyRecord | undefined): object => {
    if (!record) throw notFound(resource);
    return presentRecord(
      user,
      resource,
      withReplyFields(services, user, record),
    );
  };

  router.get('/:id', async (request, response) => {
    const records = new AccountRecords(services.db, ownerOf(request));
    response.json(
      reply(records.user, await records.get(resource, idOf(request, resource))),
    );
  });

  router.post('/', async (request, response) => {
    const id = parseInput(chosenId, bodyOf(request)).id ?? randomUUID();
    const { owner, record, changes } = await submitWrite(
      services,
      request,
      response,
      { resource, id, op: 'create' },
    );
    // A repeat of a create whose record has since been removed has only its id to show.
    response
      .status(changes.length > 0 ? 201 : 200)
      .json(record ? reply(owner, record) : { id });
  });

  router.patch('/:id', async (request, response) => {
    const id = idOf(request, resource);
    const { owner, record } = await submitWrite(services, request, response, {
      resource,
      id,
      op: 'update',
    });
    response.json(reply(owner, record));
  });

  router.delete('/:id', async (request, response) => {
    const id = idOf(request, resource);
    const { owner, changes } = await submitWrite(services, request, response, {
      resource,
      id,
      op: 'delete',
    });
    await removeAlbumFiles(hooks, owner.id, changes);
    response.status(204).end();
  });

  return router;
}
