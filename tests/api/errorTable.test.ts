import { ERRORS } from '@pbm/shared/helpers/errors/registry';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test('the manual lists every error, with its status', () => {
  const manual = readFileSync(
    new URL('../../docs/api.md', import.meta.url),
    'utf8',
  );
  const listed = [...manual.matchAll(/^\| (\d{3}) +\| `(\w+)`/gm)].map(
    ([, status, code]) => `${status} ${code}`,
  );
  expect(listed.sort()).toEqual(
    Object.entries(ERRORS)
      .map(([code, { status }]) => `${status} ${code}`)
      .sort(),
  );
});
