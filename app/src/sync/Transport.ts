export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface ApiRequest {
  method: Method;
  /** From the API's root, with any query. */
  path: string;
  body?: unknown;
  /** The newest state of the backend that this phone knows of. */
  cursor?: string;
}

export interface ApiReply {
  status: number;
  /** Parsed where it is JSON, and otherwise the text. */
  body: unknown;
  /** After a write, the state of the backend that includes it. */
  cursor?: string;
}

/** Resolves with whatever answered, and rejects when nothing did. */
export type Transport = (request: ApiRequest) => Promise<ApiReply>;
