import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../../backend/auth/Mailer';
import { readSettings } from '../../backend/config/readSettings';
import { findProgram } from '../../scripts/testing/findProgram';

let keyAndCertificate: string;
let trusted: string;

async function mailServer(options: SMTPServerOptions) {
  const seen = {
    passwords: 0,
    mails: [] as { secure: boolean; body: string }[],
  };
  const smtp = new SMTPServer({
    key: keyAndCertificate,
    cert: keyAndCertificate,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username }, _session, done) {
      seen.passwords++;
      done(null, { user: username });
    },
    async onData(stream, { secure }, done) {
      seen.mails.push({ secure, body: await text(stream) });
      done();
    },
    ...options,
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const { port } = smtp.server.address() as AddressInfo;
  const send = async (scheme: string, query: string) =>
    createMailer(
      readSettings({
        SMTP_URL: `${scheme}://studio:secret@127.0.0.1:${port}?${query}`,
        MAIL_FROM: 'studio@example.com',
      }),
    ).sendCode('asha@example.com', '123456');
  return { seen, send };
}

describe.runIf(findProgram('openssl'))('mail', () => {
  beforeAll(() => {
    const request =
      'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    keyAndCertificate = execFileSync('openssl', request.split(' '), {
      encoding: 'utf8',
      stdio: 'pipe',
    });
    const certificate = keyAndCertificate.slice(
      keyAndCertificate.indexOf('-----BEGIN CERTIFICATE'),
    );
    trusted = `tls.ca=${encodeURIComponent(certificate)}`;
  });

  test.each([
    ['TLS', 'smtps', ''],
    ['STARTTLS', 'smtp', 'requireTLS=true'],
  ])(
    'goes over %s, and only to a trusted certificate',
    async (_name, scheme, query) => {
      const { seen, send } = await mailServer({ secure: scheme === 'smtps' });
      await expect(send(scheme, query)).rejects.toThrow(/certificate/);
      expect(seen.passwords).toBe(0);
      await send(scheme, `${query}&${trusted}`);
      expect(seen.mails).toEqual([
        { secure: true, body: expect.stringContaining('123456') },
      ]);
    },
  );

  test('is not sent, and neither is the password, where STARTTLS is missing', async () => {
    const { seen, send } = await mailServer({ disabledCommands: ['STARTTLS'] });
    await expect(send('smtp', `requireTLS=true&${trusted}`)).rejects.toThrow(
      /STARTTLS/,
    );
    expect(seen).toEqual({ passwords: 0, mails: [] });
  });
});
