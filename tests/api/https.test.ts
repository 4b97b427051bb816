import { LIMITS } from '@pbm/shared/helpers/limits';
import axios, { type AxiosInstance } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { rootDir } from '../../scripts/paths';
import { findProgram } from '../../scripts/testing/findProgram';
import { dayLink, newAlbum, processed } from '../albums/albumApi';
import { plainPages, samplePdf } from '../albums/samplePdf';
import { signIn, type ApiClient } from '../support/ApiClient';
import { freePort } from '../support/freePort';
import { startTestBackend } from '../support/startTestBackend';

// Our own Caddyfile, kept to this machine and given a certificate that only this test trusts.
const LOCAL_CADDYFILE = `{
  admin off
  default_bind 127.0.0.1
  auto_https disable_redirects
  local_certs
  skip_install_trust
  ocsp_stapling off
}
import "${join(rootDir, 'Caddyfile')}"
`;

describe.runIf(findProgram('caddy'))('behind Caddy', () => {
  let api: ApiClient;
  let secure: AxiosInstance;
  let publicUrl: string;

  beforeAll(async () => {
    const DOMAIN = `127.0.0.1:${await freePort()}`;
    publicUrl = `https://${DOMAIN}`;
    // As compose.yml sets it up.
    const settings = { publicUrl, trustProxy: 1, signInsPerAddress: 5 };
    const backend = await startTestBackend({ settings });
    api = await signIn(backend);

    const home = await mkdtemp(join(tmpdir(), 'pbm-caddy-'));
    await writeFile(join(home, 'Caddyfile'), LOCAL_CADDYFILE);
    const BACKEND = new URL(backend.url).host;
    const caddy = spawn(findProgram('caddy') ?? '', ['run'], {
      cwd: home,
      env: { HOME: home, XDG_DATA_HOME: home, DOMAIN, BACKEND },
      stdio: 'ignore',
    });
    const ended = once(caddy, 'exit');
    const stop = async () => {
      caddy.kill();
      await Promise.all([ended, backend.close()]);
      await rm(home, { recursive: true });
    };
    const connect = async () => {
      const root = join(home, 'caddy/pki/authorities/local/root.crt');
      secure = axios.create({
        baseURL: publicUrl,
        httpsAgent: new Agent({ ca: await readFile(root) }),
        proxy: false,
        maxRedirects: 0,
        validateStatus: null,
        headers: { Authorization: `Bearer ${api.token}` },
      });
      await secure.get('/health');
    };
    await vi.waitFor(connect, 30_000).catch(async (error) => {
      await stop();
      throw error;
    });
    return stop;
  });

  test('an album of 200 MB arrives whole, and its link opens over https', async () => {
    const { id } = await newAlbum(api);
    const pdf = await samplePdf(plainPages(2));
    // Blank space before the file's last lines moves nothing that they point to.
    const end = pdf.lastIndexOf('startxref');
    const blank = Buffer.alloc(LIMITS.pdfBytes - pdf.length, '\n');
    const form = new FormData();
    form.set(
      'file',
      new Blob([pdf.subarray(0, end), blank, pdf.subarray(end)]),
    );

    const upload = await secure.post(`/albums/${id}/file`, form);
    expect(upload.status).toBe(200);
    expect(await processed(api, id)).toMatchObject({
      status: 'ready',
      pageCount: 2,
    });

    const { url } = await dayLink(api, id);
    expect(url).toContain(publicUrl);
    const { status, headers } = await secure.get(url);
    expect(status).toBe(200);
    expect(headers['strict-transport-security']).toMatch(/max-age/);
  });

  test('the sign-in limit counts the real address, whatever a client claims', async () => {
    const statuses = [];
    for (let client = 1; client <= 6; client++) {
      const body = { email: `client${client}@example.com` };
      const headers = { 'X-Forwarded-For': `192.0.2.${client}` };
      statuses.push(
        (await secure.post('/auth/code', body, { headers })).status,
      );
    }
    expect(statuses[0]).toBeLessThan(300);
    expect(statuses.at(-1)).toBe(429);
  });
});
