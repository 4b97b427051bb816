import { id, listOf } from '@pbm/shared/helpers/input/fields';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { MODELS } from '@pbm/shared/model/models';
import { CREATE_BODIES } from '@pbm/shared/model/requests/bodies';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { signIn } from '../support/ApiClient';
import { outcome, useBackend } from './useBackend';

const parsed = vi.hoisted(() => new Set<unknown>());
vi.mock('@pbm/shared/helpers/input/parseInput', async (original) => {
  const { parseInput } = await original();
  return {
    parseInput(schema, input) {
      parsed.add(schema);
      return parseInput(schema, input);
    },
  };
});
const routes = vi.spyOn(express.Router.prototype, 'route');
const world = useBackend();

const LONG_TEXTS = ['x', '0'].map((sign) => sign.repeat(LIMITS.bodyBytes + 1));
const refusesUnread = (schema, oversized) =>
  schema.safeParse(oversized).error?.issues.every(({ path }) => !path.length);

/** The paths of the lists and texts in `schema` that take any size. `gate` is what checks a value first. */
function unlimited(schema, path: string, gate = schema): string[] {
  const { def } = schema;
  const unless = (isLimited) => (isLimited ? [] : [path]);
  switch (def.type) {
    case 'object':
      return Object.entries(def.shape).flatMap(([name, part]) =>
        unlimited(part, `${path}.${name}`),
      );
    case 'union':
      return def.options.flatMap((option) => unlimited(option, path));
    case 'pipe':
      return [def.in, def.out].flatMap((end) => unlimited(end, path, gate));
    case 'array':
      return [
        ...unless(
          refusesUnread(gate, Array(LIMITS.listLength + 1).fill(Symbol())),
        ),
        ...unlimited(def.element, `${path}[]`),
      ];
    case 'record':
      return [
        ...unless(refusesUnread(gate, { ...Array(100_000).fill(Symbol()) })),
        ...unlimited(def.valueType, `${path}{}`),
      ];
    case 'string':
      return unless(LONG_TEXTS.every((text) => !gate.validate(text)));
    default:
      return def.innerType ? unlimited(def.innerType, path, gate) : [];
  }
}

test('the search for unlimited input finds each kind', () => {
  const open = z.object({
    text: z.string().optional(),
    checkedLate: z
      .array(z.int())
      .refine((list) => list.length < 3)
      .optional(),
    map: z.record(z.string(), z.unknown()),
  });
  expect(unlimited(open, '')).toEqual(['.text', '.checkedLate', '.map']);
});

test('every list and text that any route reads has a limit', async () => {
  const found = [
    ...Object.entries(CREATE_BODIES).flatMap(([name, body]) =>
      unlimited(body, name),
    ),
    ...Object.entries(MODELS).flatMap(([model, { fields }]) =>
      Object.entries(fields).flatMap(([name, { schema }]) =>
        unlimited(schema, `${model}.${name}`),
      ),
    ),
  ];
  const walked = new Set();
  let api = world.api;
  for (const { value: route } of routes.mock.results) {
    for (const method of Object.keys(route.methods)) {
      const path = String(route.path).replace(/:\w+/g, randomUUID());
      const { status } = await fetch(api.url + path, {
        method: method.toUpperCase(),
        headers: { Authorization: `Bearer ${api.token}` },
      });
      if (status === 204) api = await signIn(world.backend);
      for (const schema of parsed) {
        if (!walked.has(schema)) found.push(...unlimited(schema, route.path));
        walked.add(schema);
      }
    }
  }
  expect(walked.size).toBeGreaterThan(15);
  expect(found).toEqual([]);
});

test.each(['/customers', '/sync', '/batch', '/recovery', '/auth/code'])(
  '%s refuses deep nesting and a huge list before it parses them',
  async (path) => {
    const deep = `{"notes":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
    const long = `{"records":[${'{},'.repeat(LIMITS.listLength)}{}]}`;
    expect(await outcome(world.api.post(path, deep))).toBe('400 invalid');
    expect(await outcome(world.api.post(path, long))).toBe('413 too_large');
  },
);

test('a body with a great many different field names is refused', async () => {
  const pairs = Array.from(
    { length: 150_000 },
    (_, n) => `{"a${n}":0,"b${n}":0}`,
  );
  const { body } = await world.api.post(
    '/recovery',
    `{"records":[${pairs.join()}]}`,
  );
  expect(body.error?.message).toContain('200,000 different field names');
});

test('brackets, commas and quotes inside a text count for nothing', async () => {
  const notes = `\\"${'[{,'.repeat(100)}\\`;
  expect(await world.api.customer({ notes })).toMatchObject({ notes });
});

test('a long list of bad items is refused at its first', async () => {
  const good = { resource: 'notes', id: randomUUID(), record: null };
  const records = [good, ...Array(100_000).fill({ ...good, id: 1 })];
  const { body } = await world.api.post('/recovery', {
    cursor: '',
    user: {},
    records,
  });
  expect(body.error?.field).toBe('records.1.id');

  const ids = listOf(id, LIMITS.listLength, 'ids');
  expect(ids.safeParse(Array(1000).fill(1)).error?.issues).toHaveLength(1);
});
