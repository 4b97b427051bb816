import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient, signIn } from '../support/ApiClient';
import { createSite } from '../support/createSite';
import { serveCli } from '../support/runCli';
import { importFile } from './importApi';

const COUNT = 3000;
const FILE = [
  'Invoice,Client,Date,Total,Paid',
  ...Array.from(
    { length: COUNT },
    (_, n) => `A${n},Client ${n % 500},2025-03-14,100,40`,
  ),
].join('\n');
const ALL = [500, COUNT, COUNT];
const NONE = [0, 0, 0];

test(
  'a kill in the middle of an import or its undo leaves all of it or none',
  { timeout: 600_000 },
  async () => {
    const site = await createSite();
    let server = await serveCli(site.environment);
    onTestFinished(() => server.stop('SIGKILL').then(site.remove));
    const { token } = await signIn(server);
    const api = () => new ApiClient(server.url, token);
    const list = () =>
      api().ok<{ items: { id: string }[]; progress: number | null }>(
        'GET',
        '/imports',
      );

    /** Kills the backend while `request` is unanswered, and counts what a phone then gets. */
    async function killDuring(
      request: Promise<unknown>,
      moment: () => Promise<unknown>,
    ) {
      const answer = request.then(
        () => 'answered',
        () => 'killed',
      );
      await Promise.race([moment(), answer]);
      await server.stop('SIGKILL');
      expect(await answer).toBe('killed');
      server = await serveCli(site.environment);
      const pages = await api().syncAll();
      return (['customers', 'documents', 'payments'] as const).map(
        (resource) =>
          pages.flatMap(({ changes }): unknown[] => changes[resource].items)
            .length,
      );
    }
    async function partlyStored() {
      while ((await list()).progress === null) await setTimeout(1);
    }

    expect(await killDuring(importFile(api(), FILE), list)).toEqual(NONE);
    expect((await list()).items).toEqual([]);

    expect(await killDuring(importFile(api(), FILE), partlyStored)).toEqual(
      ALL,
    );
    const [stored] = (await list()).items;
    expect((await importFile(api(), FILE)).id).toBeNull();

    expect(
      await killDuring(api().delete(`/imports/${stored?.id}`), partlyStored),
    ).toEqual(NONE);
    expect(await list()).toEqual({ items: [], progress: null });
  },
);
