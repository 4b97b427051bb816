import type { Milli } from '../money/amount';
import { KIND_LABELS, METHOD_LABELS } from '../records/labels';
import type { Payment, User } from '../records/types';
import { joinDetails } from '../text/joinDetails';
import type { Labelled } from './PaperContent';

export const rowName = ({ kind, credited }: Payment): string =>
  credited ? 'Refund and credit' : KIND_LABELS[kind];

/** How the money moved, and its reference. A credit moves none, and "Other" tells a client nothing. */
export const rowDetail = ({ kind, method, reference }: Payment): string =>
  joinDetails(
    kind !== 'credit' && method !== 'other' ? METHOD_LABELS[method] : null,
    reference,
  );

/** Empty once nothing is owed, so that no client pays twice. */
export const howToPay = (user: User, owed: Milli): Labelled => ({
  label: 'How to pay',
  value: owed > 0 ? user.paymentInstructions : '',
});
