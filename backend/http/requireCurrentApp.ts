import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import {
  RULES_HEADER,
  RULES_VERSION,
} from '@pbm/shared/model/records/rulesVersion';
import type { RequestHandler } from 'express';

/** An app works out totals by itself, so one with older rules gets no records. A script names no version, and passes. */
export const requireCurrentApp: RequestHandler = (request, _response, next) =>
  next(
    Number(request.get(RULES_HEADER)) < RULES_VERSION
      ? new Refusal('app_too_old')
      : undefined,
  );
