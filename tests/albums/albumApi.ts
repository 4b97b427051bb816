import { setTimeout } from 'node:timers/promises';
import type { ApiClient, Reply } from '../support/ApiClient';
import { plainPages, samplePdf } from './samplePdf';

export const DAY_MS = 24 * 60 * 60_000;

export const newAlbum = async (api: ApiClient, title = 'Wedding album') =>
  api.create('albums', { orderId: (await api.order()).id, title });

export async function uploadPdf(
  api: ApiClient,
  albumId: string,
  pdf: Blob | Buffer | string,
  field = 'file',
) {
  const body = new FormData();
  body.append(
    field,
    pdf instanceof Blob ? pdf : new Blob([Buffer.from(pdf)]),
    'album.pdf',
  );
  const reply = await fetch(`${api.url}/albums/${albumId}/file`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${api.token}` },
    body,
  });
  return { status: reply.status, body: (await reply.json()) as Reply['body'] };
}

/** The album, once it is no longer processing. */
export async function processed(api: ApiClient, albumId: string) {
  for (;;) {
    const album = await api.read('albums', albumId);
    if (album.status !== 'processing') return album;
    await setTimeout(50);
  }
}

export async function readyAlbum(
  api: ApiClient,
  pages = plainPages(2),
  title?: string,
) {
  const { id } = await newAlbum(api, title);
  await uploadPdf(api, id, await samplePdf(pages));
  const album = await processed(api, id);
  if (album.status !== 'ready')
    throw new Error(`The album is ${album.status}: ${album.error}`);
  return album;
}

export const dayLink = (api: ApiClient, albumId: string) =>
  api.create('share-links', {
    albumId,
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
  });

export const revoke = (api: ApiClient, linkId: string) =>
  api.edit('share-links', linkId, { revokedAt: new Date().toISOString() });
