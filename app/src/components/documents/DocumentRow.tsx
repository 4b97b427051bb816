import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { invoiceDues } from '@pbm/shared/rules/documents/invoiceDues';
import { numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { Amount } from '../ui/Amount';
import { PENDING_BADGE } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { documentBadges } from './documentBadges';

interface Props {
  document: BillingDocument;
  studio: Studio;
  /** Among many customers' documents, the name and what is left to pay come first. */
  showCustomer?: boolean;
}

export function DocumentRow({
  document,
  studio,
  showCustomer,
}: Props): ReactNode {
  const { id, kind, status, customerId, orderTitle, dueDate, total } = document;
  const today = useToday();
  const rows = studio.list('payments', 'documentId', id);
  const balance = invoiceBalance(document, rows);
  const next = isLiveInvoice(document)
    ? invoiceDues(document, rows).find(({ left }) => left > 0)
    : undefined;
  const struck = status === 'void';
  const name = showCustomer && studio.get('customers', customerId)?.name;
  const leadsWithOutstanding = showCustomer && balance.outstanding > 0;
  return (
    <ListRow
      title={name || numberLabel(document)}
      subtitle={joinDetails(
        name ? numberLabel(document) : orderTitle,
        `${kind === 'invoice' ? 'Due' : 'Valid until'} ${formatDay(next?.dueDate ?? dueDate)}`,
      )}
      struck={struck}
      badges={[
        ...documentBadges(document, rows, today),
        studio.isPending(id) && PENDING_BADGE,
      ]}
      trailing={
        <>
          <Amount
            value={leadsWithOutstanding ? balance.outstanding : total}
            strong
            struck={struck}
            color={struck ? 'muted' : 'text'}
          />
          {balance.credited > 0 && balance.paid > 0 && (
            <Amount value={balance.paid} prefix="Paid" />
          )}
          {balance.outstanding > 0 &&
            !(leadsWithOutstanding && balance.outstanding === total) && (
              <Amount
                value={leadsWithOutstanding ? total : balance.outstanding}
                prefix={leadsWithOutstanding ? 'Outstanding of' : 'Outstanding'}
              />
            )}
        </>
      }
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}
