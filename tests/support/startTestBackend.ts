import {
  startStandIn,
  type StandIn,
  type StandInOptions,
} from '../../backend/startStandIn';
import { databaseTemplate } from './databaseTemplate';
import { createTestDatabase } from './testDatabase';

/** The stand-in, on a fresh database of the TEST_DATABASE_URL server when that is set. One a test file. */
export async function startTestBackend(
  options: StandInOptions = {},
): Promise<StandIn> {
  const database = await createTestDatabase();
  const backend = await startStandIn({
    databaseUrl: database.url,
    inMemory: { template: await databaseTemplate() },
    ...options,
  });
  return { ...backend, close: () => backend.close().finally(database.drop) };
}
