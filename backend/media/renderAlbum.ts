import { reasonOf } from '../config/CommandError';
import { albums, type PageSize } from '../db/models/albums';
import type { Database } from '../db/Database';
import { withOwnerLock } from '../records/withOwner';
import type { Services } from '../Services';
import { albumFolder, removeFolder } from './albumFiles';
import { folderBytes, overQuota, roomFor } from './albumQuota';
import {
  heldBy,
  NO_CLAIM,
  releaseClaim,
  RENEW_EVERY_MS,
  renewClaim,
  type Claim,
} from './renderClaims';
import type { Renderer } from './Renderer';
import { renderPages } from './renderPages';
import { UnusablePdf } from './UnusablePdf';

const SERVER_FAULT = 'The server could not prepare this album';

type Outcome =
  { pages: PageSize[]; error: null } | { pages: null; error: string };

/** A small PDF can make large images, so the upload's own check is not enough. */
async function quotaFailure(
  db: Database,
  { settings }: Services,
  claim: Claim,
): Promise<Outcome | null> {
  const bytes = await folderBytes(albumFolder(settings.dataDir, claim));
  return bytes > (await roomFor(db, settings, claim))
    ? { pages: null, error: overQuota(settings).message }
    : null;
}

function storeOutcome(
  services: Services,
  claim: Claim,
  outcome: Outcome,
): Promise<void> {
  const { id, ownerId } = claim;
  return withOwnerLock(services, ownerId, async ({ tx, records, commit }) => {
    const { pages, error } =
      (outcome.pages && (await quotaFailure(tx, services, claim))) ?? outcome;
    const [held] = await tx
      .update(albums)
      .set({ ...NO_CLAIM, pages })
      .where(heldBy(claim))
      .returning({ id: albums.id });
    const album = held && (await records.get('albums', id));
    if (!album) return;
    // Under the lock, so that it cannot take the file of a second try.
    if (!pages)
      await removeFolder(albumFolder(services.settings.dataDir, claim));
    await commit([
      {
        resource: 'albums',
        id,
        record: pages
          ? { ...album, status: 'ready', pageCount: pages.length }
          : { ...album, status: 'failed', sizeBytes: 0, error },
      },
    ]);
  });
}

/** Renders a claimed album and stores how it went. If stopped, it leaves the album to be resumed. */
export async function renderAlbum(
  services: Services,
  claim: Claim,
  stop: AbortController,
  started: Renderer[],
): Promise<void> {
  const { db, settings, logger } = services;
  let stoppedFor: Outcome | null = null;
  async function mayGoOn(): Promise<boolean> {
    if (!(await renewClaim(db, claim))) return false;
    stoppedFor = await quotaFailure(db, services, claim);
    return !stoppedFor;
  }
  const renewal = setInterval(() => {
    mayGoOn().then(
      (may) => may || stop.abort(),
      () => stop.abort(),
    );
  }, RENEW_EVERY_MS);

  let outcome: Outcome | null;
  try {
    const rendered = await renderPages(albumFolder(settings.dataDir, claim), {
      signal: stop.signal,
      started,
    });
    outcome = rendered ? { pages: rendered.pages, error: null } : stoppedFor;
  } catch (error) {
    const unusable = error instanceof UnusablePdf;
    if (!unusable) logger.error(`Album ${claim.id}: ${reasonOf(error)}`);
    outcome = { pages: null, error: unusable ? error.message : SERVER_FAULT };
  } finally {
    clearInterval(renewal);
  }
  await (outcome
    ? storeOutcome(services, claim, outcome)
    : releaseClaim(db, claim));
}
