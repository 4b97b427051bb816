import type { Model } from './Field';
import * as field from './fieldTypes';

export const shareLinks = {
  noun: 'preview link',
  fields: {
    ...field.baseFields,
    albumId: { ...field.linkTo('albums', 'remove'), setBy: 'create' },
    token: { ...field.shortText, setBy: 'rules' },
    /** It follows PUBLIC_URL, so the backend adds it to each reply and does not store it. */
    url: { ...field.longText, setBy: 'rules' },
    expiresAt: { ...field.instant, setBy: 'create' },
    revokedAt: { ...field.orNull(field.instant), setBy: 'update', steps: true },
    /** Set by a restore, since the backup cannot know whether the link was revoked afterwards. */
    paused: { ...field.flag, default: false, setBy: 'update', steps: true },
    views: { ...field.count, default: 0, setBy: 'rules' },
    lastViewedAt: { ...field.orNull(field.instant), setBy: 'rules' },
  },
} as const satisfies Model;
