import { expect, test } from 'vitest';
import type { Save } from '@pbm/shared/records/saves';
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

test('the check notices when lists are replaced whole', async () => {
  async function runUntilOneFails() {
    for (let seed = 1; seed <= 12; seed++) {
      const account = await backend.newAccount();
      const transport = replacingLists(account.transport);
      await runSchedule({ ...account, transport }, seed, 50);
    }
  }
  await expect(runUntilOneFails()).rejects.toThrow(
    /^Gone unseen: \S+\/(lines|events|contacts)\//,
  );
});
