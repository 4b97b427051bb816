import type { OrderStatus } from '@pbm/shared/model/records/kinds';
import { ORDER_STATUS_LABELS } from '@pbm/shared/model/records/labels';
import type { Tone } from '@/theme/palettes';
import type { BadgeProps } from '../ui/Badge';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  enquiry: 'warning',
  completed: 'success',
  cancelled: 'muted',
};

export const orderBadge = (status: OrderStatus): BadgeProps => ({
  label: ORDER_STATUS_LABELS[status],
  tone: TONES[status] ?? 'brand',
});
