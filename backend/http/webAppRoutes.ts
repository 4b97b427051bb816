import express, { Router } from 'express';
import { basename } from 'node:path';
import { unknownAddress } from './replyWithError';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The app's web build under /app/. */
export function webAppRoutes(webDir: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    express.static(webDir, {
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(basename(path))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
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
