import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { hasHashedName } from './hasHashedName';
import { unknownAddress } from './replyWithError';

/** The app's web build under /app/. */
export function webAppRoutes(webDir: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    serveCompressed(webDir, {
      enableBrotli: true,
      serveStatic: {
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            hasHashedName(path)
              ? 'public, max-age=31536000, immutable'
              : 'no-cache',
          ),
      },
    }),
  );
  router.get('/app/{*screen}', (request, response) => {
    // A missing script or font must not be answered with the page.
    if (/\.\w+$/.test(request.path)) throw unknownAddress();
    response
      .set('Cache-Control', 'no-cache')
      .sendFile('index.html', { root: webDir });
  });
  return router;
}
