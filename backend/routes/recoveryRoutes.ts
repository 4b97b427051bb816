import { invalid } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import { RESOURCES } from '@pbm/shared/model/records/resources';
import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import { jsonBodyUpTo } from '../http/jsonBody';
import { withChangeset } from '../records/changeset/withChangeset';
import { recover } from '../recovery/recover';
import type { Services } from '../Services';
import { parseCursor } from '../sync/cursor';
import { removeAlbumFiles, type RemovalHooks } from './RemovalHooks';
import { bodyOf } from './requestInput';

const recoveryRequest = z.object({
  cursor: field.token(),
  user: field.values,
  records: field.listOf(
    z.object({
      resource: field.oneOf(RESOURCES),
      id: field.id,
      record: field.values.nullable(),
    }),
    LIMITS.listLength,
    'records',
  ),
});

/** It reads its own body, which is far larger than any other: the end state can only be checked whole. */
export const recoveryRoutes = (
  services: Services,
  hooks: RemovalHooks,
): Router =>
  Router().post(
    '/recovery',
    jsonBodyUpTo(LIMITS.recoveryBytes),
    async (request, response) => {
      const upload = parseInput(recoveryRequest, bodyOf(request));
      const cursor = parseCursor(upload.cursor);
      if (!cursor) throw invalid('cursor', 'Give the cursor of the last sync.');
      const { id } = ownerOf(request);
      const { result } = await withChangeset(services, id, (changeset) =>
        recover(changeset, cursor.head, upload, services.settings.dataDir),
      );
      const { changes, ...reply } = result;
      await removeAlbumFiles(hooks, id, changes);
      response.json(reply);
    },
  );
