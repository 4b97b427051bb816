import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { LIMITS } from '@pbm/shared/helpers/limits';
import type { RequestHandler } from 'express';
import { lackOfRoom, WRITE_RESERVE_BYTES } from '../files/freeSpace';
import type { Services } from '../Services';

const ADDING_METHODS = ['POST', 'PUT', 'PATCH'];
const WARN_EVERY_MS = 60_000;

/** Refuses new work before the disk is full. The status is a 5xx, so phones keep their changes. */
export function requireDiskRoom({
  settings,
  logger,
  clock,
}: Services): RequestHandler {
  let quietUntil = 0;
  return (request, _response, next) => {
    if (!ADDING_METHODS.includes(request.method)) return next();
    const bodyBytes = Number(request.get('Content-Length') ?? 0);
    const lack = lackOfRoom(
      settings.dataDir,
      WRITE_RESERVE_BYTES + Math.min(bodyBytes, LIMITS.pdfBytes),
    );
    if (!lack) return next();
    if (clock() >= quietUntil) {
      logger.error(`${lack} Changes are refused until there is room.`);
      quietUntil = clock() + WARN_EVERY_MS;
    }
    next(new Refusal('disk_full'));
  };
}
