import { compareText } from '@pbm/shared/dates/day';
import { formatDay } from '@pbm/shared/dates/formatDate';
import {
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/documents/invoiceBalance';
import { KIND_LABELS, numberLabel } from '@pbm/shared/records/labels';
import type { BillingDocument } from '@pbm/shared/records/types';
import { joinDetails } from '@pbm/shared/text/joinDetails';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import type { Studio } from '@/sync/Studio';
import { CustomerLink } from '../customers/CustomerLink';
import { PaymentRow } from '../payments/PaymentRow';
import { RecordPaymentSheet } from '../payments/RecordPaymentSheet';
import { ActionBar } from '../ui/ActionBar';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, layout, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { MenuButton } from '../ui/MenuButton';
import { MissingRecord } from '../ui/MissingRecord';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { TotalsPanel } from '../ui/TotalsPanel';
import { documentBadges } from './documentBadges';
import { DocumentRow } from './DocumentRow';
import { DocumentSums } from './DocumentSums';
import { LetterheadHint } from './LetterheadHint';
import { LineRow } from './LineRow';
import { useDocumentActions } from './useDocumentActions';

function DocumentDetail({
  document,
  studio,
}: {
  document: BillingDocument;
  studio: Studio;
}): ReactNode {
  const { id, kind, status, customerId, orderId, total } = document;
  const today = useToday();
  const sheet = useSheet();
  const { share, menu } = useDocumentActions(document, studio);
  const rows = [...studio.list('payments', 'documentId', id)].sort(
    (a, b) =>
      compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt),
  );
  const balance = invoiceBalance(document, rows);
  const related = studio
    .list('documents', 'customerId', customerId)
    .filter(
      (each) =>
        each.sourceQuotationId === id || each.id === document.sourceQuotationId,
    );
  const canConvert =
    kind === 'quotation' && status !== 'void' && !related.some(isLiveInvoice);

  return (
    <>
      <ScreenHeader title={KIND_LABELS[kind]}>
        {status !== 'void' && (
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() =>
              router.push({ pathname: '/documents/form', params: { id } })
            }
          />
        )}
        <MenuButton title={numberLabel(document)} items={menu} />
      </ScreenHeader>
      <ScrollScreen>
        <Column padded gap="sm">
          <View>
            <ThemedText
              role="heading"
              variant="title"
              struck={status === 'void'}
            >
              {numberLabel(document)}
            </ThemedText>
            <ThemedText variant="small" color="muted">
              {joinDetails(
                `Issued ${formatDay(document.issueDate)}`,
                `${kind === 'invoice' ? 'Due' : 'Valid until'} ${formatDay(document.dueDate)}`,
              )}
            </ThemedText>
            <BadgeRow
              badges={[
                ...documentBadges(document, balance, today),
                studio.isPending(id) && PENDING_BADGE,
              ]}
            />
          </View>
          {isLiveInvoice(document) ? (
            <TotalsPanel
              label="Outstanding"
              value={balance.outstanding}
              progress={{
                billed: total - balance.credited,
                paid: balance.paid,
              }}
            />
          ) : (
            status !== 'void' && <TotalsPanel label="Quoted" value={total} />
          )}
          <LetterheadHint studio={studio} />
        </Column>
        <View>
          <CustomerLink
            id={customerId}
            studio={studio}
            billedAs={document.billTo.name}
          />
          <ListRow
            icon="camera-outline"
            title={document.orderTitle}
            subtitle={orderId ? 'Order' : 'This order was deleted'}
            onPress={
              orderId ? () => router.push(`/orders/${orderId}`) : undefined
            }
          />
        </View>
        <Section title="Lines">
          {document.lines.map((line, index) => (
            <LineRow key={index} line={line} />
          ))}
        </Section>
        <DocumentSums document={document} />
        {kind === 'invoice' && (
          <Section
            title="Payments"
            empty={rows.length === 0 && 'Nothing has been paid.'}
          >
            {rows.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} studio={studio} />
            ))}
          </Section>
        )}
        {related.length > 0 && (
          <Section
            title={kind === 'invoice' ? 'From quotation' : 'Converted to'}
          >
            {related.map((each) => (
              <DocumentRow key={each.id} document={each} studio={studio} />
            ))}
          </Section>
        )}
        {document.notes !== '' && (
          <Section title="Notes for the client">
            <ThemedText style={layout.padded}>{document.notes}</ThemedText>
          </Section>
        )}
      </ScrollScreen>
      <ActionBar>
        <Row wrap>
          <Button
            grow
            label="Share"
            icon="share-outline"
            kind={status === 'draft' ? 'primary' : 'secondary'}
            onPress={share}
          />
          {balance.outstanding > 0 && (
            <Button
              grow
              label="Record payment"
              kind={status === 'draft' ? 'secondary' : 'primary'}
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
              kind={status === 'draft' ? 'secondary' : 'primary'}
              onPress={() =>
                router.push({
                  pathname: '/documents/form',
                  params: { quotationId: id },
                })
              }
            />
          )}
        </Row>
      </ActionBar>
    </>
  );
}

export function DocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const studio = useStudio();
  const document = studio.get('documents', id);
  return document ? (
    <DocumentDetail document={document} studio={studio} />
  ) : (
    <MissingRecord noun="document" />
  );
}
