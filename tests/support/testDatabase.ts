import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  /** Undefined stands for the embedded engine. */
  url: string | undefined;
  drop: () => Promise<void>;
}

export const SERVER_URL = process.env.TEST_DATABASE_URL || undefined;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server that TEST_DATABASE_URL names, if it is set. */
export async function createTestDatabase(): Promise<TestDatabase> {
  if (!SERVER_URL) return { url: undefined, drop: () => Promise.resolve() };
  const name = `pbm_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
