import type { Write } from '@pbm/shared/writes/write';
import type { Edit } from '../../../app/src/sync/StudioSync';
import type { ApiReply, ApiRequest } from '../../../app/src/sync/Transport';
import type { TestPhone } from '../support/TestPhone';

export interface Told {
  phone: TestPhone;
  edit: Edit;
  /** `none`: the app crashed before it answered. */
  answer: 'saved' | 'failed' | 'none';
}

export interface Delivery {
  phone: TestPhone;
  write: Write;
  reply: ApiReply;
}

const OPS = { POST: 'create', PATCH: 'update', DELETE: 'delete' } as const;

/** What the users were told and what reached the backend, each in order. */
export class Journal {
  readonly told: Told[] = [];
  readonly deliveries: Delivery[] = [];
  readonly retried: Write[] = [];
  readonly discarded: Write[] = [];
  crashes = 0;
  faults = 0;

  get accepted(): Delivery[] {
    return this.deliveries.filter(({ reply }) => reply.status < 300);
  }

  noteDelivery(phone: TestPhone, request: ApiRequest, reply: ApiReply): void {
    if (request.method === 'GET' || request.path === '/numbering') return;
    const url = new URL(request.path, 'https://studio.example.com');
    const [, resource, pathId] = url.pathname.split('/');
    const {
      id = pathId,
      updatedAt = url.searchParams.get('updatedAt'),
      ...body
    } = (request.body ?? {}) as Record<string, unknown>;
    const write = { op: OPS[request.method], resource, id, body, updatedAt };
    this.deliveries.push({ phone, write: write as Write, reply });
  }

  /** Someone deleted this record, or a customer that could have taken it along. */
  mayBeRemoved({ resource, id }: Pick<Write, 'resource' | 'id'>): boolean {
    return this.told.some(
      ({ edit, answer }) =>
        edit.op === 'delete' &&
        answer !== 'failed' &&
        (edit.id === id ||
          (edit.resource === 'customers' && resource !== 'payments')),
    );
  }
}
