import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { StandIn } from '../../../backend/startStandIn';
import { signIn } from '../../support/ApiClient';
import { seedEveryResource } from '../../support/seedEveryResource';
import { startTestBackend } from '../../support/startTestBackend';
import { backUp } from './backUp';
import { signInPhone } from './signInPhone';

/** One backend for a test file. */
export function useBackend() {
  let standIn: StandIn;
  beforeAll(async () => {
    standIn = await startTestBackend();
  });
  afterAll(() => standIn.close());
  return {
    database: () => standIn.services.db,
    /** Takes a backup, and returns a way to restore it. */
    async backUp() {
      const { restore, remove } = await backUp(standIn.services);
      onTestFinished(async () => {
        await remove();
        // Or each backup would also carry the accounts of every test before it.
        await standIn.services.db.execute(sql`truncate users cascade`);
      });
      return restore;
    },
    services: () => standIn.services,
    newAccount: () => signInPhone(standIn),
    signIn: (email: string) => signInPhone(standIn, email),
    api: (email: string) => signIn(standIn, email),
    async seed(email: string) {
      const api = await signIn(standIn, email);
      return { api, seeded: await seedEveryResource(standIn.services, api) };
    },
  };
}
