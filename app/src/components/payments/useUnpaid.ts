import {
  unpaidInvoices,
  type OpenInvoice,
} from '@pbm/shared/history/splitPayment';
import type { BillingDocument } from '@pbm/shared/records/types';
import { useEffect, useState } from 'react';
import { useSession } from '@/hooks/useSession';
import type { Studio } from '@/sync/Studio';

export function findUnpaid(
  studio: Studio,
  customerId: string,
  include: (invoice: BillingDocument) => boolean,
): OpenInvoice[] {
  const { documents, payments } = studio.recordsOf(customerId);
  return unpaidInvoices(documents.filter(include), payments);
}

interface Unpaid {
  unpaid: OpenInvoice[];
  /** Runs a save that settles these invoices, without the sheet showing them settled meanwhile. */
  whileHeld: (save: () => Promise<void>) => Promise<void>;
}

/** Unpaid invoices for a sheet, following what other devices change. */
export function useUnpaid(find: (studio: Studio) => OpenInvoice[]): Unpaid {
  const { sync } = useSession();
  const [finder] = useState(() => find);
  const [unpaid, setUnpaid] = useState(() => finder(sync.studio()));
  const [held, setHeld] = useState<OpenInvoice[] | null>(null);
  useEffect(
    () => sync.subscribe(() => setUnpaid(finder(sync.studio()))),
    [sync, finder],
  );
  return {
    unpaid: held ?? unpaid,
    whileHeld(save) {
      setHeld(unpaid);
      return save().catch((error: unknown) => {
        setHeld(null);
        throw error;
      });
    },
  };
}
