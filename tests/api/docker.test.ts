import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const read = (name: string) =>
  readFileSync(new URL(`../../${name}`, import.meta.url), 'utf8');

// No image is built here, so this only checks that the files agree with each other.
test('a backup in Docker lands in a kept folder that its user owns, where the manual looks', () => {
  const image = read('Dockerfile').split('FROM ').at(-1) ?? '';
  const folder = /.*^WORKDIR (\S+)/ms.exec(image)?.[1] ?? 'none';
  expect(/install -d .*-o node (.*)/.exec(image)?.[1].split(' ')).toContain(
    folder,
  );
  expect(read('compose.yml')).toContain(`:${folder}\n`);
  expect(read('docs/install.md')).toContain(`app:${folder}/`);
});
