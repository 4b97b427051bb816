import express from 'express';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { bearerToken } from '../auth/requireSignIn';
import { hashToken, randomToken } from '../auth/signIns';
import { CommandError, reasonOf } from '../config/CommandError';
import { unlessMissing } from '../files/listFiles';
import { DataDirInUse } from '../files/lockDataDir';
import { listen } from '../http/listen';
import type { Services } from '../Services';
import { dumpDatabase } from './dumpDatabase';

// Only one process can open the embedded database, so `backup` asks the running backend for its
// tables. It finds the loopback address and its secret in the data folder, which is private.

const contactFile = (dataDir: string): string =>
  join(dataDir, 'dump-service.json');
const contactSchema = z.object({ url: z.string(), secret: z.string() });
const dumpRequest = z.object({ folder: z.string() });

export async function startDumpService({
  db,
  settings,
}: Services): Promise<{ close(): Promise<void> }> {
  const secret = randomToken();
  const listener = await listen('127.0.0.1', 0);
  listener.serve(
    express().post('/', async (request, response) => {
      if (hashToken(bearerToken(request)) !== hashToken(secret))
        return response.sendStatus(401);
      try {
        await dumpDatabase(db, dumpRequest.parse(request.query).folder);
        return response.sendStatus(204);
      } catch (error) {
        return response.status(500).type('text').send(reasonOf(error));
      }
    }),
  );
  const file = contactFile(settings.dataDir);
  await writeFile(file, JSON.stringify({ url: listener.url, secret }), {
    mode: 0o600,
  });
  return { close: () => rm(file, { force: true }).finally(listener.close) };
}

export async function requestDump(
  dataDir: string,
  folder: string,
): Promise<void> {
  const text = await readFile(contactFile(dataDir), 'utf8').catch(
    unlessMissing,
  );
  if (!text) throw new DataDirInUse(dataDir);
  const { url, secret } = contactSchema.parse(JSON.parse(text));
  const response = await fetch(`${url}/?folder=${encodeURIComponent(folder)}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}` },
  }).catch(() => {
    throw new DataDirInUse(dataDir);
  });
  if (!response.ok) {
    throw new CommandError(
      `The running backend could not write its tables: ${await response.text()}`,
    );
  }
}
