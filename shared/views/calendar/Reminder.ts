import type { Instant } from '../../helpers/dates/day';

interface ReminderBase {
  /** The same for one target and lead time, whatever is edited. */
  id: string;
  ownerId: string;
  /** The event's id, or the document's. */
  targetId: string;
  fireAt: Instant;
  /** Always false in a derived list, which holds only reminders still to come. */
  sent: boolean;
  title: string;
  body: string;
}

/** `orderId` or `documentId` is the record that a tap opens. */
export type Reminder = ReminderBase &
  (
    | { targetType: 'event'; orderId: string; documentId: null }
    | {
        targetType: 'invoice_due' | 'quotation_expiry';
        orderId: null;
        documentId: string;
      }
  );
