import { KIND_LABELS, METHOD_LABELS } from '@pbm/shared/records/labels';
import type { PaymentKind } from '@pbm/shared/records/kinds';
import type { Payment } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import type { Tone } from '@/theme/palettes';
import type { IconName } from '../ui/Icon';

export const PAYMENT_LOOK: Record<PaymentKind, { icon: IconName; tone: Tone }> =
  {
    payment: { icon: 'arrow-down-outline', tone: 'success' },
    tip: { icon: 'heart-outline', tone: 'success' },
    refund: { icon: 'return-up-back-outline', tone: 'warning' },
    credit: { icon: 'remove-outline', tone: 'warning' },
  };

export const paymentTitle = ({ kind, credited }: Payment): string =>
  credited ? 'Refund, credited' : KIND_LABELS[kind];

/** How the money moved. A credit moves none. */
export const paymentDetails = ({ kind, method, reference }: Payment): string =>
  joinDetails(kind !== 'credit' && METHOD_LABELS[method], reference);
