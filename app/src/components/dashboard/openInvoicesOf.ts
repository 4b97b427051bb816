import {
  openInvoices,
  type OpenInvoice,
} from '@pbm/shared/dashboard/openInvoices';
import type { Studio } from '@/sync/Studio';

export const openInvoicesOf = (studio: Studio): OpenInvoice[] =>
  openInvoices(studio.all('documents'), (id) =>
    studio.list('payments', 'documentId', id),
  );
