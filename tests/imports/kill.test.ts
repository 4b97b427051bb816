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
    async function timed(request: Promise<unknown>) {
      const start = performance.now();
      await request;
      return performance.now() - start;
    }
    const undo = async () => {
      const { items } = await api().ok<{ items: { id: string }[] }>(
        'GET',
        '/imports',
      );
      return api().delete(`/imports/${items[0].id}`);
    };

    /** Kills the backend `ms` into a request. The list of imports and what a phone gets must then agree. */
    async function killDuring(request: Promise<unknown>, ms: number) {
      const wasCut = request.then(
        () => false,
        () => true,
      );
      await setTimeout(ms);
      await server.stop('SIGKILL');
      server = await serveCli(site.environment);
      const pages = await api().syncAll();
      const counts = (['customers', 'documents', 'payments'] as const).map(
        (resource) =>
          pages.flatMap(({ changes }): unknown[] => changes[resource].items)
            .length,
      );
      const { items } = await api().ok<{ items: unknown[] }>('GET', '/imports');
      expect(counts).toEqual(items.length > 0 ? ALL : NONE);
      return wasCut;
    }

    await importFile(api(), FILE, { dryRun: '1' });
    const importMs = await timed(importFile(api(), FILE));
    const undoMs = await timed(undo());
    // Storing is the longer half of each.
    const importWasCut = await killDuring(
      importFile(api(), FILE),
      importMs * 0.6,
    );
    await importFile(api(), FILE);
    expect([importWasCut, await killDuring(undo(), undoMs * 0.6)]).toContain(
      true,
    );
  },
);
