import { createHmac, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import type { Request } from 'express';
import type { Services } from '../Services';

const LIFE_MS = 10 * 60_000;

/** It holds no token, so an image's address cannot be turned into the link. */
export const IMAGE_ROUTE = '/page-images/:ownerId/:linkId/:page';

export interface PageImage {
  ownerId: string;
  linkId: string;
  /** From 1. */
  page: number;
}

const sign = (key: Buffer, path: string, expires: string): string =>
  createHmac('sha256', key).update(`${path}?${expires}`).digest('base64url');

export function imageAddress(
  { settings, signingKey, clock }: Services,
  { ownerId, linkId, page }: PageImage,
): string {
  const path = `/page-images/${ownerId}/${linkId}/${page}`;
  const expires = String(clock() + LIFE_MS);
  return `${settings.publicUrl}${path}?expires=${expires}&signature=${sign(signingKey, path, expires)}`;
}

/** The image that a request's address names, if this backend signed it and it is still good. */
export function readImageAddress(
  { signingKey, clock }: Services,
  { path, query, params }: Request<Record<keyof PageImage, string>>,
): PageImage {
  const { expires, signature } = query;
  if (typeof expires !== 'string' || typeof signature !== 'string') {
    throw new Refusal('image_expired');
  }
  const given = Buffer.from(signature);
  const expected = Buffer.from(sign(signingKey, path, expires));
  const signed =
    given.length === expected.length && timingSafeEqual(given, expected);
  if (!signed || clock() >= Number(expires)) throw new Refusal('image_expired');
  return { ...params, page: Number(params.page) };
}
