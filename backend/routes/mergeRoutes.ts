import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import { survivorIdOf } from '@pbm/shared/rules/people/survivorOf';
import type { Customer } from '@pbm/shared/model/records/types';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import {
  applyWrites,
  addWrite,
  notFound,
  type WriteRequest,
} from '../records/applyWrite';
import type { Services } from '../Services';
import { presentRecord } from './present';
import { bodyOf, idOf } from './requestInput';

const mergeBody = z.object({ into: field.id });

export function mergeRoutes(services: Services): Router {
  const router = Router();

  router.post('/customers/:id/merge', async (request, response) => {
    const id = idOf(request, 'customers');
    const { into } = parseInput(mergeBody, bodyOf(request));
    if (into === id) throw invalid('into', 'Choose another customer.');
    const merge: WriteRequest = {
      resource: 'customers',
      op: 'update',
      id,
      body: { mergedInto: into },
      seen: {},
    };
    const { owner, result: survivor } = await applyWrites(
      services,
      { ownerId: ownerOf(request).id, writes: [merge] },
      async (changeset) => {
        const { record } = await addWrite(changeset, merge);
        return changeset.records.get(
          'customers',
          survivorIdOf(record as Customer),
        );
      },
    );
    if (!survivor) throw notFound('customers');
    response.json(presentRecord(owner, 'customers', survivor));
  });

  return router;
}
