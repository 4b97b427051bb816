// npx tsx tests/sync/simulation/run.ts --schedules 10000 [--first 1] [--steps 12] [--restores]
import { parseArgs } from 'node:util';
import { users } from '../../../backend/db/models/users';
import { startTestBackend } from '../../support/startTestBackend';
import { signInPhone } from '../support/signInPhone';
import { runSchedule } from './runSchedule';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '100' },
    first: { type: 'string', default: '1' },
    steps: { type: 'string', default: '12' },
    restores: { type: 'boolean', default: false },
  },
});
const [first, schedules] = [Number(values.first), Number(values.schedules)];

const backend = await startTestBackend();
const totals: Record<string, number> = { schedules: 0, failed: 0 };
const add = (name: string, count: number): number =>
  (totals[name] = (totals[name] ?? 0) + count);

for (let seed = first; seed < first + schedules; seed++) {
  try {
    // A backup holds every account, so the earlier ones would slow it down.
    if (values.restores) await backend.services.db.delete(users);
    const account = await signInPhone(backend);
    const tally = await runSchedule(
      account,
      seed,
      Number(values.steps),
      values.restores ? backend.services : undefined,
    );
    for (const [name, count] of Object.entries(tally)) add(name, count);
  } catch (error) {
    add('failed', 1);
    process.exitCode = 1;
    console.error(`Seed ${seed}: ${String(error)}`);
  }
  if (add('schedules', 1) % 500 === 0) console.log(JSON.stringify(totals));
}
console.log(`Done: ${JSON.stringify(totals)}`);
await backend.close();
