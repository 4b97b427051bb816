import type { Logger } from 'winston';
import { createMailer, type Mailer } from './auth/Mailer';
import { startDumpService } from './backup/dumpService';
import { endIdleness } from './backup/idleSinceBackup';
import { createLogger } from './config/createLogger';
import type { Settings } from './config/readSettings';
import type { InMemory } from './db/embedded/openEmbeddedDatabase';
import { startUpkeep } from './db/embedded/startUpkeep';
import { openStorage } from './db/openStorage';
import { loadSigningKey } from './files/loadSigningKey';
import { createApp } from './http/createApp';
import { listen } from './http/listen';
import { startAlbums } from './media/startAlbums';
import type { Clock, Services } from './Services';

export interface BackendOptions {
  settings: Settings;
  /** The app's web build. Left out, only the API is served. */
  webDir?: string;
  /** Without a PostgreSQL server, keep the database in memory. */
  inMemory?: InMemory;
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
    endIdleness(settings.dataDir);
    const listener = await listen(settings.host, settings.port);
    parts.unshift(listener);
    const services: Services = {
      db: storage.db,
      settings: { ...settings, publicUrl: settings.publicUrl ?? listener.url },
      signingKey: await loadSigningKey(settings.dataDir),
      clock,
      logger,
    };
    const albums = await startAlbums(services);
    parts.splice(1, 0, albums);
    if (!settings.databaseUrl && !inMemory) {
      parts.splice(
        1,
        0,
        await startDumpService(services),
        startUpkeep(services),
      );
    }
    listener.serve(createApp(services, { mailer, albums, webDir }));
    return { url: listener.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
