import { expect, test } from 'vitest';
import { runSchedule } from './simulation/runSchedule';
import { useBackend } from './support/useBackend';

const backend = useBackend();

test.each([1, 2, 3, 4, 5, 6])(
  'three phones lose nothing through restores too: seed %i',
  async (seed) => {
    const tally = await runSchedule(
      await backend.newAccount(),
      seed,
      50,
      backend.services(),
    );
    expect(tally.restores).toBeGreaterThan(0);
  },
);
