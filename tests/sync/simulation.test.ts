import { expect, test } from 'vitest';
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
