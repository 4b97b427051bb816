import { logoOf } from '@pbm/shared/rules/logoOf';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { callApi } from '../../app/src/sync/callApi';
import { TINY_LOGO } from '../support/tinyLogo';
import { create, remove } from './support/edits';
import { TestPhone } from './support/TestPhone';
import { goOffline, syncInTurn } from './support/twoPhones';
import { useBackend } from './support/useBackend';

const backend = useBackend();

const logoOn = (phone: TestPhone) => logoOf(phone.studio.all('logos'));

async function picture(format: 'png' | 'jpeg' | 'gif', width: number) {
  const create = { width, height: 10, channels: 3, background: 'red' } as const;
  const bytes = await sharp({ create }).toFormat(format).toBuffer();
  return `data:image/${format};base64,${bytes.toString('base64')}`;
}

test('a logo travels once, and not again when the settings change', async () => {
  const api = await backend.api('logo@example.com');
  await api.create('logos', { image: TINY_LOGO });
  const { changes, cursor } = await api.sync();
  expect(changes.logos.items).toMatchObject([
    { image: TINY_LOGO, width: 4, height: 2 },
  ]);
  await api.ok('PATCH', '/me', { businessName: 'North Light' });
  expect(JSON.stringify(await api.sync(cursor))).not.toContain('data:image');
});

test('only a small PNG or JPEG is a logo', async () => {
  const { transport } = await backend.newAccount();
  for (const image of [
    'https://example.com/logo.png',
    `data:image/png;base64,${btoa('Not a picture')}`,
    `data:image/svg+xml;base64,${btoa('<svg/>')}`,
    `${TINY_LOGO}" onload="`,
    TINY_LOGO.replace('png', 'jpeg'),
    TINY_LOGO.replace(/=*$/, '').padEnd(200_022, 'A'),
    await picture('gif', 10),
    await picture('png', 2001),
  ]) {
    await expect(
      callApi(transport, 'POST', '/logos', { image }),
    ).rejects.toMatchObject({ code: 'invalid', field: 'image' });
  }
});

test('of two logos that were chosen offline the later stands, and a restore does not lose it', async () => {
  const account = await backend.newAccount();
  const a = await TestPhone.open(account);
  const old = create('logos', { image: TINY_LOGO });
  await a.save(old);
  const b = await TestPhone.open(account, { now: Date.now() + 60_000 });
  const restore = await backend.backUp();

  goOffline(a, b);
  const [png, jpeg] = [await picture('png', 30), await picture('jpeg', 40)];
  await a.save(remove(old), create('logos', { image: png }));
  await b.save(remove(old), create('logos', { image: jpeg }));
  expect(logoOn(a)).toMatchObject({ image: png, width: 30 });
  await syncInTurn(a, b);
  expect(logoOn(a)).toMatchObject({ image: jpeg, width: 40, height: 10 });
  expect(b.status.notSaved).toEqual([]);

  await restore();
  await syncInTurn(a, b);
  expect(logoOn(await TestPhone.open(account))?.image).toBe(jpeg);
});
