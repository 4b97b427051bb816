import * as field from '@pbm/shared/helpers/input/fields';
import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import {
  formatNumber,
  byNumberKind,
  parseNumber,
} from '@pbm/shared/rules/documents/documentNumber';
import { Router } from 'express';
import { z } from 'zod';
import { ownerOf } from '../auth/requireSignIn';
import {
  numberAfter,
  raiseCounters,
  readCounters,
  setNextNumber,
} from '../records/numbering';
import { withOwnerLock } from '../records/withOwner';
import type { Services } from '../Services';
import { bodyOf, queryOf } from './requestInput';

const documentNumber = field.shortText.transform((text, context) => {
  const number = parseNumber(text.toUpperCase());
  if (!number) context.addIssue('Use a number such as INV-2027-0042.');
  return number ?? z.NEVER;
});
const inYear = z.object({
  year: field.shortText
    .regex(/^(19|2\d)\d\d$/, 'Use a year from 1900 to 2999.')
    .transform(Number)
    .optional(),
});
const seenNumbers = z.object({
  numbers: field.listOf(documentNumber, 50_000, 'numbers'),
});
const nextNumbers = z.object(
  byNumberKind((kind) =>
    documentNumber
      .refine((number) => number.kind === kind, {
        error: `Use a number such as ${formatNumber({ kind, year: 2027, serial: 42 })}.`,
      })
      .refine(({ serial }) => serial < 1e8, 'Use at most 8 digits.')
      .optional(),
  ),
);

/** A counter that moves also moves the account's cursor, so devices pull it and can put it back after a restore. */
export function numberingRoutes(services: Services): Router {
  const router = Router();

  router.get('/numbering', async (request, response) => {
    const { year = new Date(services.clock()).getUTCFullYear() } = queryOf(
      request,
      inYear,
    );
    const counters = await readCounters(services.db, ownerOf(request).id);
    response.json(
      byNumberKind((kind) =>
        formatNumber(numberAfter(counters, { kind, year })),
      ),
    );
  });

  router.patch('/numbering', async (request, response) => {
    const wanted = Object.values(parseInput(nextNumbers, bodyOf(request)));
    const { id } = ownerOf(request);
    await withOwnerLock(services, id, async ({ tx, commit }) => {
      for (const next of wanted) await setNextNumber(tx, id, next);
      await commit([]);
    });
    response.status(204).end();
  });

  router.post('/numbering', async (request, response) => {
    const { numbers } = parseInput(seenNumbers, bodyOf(request));
    const { id } = ownerOf(request);
    await withOwnerLock(services, id, async ({ tx, commit }) => {
      const counters = await readCounters(tx, id);
      await raiseCounters(tx, id, numbers);
      if (
        numbers.some(
          (each) => each.serial >= numberAfter(counters, each).serial,
        )
      )
        await commit([]);
    });
    response.status(204).end();
  });

  return router;
}
