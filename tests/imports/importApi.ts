import type { ImportReport } from '@pbm/shared/model/imports/ImportReport';
import type { Resource } from '@pbm/shared/model/records/resources';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { ApiClient, Reply, Stored } from '../support/ApiClient';

export type Report = ImportReport<string>;

export const layoutPath = (name: string) =>
  fileURLToPath(new URL(`layouts/${name}.csv`, import.meta.url));

export const layout = (name: string) => readFileSync(layoutPath(name));

export async function sendFile(
  { url, token }: ApiClient,
  file: string | Buffer,
  fields: Record<string, string> = {},
): Promise<Reply<Report>> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([Buffer.from(file)]), 'export.csv');
  const response = await fetch(`${url}/imports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body,
  });
  const { status, headers } = response;
  return { status, headers, body: (await response.json()) as Report };
}

/** The same, but a refusal throws. */
export async function importFile(...args: Parameters<typeof sendFile>) {
  const { body } = await sendFile(...args);
  if (body.error) throw new Error(body.error.message);
  return body;
}

export async function listAll<R extends Resource>(api: ApiClient, resource: R) {
  const pages = await api.syncAll();
  return pages.flatMap(({ changes }) => changes[resource].items as Stored<R>[]);
}

/** Each customer as `billed / paid / outstanding`, and what is held where anything is. */
export async function balances(api: ApiClient) {
  const result: Record<string, string> = {};
  for (const { id, name, mergedInto } of await listAll(api, 'customers')) {
    if (mergedInto) continue;
    const { billed, paid, outstanding, held } = (await api.history(id)).totals;
    result[name] =
      `${billed} / ${paid} / ${outstanding}${Number(held) ? `, ${held} held` : ''}`;
  }
  return result;
}
