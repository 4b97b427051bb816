import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/useSheet';
import type { Studio } from '@/sync/Studio';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { MainActions } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { useQuotationActions } from './useQuotationActions';

interface Props {
  document: BillingDocument;
  studio: Studio;
  outstanding: Milli;
  canConvert: boolean;
  onShare: () => void;
}

export function DocumentActionBar(props: Props): ReactNode {
  const { document, studio, outstanding, canConvert, onShare } = props;
  const { id, status, customerId } = document;
  const sheet = useSheet();
  const { convert } = useQuotationActions(studio);
  const nextKind = status === 'draft' ? 'secondary' : 'primary';
  return (
    <MainActions>
      <Button
        grow
        label="Share"
        icon="share-outline"
        kind={status === 'draft' ? 'primary' : 'secondary'}
        onPress={onShare}
      />
      {outstanding > 0 && (
        <Button
          grow
          label="Record payment"
          kind={nextKind}
          onPress={() =>
            sheet.open(
              <RecordPaymentSheet customerId={customerId} invoiceId={id} />,
            )
          }
        />
      )}
      {canConvert && (
        <Button
          grow
          label="Convert to invoice"
          kind={nextKind}
          onPress={() => convert(document)}
        />
      )}
    </MainActions>
  );
}
