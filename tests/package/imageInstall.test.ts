import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { rootDir } from '../../scripts/paths';
import { readyAlbum } from '../albums/albumApi';
import { signIn } from '../support/ApiClient';
import { serveCli } from '../support/runCli';

// No image is built here, so this runs the last stage's install command in a folder.
test('the image installs the versions of the lockfile, and they are enough to run on', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'pbm-image-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const dockerfile = readFileSync(join(rootDir, 'Dockerfile'), 'utf8');
  const [, files, install] =
    /^COPY (.+) \.\/\nRUN (npm ci[^&\n]+)/m.exec(dockerfile) ?? [];
  for (const name of [...files.split(' '), 'dist'])
    cpSync(join(rootDir, name), join(folder, name), { recursive: true });
  execSync(install, { cwd: folder });

  const versionsIn = (lockfile: string) =>
    Object.entries<{ version: string }>(
      JSON.parse(readFileSync(join(folder, lockfile), 'utf8')).packages,
    ).map(([path, { version }]) => `${path}@${version}`);
  const installed = versionsIn('node_modules/.package-lock.json');
  expect(versionsIn('package-lock.json')).toEqual(
    expect.arrayContaining(installed),
  );
  expect(installed.join()).not.toMatch(/\/(expo|react|typescript)@/);

  const command = join(folder, 'dist/cli.js');
  expect(statSync(command).mode & 0o111).toBe(0o111);
  const server = await serveCli({ DATA_DIR: join(folder, 'data') }, [command]);
  onTestFinished(async () => void (await server.stop()));
  expect((await fetch(`${server.url}/app/`)).status).toBe(200);
  expect((await readyAlbum(await signIn(server))).pageCount).toBe(2);
});
