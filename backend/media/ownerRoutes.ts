import { mkdir, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Album } from '@pbm/shared/model/records/types';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { syncPath } from '../files/syncPath';
import { AccountRecords } from '../records/AccountRecords';
import { notFound } from '../records/applyWrite';
import { withOwnerLock, type OpenAccount } from '../records/withOwner';
import { withReplyFields } from '../routes/present';
import { idOf } from '../routes/requestInput';
import type { Services } from '../Services';
import { albumFolder, hasPageImages, removeFolder } from './albumFiles';
import { overQuota, roomFor } from './albumQuota';
import { announcedBytes, receivePdf } from './receivePdf';
import type { RenderQueue } from './RenderQueue';
import { sendPageImage } from './sendPageImage';

/** The album, if it can take a PDF of this size. */
async function albumWithRoom(
  { settings }: Services,
  { tx, owner, records }: OpenAccount,
  id: string,
  bytes: number,
): Promise<Album> {
  const key = { ownerId: owner.id, id };
  const album = await records.get('albums', id);
  if (!album) throw notFound('albums');
  const hasItsPdf =
    album.status === 'processing' ||
    (album.status === 'ready' && hasPageImages(settings.dataDir, key));
  if (hasItsPdf) throw new Refusal('album_busy');

  if (bytes > (await roomFor(tx, settings, key))) throw overQuota(settings);
  return album;
}

async function moveIntoPlace(upload: string, folder: string): Promise<void> {
  await removeFolder(folder);
  await mkdir(dirname(folder), { recursive: true, mode: 0o700 });
  await rename(upload, folder);
  syncPath(dirname(folder));
}

/** What a signed-in photographer does with an album's files. */
export function ownerRoutes(services: Services, queue: RenderQueue): Router {
  const { dataDir } = services.settings;
  const router = Router();

  router.post('/albums/:id/file', async (request, response) => {
    const owner = ownerOf(request);
    const id = idOf(request, 'albums');
    // Once to spare the phone a long upload, and again under the lock, where it counts.
    await albumWithRoom(
      services,
      {
        tx: services.db,
        owner,
        records: new AccountRecords(services.db, owner),
      },
      id,
      announcedBytes(request),
    );
    const reply = await queue.renderAfter(() =>
      receivePdf(dataDir, request, response, (upload, sizeBytes) =>
        withOwnerLock(services, owner.id, async (account) => {
          const { records, commit } = account;
          const record: Album = {
            ...(await albumWithRoom(services, account, id, sizeBytes)),
            status: 'processing',
            sizeBytes,
            pageCount: null,
            error: null,
          };
          await moveIntoPlace(
            upload,
            albumFolder(dataDir, { ownerId: owner.id, id }),
          );
          await commit([{ resource: 'albums', id, record }]);
          return withReplyFields(services, records.user, record);
        }),
      ),
    );
    response.json(reply);
  });

  router.get(
    ['/albums/:id/cover', '/albums/:id/pages/:page'],
    (request, response) => {
      const album = {
        ownerId: ownerOf(request).id,
        id: idOf(request, 'albums'),
      };
      const page = Number(request.params.page ?? 1);
      return sendPageImage(response, albumFolder(dataDir, album), page);
    },
  );

  return router;
}
