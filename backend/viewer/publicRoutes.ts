import { toInstant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { Router, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { albumFolder } from '../media/albumFiles';
import { sendPageImage } from '../media/sendPageImage';
import { withOwnerLock } from '../records/withOwner';
import type { Services } from '../Services';
import { findLiveLink, type LiveLink } from './findLiveLink';
import { IMAGE_ROUTE, imageAddress, readImageAddress } from './imageAddress';
import type { Preview } from './Preview';
import { readViewerAsset, VIEWER_ASSETS } from './readViewerAsset';
import { ENDED_PAGE, VIEWER_PAGE } from './viewerPage';

/** Enough for a family turning pages on one Wi-Fi network. */
const REQUESTS_A_MINUTE = 600;

const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // page-flip adds a style element of its own.
  "style-src 'self' 'unsafe-inline'",
  'img-src blob: data:',
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const privateHeaders: RequestHandler = (_request, response, next) => {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': CONTENT_POLICY,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow, noarchive',
  });
  next();
};

const countView = (
  services: Services,
  { album, linkId: id }: LiveLink,
): Promise<void> =>
  withOwnerLock(services, album.ownerId, async ({ records, commit }) => {
    const link = await records.get('share-links', id);
    if (!link) throw new Refusal('link_ended');
    const lastViewedAt = toInstant(services.clock());
    const record = { ...link, views: link.views + 1, lastViewedAt };
    await commit([{ resource: 'share-links', id, record }]);
  });

function previewOf(services: Services, link: LiveLink): Preview {
  const { title, businessName, linkId, album } = link;
  const pages = (link.pages ?? []).map(({ width, height }, index) => ({
    url: imageAddress(services, {
      ownerId: album.ownerId,
      linkId,
      page: index + 1,
    }),
    width,
    height,
  }));
  return { title, businessName, pages };
}

/** All that is open without signing in to someone who holds a link. */
export function publicRoutes(services: Services): Router {
  const router = Router();
  router.use(
    ['/preview', '/view', '/page-images'],
    privateHeaders,
    rateLimit({
      windowMs: 60_000,
      limit: REQUESTS_A_MINUTE,
      legacyHeaders: false,
      standardHeaders: true,
      handler: (_request, _response, next) => next(new Refusal('too_often')),
    }),
  );

  // A link that lost its end on the way gets the same plain page.
  router.get('/preview{/:token}', async (request, response) => {
    const link = await findLiveLink(services, {
      token: request.params.token ?? '',
    });
    response.status(link ? 200 : 410).send(link ? VIEWER_PAGE : ENDED_PAGE);
  });

  router.get('/view/:token', async (request, response) => {
    const link = await findLiveLink(services, request.params);
    if (!link) throw new Refusal('link_ended');
    if (request.method === 'GET' && request.query.renew !== '1') {
      await countView(services, link);
    }
    response.json(previewOf(services, link));
  });

  router.get(IMAGE_ROUTE, async (request, response) => {
    const image = readImageAddress(services, request);
    const link = await findLiveLink(services, image);
    if (!link) throw new Refusal('link_ended');
    await sendPageImage(
      response,
      albumFolder(services.settings.dataDir, link.album),
      image.page,
    );
  });

  for (const name of VIEWER_ASSETS) {
    let text: string | undefined;
    router.get(`/viewer/${name}`, async (_request, response) => {
      text ??= await readViewerAsset(name);
      response.type(name).set('Cache-Control', 'no-cache').send(text);
    });
  }
  return router;
}
