import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { removedAccounts } from '../db/models/removedAccounts';
import type { Services } from '../Services';

const accountId = z.object({ id: field.id });

/** It needs no sign-in: the device that asks has just lost its own, and wants to know why. */
export const deletedAccountRoutes = ({ db }: Services): Router =>
  Router().get('/deleted-accounts/:id', async (request, response) => {
    const { id } = parseInput(accountId, request.params);
    const count = await db.$count(removedAccounts, eq(removedAccounts.id, id));
    response.set('Cache-Control', 'no-store').json({ deleted: count > 0 });
  });
