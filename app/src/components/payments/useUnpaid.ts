import {
  unpaidInvoices,
  type OpenInvoice,
} from '@pbm/shared/rules/payments/unpaidInvoices';
import type { BillingDocument, Payment } from '@pbm/shared/model/records/types';
import { useEffect, useState } from 'react';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';

/** `without` are rows to leave out of account, as while they are corrected. */
export function findUnpaid(
  studio: Studio,
  customerId: string,
  include: (invoice: BillingDocument) => boolean,
  without: readonly Payment[] = [],
): OpenInvoice[] {
  const { documents, payments } = studio.recordsOf(customerId);
  return unpaidInvoices(
    documents.filter(include),
    payments.filter(({ id }) => !without.some((row) => row.id === id)),
  );
}

interface Unpaid {
  unpaid: OpenInvoice[];
  /** Runs a save that settles these invoices, without the sheet showing them settled meanwhile. */
  whileSaving: (save: () => Promise<void>) => Promise<void>;
}

/** Unpaid invoices for a sheet, following what other devices change. */
export function useUnpaid(find: (studio: Studio) => OpenInvoice[]): Unpaid {
  const { sync } = useSession();
  const [finder] = useState(() => find);
  const [unpaid, setUnpaid] = useState(() => finder(sync.studio()));
  const [frozen, setFrozen] = useState<OpenInvoice[] | null>(null);
  useEffect(
    () => sync.subscribe(() => setUnpaid(finder(sync.studio()))),
    [sync, finder],
  );
  return {
    unpaid: frozen ?? unpaid,
    whileSaving(save) {
      setFrozen(unpaid);
      return save().catch((error: unknown) => {
        setFrozen(null);
        throw error;
      });
    },
  };
}
