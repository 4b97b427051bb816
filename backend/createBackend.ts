import { Router } from 'express';
import type { Logger } from 'winston';
import { createMailer, type Mailer } from './auth/Mailer';
import { createLogger } from './config/createLogger';
import type { Settings } from './config/readSettings';
import { openStorage } from './db/openStorage';
import { loadSigningKey } from './files/loadSigningKey';
import { createApp } from './http/createApp';
import { listen } from './http/listen';
import type { Clock, Services } from './Services';

export interface BackendOptions {
  settings: Settings;
  /** The app's web build. Left out, only the API is served. */
  webDir?: string;
  /** Without a PostgreSQL server, keep the database in memory. */
  inMemory?: boolean;
  clock?: Clock;
  mailer?: Mailer;
  logger?: Logger;
}

export interface Backend {
  url: string;
  services: Services;
  close: () => Promise<void>;
}

/** Opens the data, starts every part and listens. */
export async function createBackend({
  settings,
  webDir,
  inMemory,
  clock = Date.now,
  mailer = createMailer(settings),
  logger = createLogger(),
}: BackendOptions): Promise<Backend> {
  // Parts close in this order: requests first, the database last.
  const parts: { close(): Promise<void> | void }[] = [];
  const close = async (): Promise<void> => {
    for (const part of parts.splice(0)) await part.close();
  };

  try {
    const storage = await openStorage(settings, logger, { inMemory });
    parts.push(storage);
    const listener = await listen(settings.host, settings.port);
    parts.unshift(listener);
    const services: Services = {
      db: storage.db,
      settings: { ...settings, publicUrl: settings.publicUrl ?? listener.url },
      signingKey: await loadSigningKey(settings.dataDir),
      clock,
      logger,
    };
    const albums = {
      publicRouter: Router(),
      ownerRouter: Router(),
      onAlbumsRemoved() {},
      onAccountRemoved() {},
      close() {},
    };
    parts.splice(1, 0, albums);
    listener.serve(createApp(services, { mailer, albums, webDir }));
    return { url: listener.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
