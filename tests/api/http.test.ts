import { sql } from 'drizzle-orm';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import winston from 'winston';
import { outcome, useBackend } from './useBackend';

const SCRIPT = `entry-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'pbm-web-'));
writeFileSync(join(webDir, 'index.html'), '<p>The app</p>');
writeFileSync(join(webDir, SCRIPT), 'start();'.repeat(500));
afterAll(() => rmSync(webDir, { recursive: true }));

const logger = winston.createLogger({ silent: true });
const world = useBackend({ webDir, logger });
const visit = (path: string, init?: RequestInit) =>
  fetch(world.backend.url + path, init);

test.each(['/', '/app', '/app/customers/42'])(
  '%s opens the app',
  async (path) => {
    const response = await visit(path);
    expect(await response.text()).toBe('<p>The app</p>');
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('a hashed file is compressed and cached, and a missing one is not the page', async () => {
  const { headers } = await visit(`/app/${SCRIPT}`, {
    headers: { 'Accept-Encoding': 'gzip' },
  });
  expect(headers.get('Cache-Control')).toContain('immutable');
  expect(headers.get('Content-Encoding')).toBe('gzip');
  expect((await visit('/app/entry-old.js')).status).toBe(404);
});

test('security headers are set, without those that break plain http', async () => {
  const { status, headers } = await visit('/health');
  expect(status).toBe(200);
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Content-Security-Policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers.get('Content-Security-Policy')).not.toContain(
    'upgrade-insecure-requests',
  );
  expect((await world.api.get('/sync')).headers.get('Cache-Control')).toBe(
    'no-store',
  );
});

test('a page on another origin may call the API', async () => {
  const asked = 'authorization,x-sync-cursor';
  const { status, headers } = await visit('/customers', {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://app.test',
      'Access-Control-Request-Method': 'PATCH',
      'Access-Control-Request-Headers': asked,
    },
  });
  expect(status).toBe(204);
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Allow-Headers')).toBe(asked);
});

test('a failed write is undone whole, and its contents stay out of the log', async () => {
  const { api, backend } = world;
  const logged = vi.spyOn(logger, 'error');
  await backend.services.db.execute(
    sql`alter table documents add constraint fault check (notes <> 'Private')`,
  );
  await expect(api.invoice(1, { notes: 'Private' })).rejects.toThrow(
    '500 {"error":{"code":"server_error"',
  );
  expect(logged.mock.calls.join()).toContain('POST /documents: new row');
  expect(logged.mock.calls.join()).not.toContain('Private');
  expect((await api.invoice(1)).number).toBe('INV-2027-0001');
});

test('an unknown route is a 404 in JSON', async () => {
  expect(await outcome(world.api.get('/invoices'))).toBe('404 not_found');
});

test('a body that is not UTF-8 is refused, not stored with its accents lost', async () => {
  const response = await visit('/customers', {
    method: 'POST',
    headers: { Authorization: `Bearer ${world.api.token}` },
    body: Buffer.from('{"name": "Zoë Müller"}', 'latin1'),
  });
  expect([response.status, await response.json()]).toEqual([
    400,
    { error: { code: 'invalid', message: 'Send the body as UTF-8.' } },
  ]);
});
