export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface ApiRequest {
  method: Method;
  /** From the API's root, with any query. */
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiReply {
  status: number;
  /** Parsed where it is JSON, and otherwise the text. */
  body: unknown;
}

/** Resolves with whatever answered, and rejects when nothing did. */
export type Transport = (request: ApiRequest) => Promise<ApiReply>;
