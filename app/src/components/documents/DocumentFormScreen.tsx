import { saveDocument } from '@pbm/shared/rules/documents/saveDocument';
import { firstShootDay } from '@pbm/shared/rules/orders/firstShoot';
import { withSendersKept } from '@pbm/shared/rules/people/senders';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useCorrection } from '@/hooks/useCorrection';
import { useEditForm } from '@/hooks/useEditForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { newId } from '@/platform/newId';
import { Fold } from '../forms/Fold';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import { Banner } from '../ui/Banner';
import { MissingRecord } from '../ui/MissingRecord';
import { ThemedText } from '../ui/ThemedText';
import { BillToFields } from './BillToFields';
import { customerFile } from './customerFile';
import { DocumentDates } from './DocumentDates';
import { InstalmentsEditor } from './InstalmentsEditor';
import { LiveTotal } from './LiveTotal';
import {
  openComposition,
  withLatestDocuments,
  type DocumentParams,
  type OpenedComposition,
} from './openComposition';
import { PricingFields } from './PricingFields';
import { documentAsTyped, documentSchema } from './typedDocument';
import { useLivePrice } from './useLivePrice';
import { useSaveQuestions } from './useSaveQuestions';

const DocumentTotal = (opened: OpenedComposition): ReactNode => (
  <LiveTotal price={useLivePrice(opened)} />
);

function noticeOf({
  composition,
  records: { order },
}: OpenedComposition): string | null {
  if (composition.covers === 'rest') {
    return 'This order has been invoiced before, so only what is left is filled in.';
  }
  if (composition.quotation && order?.status === 'enquiry') {
    return 'Saving this invoice also books the order.';
  }
  return composition.content.lines.length === 0 && order?.lines.length
    ? "All of this order's price is invoiced already."
    : null;
}

function DocumentForm({ opened }: { opened: OpenedComposition }): ReactNode {
  const { composition, records, customer } = opened;
  const { kind, existing } = composition;
  const { sync } = useSession();
  const { digits } = useMoney();
  const goBack = useGoBack();
  const ask = useSaveQuestions();
  // Made as the form opens, so that saving twice cannot create two documents.
  const [id] = useState(newId);
  const isCorrection = useCorrection() !== null;
  const isCreated = useRef(false);
  const shoot = records.order && firstShootDay(records.order);
  const anchors = { today: useToday(), shoot };

  const form = useEditForm({
    schema: documentSchema(digits, anchors, composition.content.billTo),
    defaults: documentAsTyped(composition, digits),
    async save(entered) {
      const studio = sync.studio();
      const latest = withLatestDocuments(studio, records);
      const rows = studio.list('payments', 'documentId', existing?.id ?? id);
      const edits = await saveDocument(latest, composition, entered, {
        id,
        rows,
        ask,
      });
      if (!edits) return false;
      const file = rows[0] && customerFile(sync.studio(), rows[0].customerId);
      if (edits.length > 0 || isCorrection)
        await sync.save(...(file ? withSendersKept(edits, file) : edits));
      isCreated.current = edits.some((edit) => edit.id === id);
      return true;
    },
    onSaved() {
      if (!isCreated.current) return goBack();
      // A copy also takes the place of the draft's own screen.
      if (existing) goBack();
      router.replace(`/documents/${id}`);
    },
  });
  const notice = noticeOf(opened);

  return (
    <FormScreen
      title={`${existing ? 'Edit' : 'New'} ${kind}`}
      form={form}
      summary={<DocumentTotal {...opened} />}
    >
      <ThemedText variant="heading">{composition.orderTitle}</ThemedText>
      {notice && <Banner tone="brand" message={notice} />}
      <PricingFields {...opened} />
      <DocumentDates kind={kind} />
      <InstalmentsEditor opened={opened} anchors={anchors} />
      <TextField
        name="notes"
        label="Notes"
        hint={`Printed on the ${kind}.`}
        multiline
      />
      <BillToFields customer={customer} />
      <Fold
        label="Reference, tax number and terms"
        names={['reference', 'billTo.taxId', 'terms']}
        startsOpen={composition.content.reference !== null}
      >
        <TextField
          name="reference"
          label="Their reference"
          hint="Such as a purchase order."
        />
        <TextField name="billTo.taxId" label="Their tax number" />
        <TextField
          name="terms"
          label="Terms"
          hint="Your usual ones are in Settings."
          multiline
        />
      </Fold>
    </FormScreen>
  );
}

export function DocumentFormScreen(): ReactNode {
  const params = useLocalSearchParams<DocumentParams>();
  const { sync } = useSession();
  const today = useToday();
  const [opened] = useState(() =>
    openComposition(sync.studio(), params, today),
  );
  return opened ? (
    <DocumentForm opened={opened} />
  ) : (
    <MissingRecord noun="record" />
  );
}
