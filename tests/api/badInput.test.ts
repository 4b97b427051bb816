import { RESOURCES } from '@pbm/shared/model/records/resources';
import { CREATE_BODIES, PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf, type Reply } from '../support/ApiClient';
import { seedEveryResource } from '../support/seedEveryResource';
import { outcome, useBackend } from './useBackend';

const world = useBackend();

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\ud800',
      '\udc00',
      '\\u0000',
      "'; --",
      '1e400',
      '-0',
      '0.0001',
      '99999999999.99',
      '9'.repeat(400),
    ],
    ...[
      '0000-01-01',
      '2027-02-30',
      '1900-01-01',
      '2999-12-31',
      '1900-01-01T00:00:00Z',
      '2999-12-31T23:59:59.999Z',
    ],
    ...[
      '9999-12-31T23:59:59-23:59',
      'void',
      'sent',
      'refund',
      'quotation',
      'KWD',
      'constructor',
    ],
    ...[
      null,
      true,
      -1,
      0,
      0.1,
      1e21,
      2 ** 31,
      2 ** 53,
      [],
      [null],
      [{}],
      {},
      { toString: 1 },
    ],
  ),
);

/** `body` with one value, at any depth, replaced or added. */
function damaged(
  body: object,
  extraFields: string[] = [],
): fc.Arbitrary<unknown> {
  const values: Record<string, unknown> = { ...body };
  return fc
    .constantFrom(...Object.keys(body), ...extraFields)
    .chain((field) => {
      const inner = values[field];
      const value =
        inner && typeof inner === 'object'
          ? fc.oneof(awkward, damaged(inner), damaged(inner))
          : awkward;
      return value.map((bad) =>
        Array.isArray(body) ? [bad] : { ...body, [field]: bad },
      );
    });
}

function expectClearAnswer({ status, body }: Reply) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body.error?.message).toMatch(/\w/);
}

async function tryBodies(
  method: string,
  path: string,
  bodies: fc.Arbitrary<unknown>,
) {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        { arbitrary: bodies, weight: 9 },
        { arbitrary: awkward, weight: 1 },
      ),
      async (body) =>
        expectClearAnswer(await world.api.send(method, path, body)),
    ),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 60) },
  );
}

test.each(RESOURCES)(
  'generated bodies for %s never give a 5xx',
  async (resource) => {
    const { id, body } = (
      await seedEveryResource(world.backend.services, world.api)
    )[resource];
    const fields = [CREATE_BODIES, PATCH_BODIES].flatMap((bodies) =>
      Object.keys(bodies[resource].shape),
    );
    const bodies = damaged(body, [...fields, 'id', 'updatedAt']);
    await tryBodies('POST', `/${resource}`, bodies);
    await tryBodies('PATCH', `/${resource}/${id}`, bodies);
    expect(await outcome(world.api.get('/sync'))).toBe('200');
    expect(await outcome(world.api.get('/reminders'))).toBe('200');
  },
);

test('generated bodies for the other routes never give a 5xx', async () => {
  await tryBodies(
    'PATCH',
    '/me',
    damaged({ reminderLeads: [60] }, [
      ...Object.keys(PATCH_BODIES.me.shape),
      'updatedAt',
    ]),
  );
  await tryBodies(
    'POST',
    '/numbering',
    damaged({ numbers: ['INV-2027-999999999'] }),
  );
  await tryBodies('POST', '/auth/code', damaged({ email: 'a@example.com' }));
  await tryBodies(
    'POST',
    '/auth/verify',
    damaged({ email: 'a@example.com', code: '123456' }),
  );
  expect(await outcome(world.api.get('/me'))).toBe('200');
});

test('generated ids and query strings never give a 5xx', async () => {
  const { id } = await world.api.customer();
  const routes = fc.constantFrom(
    ...[
      'GET /sync?updatedSince=',
      'GET /notes?updatedSince=',
      'GET /notes?updatedSince=1&updatedSince=',
      'GET /reminders?timeZone=',
    ],
    ...[
      'GET /orders/x',
      'PATCH /orders/x',
      'DELETE /orders/x',
      `DELETE /customers/${id}?updatedAt=`,
    ],
    ...[
      `GET /customers/${id}/history?today=`,
      `GET /customers/${id}/statement?from=`,
    ],
  );
  const texts = fc.oneof(
    awkward.map((value) =>
      new URLSearchParams({
        v: typeof value === 'string' ? value : JSON.stringify(value),
      })
        .toString()
        .slice(2),
    ),
    fc.constantFrom(
      '%',
      '%E0%A4',
      '9999-12-31T23:59:59.999999999999999Z',
      '2027-01-01T00:00:00.000000000000000Z~9999999999999999',
    ),
  );
  await fc.assert(
    fc.asyncProperty(routes, texts, async (route, text) => {
      const [method, path] = route.split(' ');
      expectClearAnswer(await world.api.send(method, path + text));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a body that is not a JSON object is refused', async () => {
  const { api } = world;
  expect(await outcome(api.post('/customers', '{"name":'))).toBe(
    '400 unreadable_body',
  );
  expect(await outcome(api.post('/customers', '[]'))).toBe('400 invalid');
  expect(
    await outcome(
      api.post(
        '/customers',
        `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
      ),
    ),
  ).toBe('400 invalid');
  expect(
    (await api.post('/customers', { name: 'x', padding: 'x'.repeat(2 ** 20) }))
      .body.error,
  ).toEqual({
    code: 'too_large',
    message: 'This is too large. The limit is 1 MB.',
  });
});

const times = (count: number, item: object) => Array(count).fill(item);
const [line] = linesOf(1);

test.each<[string, number, (size: number) => object]>([
  ['title', 200, (size) => ({ title: 'é'.repeat(size) })],
  ['notes', 20_000, (size) => ({ notes: 'é'.repeat(size) })],
  ['lines', 500, (size) => ({ lines: times(size, line) })],
  [
    'events',
    50,
    (size) => ({ events: times(size, { startsAt: '2027-06-01T10:00:00Z' }) }),
  ],
  ['lines.0.qty', 100_000, (qty) => ({ lines: [{ ...line, qty }] })],
  ['lines.0.unitPrice', 99_999_999_999, (price) => ({ lines: linesOf(price) })],
  [
    'lines',
    99_999,
    (qty) => ({ lines: [{ ...line, qty, unitPrice: 1_000_000 }] }),
  ],
])(
  '%s takes %i and names its limit beyond that',
  async (field, limit, fieldsOf) => {
    const path = `/orders/${(await world.api.order()).id}`;
    expect(await outcome(world.api.patch(path, fieldsOf(limit)))).toBe('200');
    expect(await world.api.patch(path, fieldsOf(limit + 1))).toMatchObject({
      status: 400,
      body: { error: { field, message: expect.stringMatching(/\d0/) } },
    });
  },
);

test('the largest amount is stored exactly', async () => {
  const { id, customerId } = await world.api.invoice('99999999999.99');
  await world.api.payment(id, '99999999999.98');
  expect(await world.api.totals(customerId)).toBe(
    '99999999999.99 / 99999999999.98 / 0.01',
  );
});
