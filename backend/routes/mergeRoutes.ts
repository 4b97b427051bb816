import { invalid } from '@pbm/shared/errors/Refusal';
import { survivorIdOf } from '@pbm/shared/people/survivorOf';
import type { Customer } from '@pbm/shared/records/types';
import * as field from '@pbm/shared/schemas/fields';
import { parseInput } from '@pbm/shared/schemas/parseInput';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import { notFound, writeLocked } from '../records/applyWrite';
import { withOwnerLock } from '../records/withOwner';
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
    const user = ownerOf(request);
    const survivor = await withOwnerLock(services, user.id, async (account) => {
      const { record } = await writeLocked(account, {
        resource: 'customers',
        op: 'update',
        id,
        body: { mergedInto: into },
        seen: {},
      });
      return account.records.get('customers', survivorIdOf(record as Customer));
    });
    if (!survivor) throw notFound('customers');
    response.json(presentRecord(user, 'customers', survivor));
  });

  return router;
}
