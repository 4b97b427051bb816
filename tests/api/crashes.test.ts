import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient, paymentBody, signIn } from '../support/ApiClient';
import { createSite } from '../support/createSite';
import { serveCli } from '../support/runCli';

test(
  '20 kills in mid-write lose no acknowledged write, and double none',
  { timeout: 600_000 },
  async () => {
    const site = await createSite();
    let server = await serveCli(site.environment);
    onTestFinished(() => server.stop('SIGKILL').then(site.remove));
    const first = await signIn(server);
    const invoice = await first.invoice(1_000_000);
    const acknowledged: string[] = [];
    const unanswered: string[] = [];

    const pay = (id: string) =>
      new ApiClient(server.url, first.token).post(
        '/payments',
        paymentBody(invoice.id, 1, { id }),
      );

    async function payUntilKilled() {
      for (;;) {
        const id = randomUUID();
        const reply = await pay(id).catch(() => undefined);
        if (!reply) return unanswered.push(id);
        expect(reply.status).toBe(201);
        acknowledged.push(id);
      }
    }

    for (let kill = 0; kill < 20; kill++) {
      const before = acknowledged.length;
      const writers = Promise.all([
        payUntilKilled(),
        payUntilKilled(),
        payUntilKilled(),
      ]);
      while (acknowledged.length < before + 3) await setTimeout(1);
      await setTimeout(kill);
      await server.stop('SIGKILL');
      await writers;
      server = await serveCli(site.environment);
    }

    // As a phone would, send again whatever got no answer.
    for (const id of unanswered) await pay(id);
    const api = new ApiClient(server.url, first.token);
    const synced = (await api.syncAll()).flatMap(({ changes }) =>
      changes.payments.items.map(({ id }) => id),
    );
    expect(synced.sort()).toEqual([...acknowledged, ...unanswered].sort());
    expect((await api.history(invoice.customerId)).totals.paid).toBe(
      `${synced.length}.00`,
    );
  },
);
