import { invalid, Refusal } from '../helpers/errors/Refusal';
import { LIMITS } from '../helpers/limits';
import type { ResourceRules } from './ResourceRules';

// The phone's clock and the backend's never quite agree.
const SLACK_HOURS = 5 / 60;

export const albumRules: ResourceRules<'albums'> = {
  async create(plan, input) {
    await plan.require('orders', input.orderId, 'orderId');
    plan.put('albums', input);
  },

  update: (plan, current, patch) =>
    plan.put('albums', { ...current, ...patch }),
};

export const shareLinkRules: ResourceRules<'share-links'> = {
  async create(plan, input) {
    const album = await plan.require('albums', input.albumId, 'albumId');
    const hours =
      (Date.parse(input.expiresAt) - Date.parse(plan.context.now)) / 3_600_000;
    if (
      hours < LIMITS.linkMinHours - SLACK_HOURS ||
      hours > LIMITS.linkMaxDays * 24 + SLACK_HOURS
    ) {
      throw invalid('expiresAt', 'A link lasts from 1 hour to 90 days.');
    }
    if (album.status !== 'ready') throw new Refusal('album_not_ready');
    // The backend fills in the token and the address as it stores the link.
    plan.put('share-links', { ...input, token: '', url: '' });
  },

  update(plan, current, { revokedAt = null, paused = current.paused }) {
    // Revoking is final.
    if (current.revokedAt || (!revokedAt && paused === current.paused)) return;
    plan.put('share-links', { ...current, revokedAt, paused });
  },
};
