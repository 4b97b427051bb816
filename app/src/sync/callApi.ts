import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { z } from 'zod';
import { wordsForStatus } from './failureWords';
import type { ApiReply, ApiRequest, Method, Transport } from './Transport';

/** No answer, a failure of the server's own, or an answer from something that is not this API. */
export class Unreachable extends Error {
  /** The HTTP status, if anything answered. */
  readonly status: number | undefined;

  constructor(status?: number, message = wordsForStatus(status)) {
    super(message);
    this.name = 'Unreachable';
    this.status = status;
  }
}

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  index: z.number().optional(),
});

const errorReply = z.object({ error: errorBody });

/** A successful reply. It throws a Refusal for this API's 4xx errors, and Unreachable for any other failure. */
export async function requestApi(
  transport: Transport,
  request: ApiRequest,
): Promise<ApiReply> {
  const reply = await transport(request).catch(() => {
    throw new Unreachable();
  });
  const { status } = reply;
  if (status === 204) return { ...reply, body: undefined };
  const isJson = typeof reply.body === 'object' && reply.body !== null;
  if (status >= 200 && status < 300 && isJson) return reply;

  const error = errorReply.safeParse(reply.body).data?.error;
  if (error && status >= 400 && status < 500) {
    throw Refusal.fromBody(status, error);
  }
  throw new Unreachable(status, error?.message);
}

/** A direct call, outside the queue. It fails as `requestApi` does. */
export async function callApi<T>(
  transport: Transport,
  method: Method,
  path: string,
  body?: unknown,
): Promise<T> {
  return (await requestApi(transport, { method, path, body })).body as T;
}
