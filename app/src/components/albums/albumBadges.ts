import type { AlbumStatus } from '@pbm/shared/model/records/kinds';
import type { BadgeProps } from '../ui/Badge';

export const ALBUM_BADGES: Record<AlbumStatus, BadgeProps> = {
  uploading: { label: 'Upload not finished', tone: 'warning' },
  processing: { label: 'Processing', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};
