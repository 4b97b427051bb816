import type { Router } from 'express';
import { reasonOf } from '../config/CommandError';
import type { RemovalHooks } from '../routes/RemovalHooks';
import type { Services } from '../Services';
import { publicRoutes } from '../viewer/publicRoutes';
import { albumFolder, ownerFolder, removeFolder } from './albumFiles';
import { ownerRoutes } from './ownerRoutes';
import { removeAccountFiles } from './removeAccountFiles';
import { removeLeftovers } from './removeLeftovers';
import { RenderQueue } from './RenderQueue';

export interface Albums extends RemovalHooks {
  /** Open to anyone who holds a link. */
  publicRouter: Router;
  /** Goes behind `requireSignIn`. */
  ownerRouter: Router;
  close(): Promise<void>;
}

/** Starts rendering, also of albums that a restart interrupted. */
export async function startAlbums(services: Services): Promise<Albums> {
  const { dataDir } = services.settings;
  await removeLeftovers(services);
  const queue = new RenderQueue(services);

  // The records are gone by then, so a failure here must not fail the request.
  const discard = (
    folder: string,
    removal = removeFolder(folder),
  ): Promise<unknown> =>
    removal.catch((error: unknown) =>
      services.logger.error(`Could not remove ${folder}: ${reasonOf(error)}`),
    );

  return {
    publicRouter: publicRoutes(services),
    ownerRouter: ownerRoutes(services, queue),

    async onAlbumsRemoved(ownerId, albumIds) {
      await queue.interrupt(
        (album) => album.ownerId === ownerId && albumIds.includes(album.id),
      );
      for (const id of albumIds) {
        await discard(albumFolder(dataDir, { ownerId, id }));
      }
    },

    async onAccountRemoved(ownerId) {
      await queue.interrupt((album) => album.ownerId === ownerId);
      await discard(
        ownerFolder(dataDir, ownerId),
        removeAccountFiles(services, ownerId),
      );
    },

    close: () => queue.close(),
  };
}
