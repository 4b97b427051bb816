import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Router } from 'express';
import { ownerOf, signInOf } from '../auth/requireSignIn';
import { removeAccount } from '../records/removeAccount';
import { userOf } from '../records/userOf';
import type { Services } from '../Services';
import { presentRecord } from './present';
import type { RemovalHooks } from './RemovalHooks';
import { submitWrite } from './submitWrite';

const RECENT_MS = 15 * 60_000;

export function accountRoutes(services: Services, hooks: RemovalHooks): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    const owner = ownerOf(request);
    response.json(presentRecord(owner, 'me', userOf(owner)));
  });

  router.patch('/me', async (request, response) => {
    const { id } = ownerOf(request);
    const { owner } = await submitWrite(services, request, response, {
      resource: 'me',
      id,
      op: 'update',
    });
    response.json(presentRecord(owner, 'me', userOf(owner)));
  });

  router.delete('/me', async (request, response) => {
    const { ownerId: id, provedAt } = signInOf(request).signIn;
    // Whoever finds a phone has its token, but not a fresh code.
    if (!provedAt || provedAt <= toInstant(services.clock() - RECENT_MS))
      throw new Refusal('fresh_code_needed');
    await removeAccount(services.db, id);
    await hooks.onAccountRemoved(id);
    response.status(204).end();
  });

  return router;
}
