import { invalid, Refusal } from '../errors/Refusal';
import { LIMITS } from '../limits';
import type { ResourceRules } from './ResourceRules';
import type { WritePlan } from './WritePlan';

// The phone's clock and the backend's never quite agree.
const SLACK_HOURS = 5 / 60;

export async function removeAlbum(plan: WritePlan, id: string): Promise<void> {
  for (const link of await plan.source.list('share-links', 'albumId', id)) {
    plan.remove('share-links', link.id);
  }
  plan.remove('albums', id);
}

export const albumRules: ResourceRules<'albums'> = {
  fixed: ['orderId'],

  async create(plan, input) {
    await plan.require('orders', input.orderId, 'orderId');
    plan.put('albums', {
      ...input,
      status: 'uploading',
      pageCount: null,
      sizeBytes: 0,
      error: null,
    });
  },

  update: (plan, current, patch) =>
    plan.put('albums', { ...current, ...patch }),

  remove: (plan, { id }) => removeAlbum(plan, id),
};

export const shareLinkRules: ResourceRules<'share-links'> = {
  fixed: ['albumId', 'expiresAt'],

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
    plan.put('share-links', {
      ...input,
      token: '',
      url: '',
      revokedAt: null,
      views: 0,
      lastViewedAt: null,
    });
  },

  update(plan, current, { revokedAt }) {
    // Revoking is final.
    if (revokedAt && !current.revokedAt) {
      plan.put('share-links', { ...current, revokedAt });
    }
  },
};
