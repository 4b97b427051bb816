import { RESOURCES } from '@pbm/shared/model/records/resources';
import { CURSOR_HEADER } from '@pbm/shared/model/requests/syncPage';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import type { Mailer } from '../auth/Mailer';
import { requireSignIn } from '../auth/requireSignIn';
import { bankRoutes } from '../bank/bankRoutes';
import { importRoutes } from '../imports/importRoutes';
import { accountRoutes } from '../routes/accountRoutes';
import { batchRoutes } from '../routes/batchRoutes';
import { billingRoutes } from '../routes/billingRoutes';
import { booksRoutes } from '../routes/booksRoutes';
import {
  calendarFeedRoutes,
  serveCalendarFeed,
} from '../routes/calendarFeedRoutes';
import { deletedAccountRoutes } from '../routes/deletedAccountRoutes';
import { deviceRoutes } from '../routes/deviceRoutes';
import { historyRoutes } from '../routes/historyRoutes';
import { mergeRoutes } from '../routes/mergeRoutes';
import { recoveryRoutes } from '../routes/recoveryRoutes';
import type { RemovalHooks } from '../routes/RemovalHooks';
import { reminderRoutes } from '../routes/reminderRoutes';
import { resourceRoutes } from '../routes/resourceRoutes';
import { signInRoutes } from '../routes/signInRoutes';
import { syncRoutes } from '../routes/syncRoutes';
import type { Services } from '../Services';
import { health } from './health';
import { jsonBody } from './jsonBody';
import { replyWithError, unknownAddress } from './replyWithError';
import { requireDiskRoom } from './requireDiskRoom';
import { requireCurrentApp } from './requireCurrentApp';
import { securityHeaders } from './securityHeaders';
import { takeTurns } from './takeTurns';
import { webAppRoutes } from './webAppRoutes';

interface AppParts {
  mailer: Mailer;
  albums: RemovalHooks & Record<'publicRouter' | 'ownerRouter', Router>;
  webDir?: string;
}

export function createApp(
  services: Services,
  { mailer, albums, webDir }: AppParts,
): Express {
  const { settings, logger } = services;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(settings.publicUrl), compression());
  // Any origin may call: the token travels in a header, never in a cookie.
  app.use(cors({ maxAge: 7200, exposedHeaders: CURSOR_HEADER }));

  app.get('/health', health(services));
  if (webDir) app.use(webAppRoutes(webDir));
  app.use(signInRoutes(services, mailer), albums.publicRouter);
  app.use(deletedAccountRoutes(services), serveCalendarFeed(services));

  app.use(
    requireCurrentApp,
    requireSignIn(services),
    deviceRoutes(services),
    calendarFeedRoutes(services),
    requireDiskRoom(services),
    albums.ownerRouter,
    importRoutes(services),
    bankRoutes(services),
    recoveryRoutes(services, albums),
    jsonBody,
    takeTurns(),
  );
  app.use(
    syncRoutes(services),
    batchRoutes(services, albums),
    historyRoutes(services),
    mergeRoutes(services),
    billingRoutes(services),
    booksRoutes(services),
    reminderRoutes(services),
    accountRoutes(services, albums),
  );
  for (const resource of RESOURCES) {
    app.use(`/${resource}`, resourceRoutes(services, albums, resource));
  }

  app.use((_request, _response, next) => next(unknownAddress()));
  app.use(replyWithError(logger));
  return app;
}
