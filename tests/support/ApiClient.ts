import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type { FlatEntry } from '@pbm/shared/views/history/flattenEntry';
import type { CustomerTotals } from '@pbm/shared/views/history/customerTotals';
import type { Resource } from '@pbm/shared/model/records/resources';
import type { SyncPage } from '@pbm/shared/model/requests/syncPage';
import type { HISTORY_DECIMALS } from '@pbm/shared/views/history/replyDecimals';
import type { Wire, WireRecord } from '@pbm/shared/model/records/wire';
import { randomUUID } from 'node:crypto';

export type Stored<R extends Resource> = WireRecord<R> & {
  ownerId: string;
};
export type History = Wire<
  { totals: CustomerTotals; entries: FlatEntry[] },
  typeof HISTORY_DECIMALS
>;
type WirePage = Omit<SyncPage, 'changes' | 'user'> & {
  changes: { [R in Resource]: { items: Stored<R>[]; removed: string[] } };
  user: WireRecord<'me'>;
};
type Fields = Record<string, unknown>;

export interface Reply<T = Fields> {
  status: number;
  headers: Headers;
  body: T & { error?: ErrorBody };
}

export const ISSUE_DATE = '2027-01-10';

export const linesOf = (unitPrice: number | string) => [
  { description: 'Photography', qty: 1, unitPrice },
];

/** The REST API as one account. `get`, `post`, `patch` and `delete` return any reply; the rest throw on a refusal. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token = '',
    readonly headers: Record<string, string> = {},
  ) {}

  /** A string body is sent as it is. */
  async send<T = Fields>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Reply<T>> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${this.token}`,
        ...this.headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    return {
      status,
      headers,
      body: JSON.parse(text || '{}') as Reply<T>['body'],
    };
  }

  get = <T = Fields>(path: string) => this.send<T>('GET', path);
  post = <T = Fields>(path: string, body?: unknown) =>
    this.send<T>('POST', path, body);
  patch = <T = Fields>(path: string, body: unknown) =>
    this.send<T>('PATCH', path, body);
  delete = (path: string) => this.send('DELETE', path);

  async ok<T = Fields>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<T> {
    const reply = await this.send<T>(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
  }

  create = <R extends Resource>(resource: R, body: Fields) =>
    this.ok<Stored<R>>('POST', `/${resource}`, body);
  read = <R extends Resource>(resource: R, id: string) =>
    this.ok<Stored<R>>('GET', `/${resource}/${id}`);
  edit = <R extends Resource>(resource: R, id: string, body: Fields) =>
    this.ok<Stored<R>>('PATCH', `/${resource}/${id}`, body);
  remove = (resource: Resource, id: string) =>
    this.ok('DELETE', `/${resource}/${id}`);

  me = () => this.ok<WireRecord<'me'>>('GET', '/me');
  sync = (cursor = '') =>
    this.ok<WirePage>('GET', `/sync?updatedSince=${cursor}`);
  history = (customerId: string, today = '') =>
    this.ok<History>('GET', `/customers/${customerId}/history?today=${today}`);

  /** Every page from `cursor` on. */
  async syncAll(cursor = ''): Promise<WirePage[]> {
    const page = await this.sync(cursor);
    return page.more ? [page, ...(await this.syncAll(page.cursor))] : [page];
  }

  /** As `billed / paid / outstanding`. */
  async totals(customerId: string): Promise<string> {
    const { billed, paid, outstanding } = (await this.history(customerId))
      .totals;
    return `${billed} / ${paid} / ${outstanding}`;
  }

  customer = (fields: Fields = {}) =>
    this.create('customers', { name: 'Asha Rao', ...fields });

  /** Makes a customer too, unless `customerId` is given. */
  order = async (fields: Fields = {}) =>
    this.create('orders', {
      title: 'Wedding',
      ...fields,
      customerId: fields.customerId ?? (await this.customer()).id,
    });

  /** A draft with one line. Makes an order too, unless `orderId` is given. */
  invoice = async (amount: number | string, fields: Fields = {}) =>
    this.create('documents', {
      kind: 'invoice',
      issueDate: ISSUE_DATE,
      dueDate: '2027-02-10',
      lines: linesOf(amount),
      ...fields,
      orderId: fields.orderId ?? (await this.order()).id,
    });

  payment = (
    documentId: string,
    amount: number | string,
    fields: Fields = {},
  ) => this.create('payments', paymentBody(documentId, amount, fields));
}

export const paymentBody = (
  documentId: string,
  amount: number | string,
  fields: Fields = {},
) => ({
  documentId,
  amount,
  date: ISSUE_DATE,
  method: 'cash',
  ...fields,
});

export interface SignInServer {
  url: string;
  codeFor: (email: string) => string | Promise<string>;
}

/** Signs in, to a fresh account unless `email` is given. */
export async function signIn(
  { url, codeFor }: SignInServer,
  email = `${randomUUID()}@example.com`,
): Promise<ApiClient> {
  const visitor = new ApiClient(url);
  await visitor.ok('POST', '/auth/code', { email });
  const code = await codeFor(email);
  const { token } = await visitor.ok<{ token: string }>(
    'POST',
    '/auth/verify',
    { email, code },
  );
  return new ApiClient(url, token);
}
