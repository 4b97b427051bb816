import {
  RULES_HEADER,
  RULES_VERSION,
} from '@pbm/shared/model/records/rulesVersion';
import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import axios from 'axios';
import type { Method, Transport } from './Transport';

const WRITE_TIMEOUT_MS = 20_000;
// A page of a first sync is large, and a venue's signal is poor.
const READ_TIMEOUT_MS = 60_000;
// A recovery can carry a whole studio.
const RECOVERY_TIMEOUT_MS = 15 * 60_000;

function timeoutOf(method: Method, path: string): number {
  if (path === '/recovery') return RECOVERY_TIMEOUT_MS;
  return method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

export function createTransport(serverUrl: string, token?: string): Transport {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  return async ({ method, path, body, cursor }) => {
    const { status, data, headers } = await client.request<unknown>({
      method,
      url: path,
      data: body,
      headers: { [CURSOR_HEADER]: cursor, [RULES_HEADER]: RULES_VERSION },
      timeout: timeoutOf(method, path),
    });
    const head = headers[CURSOR_HEADER.toLowerCase()] as string | undefined;
    return { status, body: data, cursor: head };
  };
}
