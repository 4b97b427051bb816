import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

const PAUSE_MS = 2000;
const PROBE_MS = 3000;

/** A refusal is an answer too: only silence counts against the server. */
async function answers(config: pg.ClientConfig): Promise<boolean> {
  const probe = new pg.Client(config).on('error', () => undefined);
  const answered = await Promise.race([
    probe.connect().then(
      () => true,
      () => true,
    ),
    setTimeout(PROBE_MS, false, { ref: false }),
  ]);
  if (answered) void probe.end();
  else probe.connection.stream.destroy();
  return answered;
}

/**
 * Fails the queries that wait on a server which has stopped answering. A time limit on queries
 * could not tell that from a long restore, so a new connection asks whether the server is there.
 */
export async function watchServer(
  pool: pg.Pool,
  config: pg.ClientConfig,
): Promise<void> {
  const busySince = new Map<pg.PoolClient, number>();
  pool.on('acquire', (client) => busySince.set(client, performance.now()));
  pool.on('release', (_error, client) => busySince.delete(client));

  while (!pool.ending) {
    await setTimeout(PAUSE_MS, undefined, { ref: false });
    const waited = performance.now() - Math.min(...busySince.values());
    // Asked twice, since a busy moment in this process can look like silence.
    if (waited < PAUSE_MS || (await answers(config)) || (await answers(config)))
      continue;
    for (const client of busySince.keys())
      client.connection.stream.destroy(new Error('the server does not answer'));
  }
}
