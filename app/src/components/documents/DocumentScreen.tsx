import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import {
  asSent,
  invoiceBalance,
  isLiveInvoice,
} from '@pbm/shared/rules/documents/invoiceBalance';
import { overdueOf } from '@pbm/shared/rules/documents/invoiceDues';
import { KIND_LABELS, numberLabel } from '@pbm/shared/model/records/labels';
import type { BillingDocument } from '@pbm/shared/model/records/types';
import { joinDetails } from '@pbm/shared/helpers/joinDetails';
import { byDate } from '@pbm/shared/helpers/recordOrder';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStudio } from '@/hooks/useStudio';
import { useToday } from '@/hooks/useToday';
import { View } from '@/platform/primitives';
import type { Studio } from '@/sync/Studio';
import { OwnChanges } from '../activity/OwnChanges';
import { RemindLine } from '../activity/RemindLine';
import { useEditDocument } from '../books/useEditDocument';
import { CustomerLink } from '../customers/CustomerLink';
import { HeldOffer } from '../payments/HeldOffer';
import { PaymentRow } from '../payments/PaymentRow';
import { ClashBanner } from '../sync/ClashBanner';
import { BadgeRow, PENDING_BADGE } from '../ui/Badge';
import { FirstRowsFirst } from '../ui/FirstRowsFirst';
import { IconButton } from '../ui/IconButton';
import { Column, layout } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { MissingRecord } from '../ui/MissingRecord';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { TotalsPanel } from '../ui/TotalsPanel';
import { DocumentActionBar } from './DocumentActionBar';
import { documentBadges } from './documentBadges';
import { DocumentRow } from './DocumentRow';
import { InstalmentRows } from './InstalmentRows';
import { InvoicePanel } from './InvoicePanel';
import { LetterheadHint } from './LetterheadHint';
import { LineRow } from './LineRow';
import { OrderLink } from './OrderLink';
import { PricingSums } from './PricingSums';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentSharing } from './useDocumentSharing';

function DocumentDetail({
  stored,
  studio,
}: {
  stored: BillingDocument;
  studio: Studio;
}): ReactNode {
  const { share, print, isBeingSent } = useDocumentSharing(stored);
  const document = isBeingSent ? asSent(stored) : stored;
  const { id, kind, status, customerId, total } = document;
  const today = useToday();
  const rows = [...studio.list('payments', 'documentId', id)].sort(byDate);
  const balance = invoiceBalance(document, rows);
  const related = studio
    .list('documents', 'customerId', customerId)
    .filter(
      (each) =>
        each.sourceQuotationId === id || each.id === document.sourceQuotationId,
    );
  const isConverted = kind === 'quotation' && related.some(isLiveInvoice);
  const edit = useEditDocument(document);
  const menu = useDocumentActions(document, studio, isConverted);
  const overdue = overdueOf(document, rows, today);

  return (
    <>
      <ScreenHeader title={KIND_LABELS[kind]}>
        <IconButton
          icon="print-outline"
          label="Preview and print"
          onPress={print}
        />
        {status !== 'void' && (
          <IconButton icon="create-outline" label="Edit" onPress={edit} />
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
                document.reference && `Reference ${document.reference}`,
              )}
            </ThemedText>
            <BadgeRow
              badges={[
                ...documentBadges(document, rows, today),
                studio.isPending(id) && PENDING_BADGE,
              ]}
            />
          </View>
          {isLiveInvoice(document) ? (
            <InvoicePanel
              invoice={document}
              balance={balance}
              overdue={overdue}
              studio={studio}
            />
          ) : (
            status !== 'void' && <TotalsPanel label="Quoted" value={total} />
          )}
          {overdue && <RemindLine invoice={document} studio={studio} />}
          <ClashBanner id={id} studio={studio} />
          <HeldOffer
            invoice={document}
            outstanding={balance.outstanding}
            studio={studio}
          />
          {!document.issued?.businessName && <LetterheadHint studio={studio} />}
        </Column>
        <View>
          <CustomerLink
            id={customerId}
            studio={studio}
            billedAs={document.billTo.name}
          />
          <OrderLink document={document} studio={studio} />
        </View>
        <Section title="Lines">
          <FirstRowsFirst rows={document.lines}>
            {(line) => <LineRow key={line.id} line={line} />}
          </FirstRowsFirst>
        </Section>
        <PricingSums
          priced={document}
          taxName={(document.issued ?? studio.user).taxName}
        />
        <InstalmentRows document={document} rows={rows} />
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
          <Section title="Notes for the customer">
            <ThemedText style={layout.padded}>{document.notes}</ThemedText>
          </Section>
        )}
        {document.terms !== '' && (
          <Section title="Terms">
            <ThemedText variant="small" color="muted" style={layout.padded}>
              {document.terms}
            </ThemedText>
          </Section>
        )}
        <OwnChanges of={document} studio={studio} />
      </ScrollScreen>
      <DocumentActionBar
        document={document}
        studio={studio}
        outstanding={balance.outstanding}
        canConvert={kind === 'quotation' && status !== 'void' && !isConverted}
        onShare={share}
      />
    </>
  );
}

export function DocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const studio = useStudio();
  const document = studio.get('documents', id);
  return document ? (
    <DocumentDetail stored={document} studio={studio} />
  ) : (
    <MissingRecord noun="document" />
  );
}
