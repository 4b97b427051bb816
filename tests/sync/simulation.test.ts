import { expect, test } from 'vitest';
import type { Save } from '@pbm/shared/model/requests/saves';
import type { Transport } from '../../app/src/sync/Transport';
import { runSchedule } from './simulation/runSchedule';
import { useBackend } from './support/useBackend';

const backend = useBackend();

test.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  'three phones lose and double nothing through faults and crashes: seed %i',
  async (seed) => {
    const tally = await runSchedule(await backend.newAccount(), seed, 50);
    expect(tally.faults).toBeGreaterThan(0);
    expect(tally.crashes).toBeGreaterThan(0);
  },
);

/** Makes each list that a phone sends replace the backend's, as a script's does. */
const replacingLists =
  (transport: Transport): Transport =>
  (request) => {
    const body = structuredClone(request.body) as
      { saves?: Save[] } | undefined;
    for (const write of body?.saves?.flatMap(({ writes }) => writes) ?? []) {
      if (
        write.op === 'update' &&
        Object.values(write.body).some(Array.isArray)
      ) {
        Object.assign(write, { seen: undefined, updatedAt: undefined });
      }
    }
    return transport({ ...request, body });
  };

/** Keeps the lines of edits from whoever reads the backend. */
const losingLines =
  (transport: Transport): Transport =>
  async (request) => {
    const reply = await transport(request);
    const page = reply.body as
      { changes?: { activity: { items: { kind: string }[] } } } | undefined;
    const lines = page?.changes?.activity;
    if (lines)
      lines.items = lines.items.filter(({ kind }) => kind !== 'edited');
    return reply;
  };

test.each([
  [
    'lists are replaced whole',
    replacingLists,
    /^Gone unseen: \S+\/(lines|events|contacts|instalments)\//,
  ],
  ['change lines are lost', losingLines, /^A line is doubled or lost/],
])('the check notices when %s', async (_fault, damage, complaint) => {
  async function runUntilOneFails() {
    for (let seed = 1; seed <= 12; seed++) {
      const account = await backend.newAccount();
      const transport = damage(account.transport);
      await runSchedule({ ...account, transport }, seed, 50);
    }
  }
  await expect(runUntilOneFails()).rejects.toThrow(complaint);
});
