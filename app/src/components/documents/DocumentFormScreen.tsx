import { longText, requiredName } from '@pbm/shared/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoney } from '@/hooks/useMoney';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/FieldFrame';
import { FieldPages } from '../forms/FieldPages';
import { FormScreen } from '../forms/FormScreen';
import { TextField } from '../forms/TextField';
import {
  amountText,
  optionalAmount,
  typedRate,
  typedDay,
} from '../forms/typedValues';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { MissingRecord } from '../ui/MissingRecord';
import { ThemedText } from '../ui/ThemedText';
import {
  documentDraft,
  type DocumentDraft,
  type DocumentParams,
} from './documentDraft';
import { LineFields } from './LineFields';
import { LiveTotal } from './LiveTotal';
import { blankLine, lineAsTyped, typedLineShape } from './typedLines';

function DocumentForm({ draft }: { draft: DocumentDraft }): ReactNode {
  const { id, kind, orderId, sourceQuotationId, billTo } = draft;
  const { digits } = useMoney();
  const goBack = useGoBack();
  const form = useRecordForm({
    resource: 'documents',
    id,
    origin: { kind, orderId, sourceQuotationId },
    schema: z.object({
      issueDate: typedDay,
      dueDate: typedDay,
      lines: z.array(z.object(typedLineShape(digits))),
      discount: optionalAmount(digits),
      taxRate: typedRate,
      notes: longText,
      billTo: z
        .object({ name: requiredName('Name'), address: longText })
        .optional(),
    }),
    defaults: {
      issueDate: draft.issueDate,
      dueDate: draft.dueDate,
      lines: draft.lines.length
        ? draft.lines.map((line) => lineAsTyped(line, digits))
        : [blankLine()],
      discount: draft.discount ? amountText(draft.discount, digits) : '',
      taxRate: amountText(draft.taxRate, 0),
      notes: draft.notes,
      ...(billTo && {
        billTo: { name: billTo.name, address: billTo.address ?? '' },
      }),
    },
    onSaved: (savedId) =>
      id ? goBack() : router.replace(`/documents/${savedId}`),
  });
  const lines = useFieldArray({ control: form.methods.control, name: 'lines' });

  return (
    <FormScreen
      title={`${id ? 'Edit' : 'New'} ${kind}`}
      form={form}
      summary={<LiveTotal />}
    >
      <ThemedText variant="heading">{draft.orderTitle}</ThemedText>
      {draft.isBalance && (
        <Banner
          tone="brand"
          message="This order has been invoiced before, so only what is left is filled in."
        />
      )}
      <FieldRow>
        <DateField name="issueDate" label="Issue date" basis={150} />
        <DateField
          name="dueDate"
          label={kind === 'invoice' ? 'Due date' : 'Valid until'}
          basis={150}
        />
      </FieldRow>
      <FieldPages name="lines" items={lines.fields}>
        {(index) => (
          <LineFields index={index} onRemove={() => lines.remove(index)} />
        )}
      </FieldPages>
      <Button
        label="Add line"
        icon="add"
        kind="secondary"
        onPress={() => lines.append(blankLine())}
      />
      <FieldRow>
        <AmountField name="discount" label="Discount" basis={160} />
        <AmountField name="taxRate" label="Tax rate (%)" rate basis={100} />
      </FieldRow>
      <TextField
        name="notes"
        label="Notes"
        hint={`Printed on the ${kind}.`}
        multiline
      />
      {billTo && (
        <>
          <TextField name="billTo.name" label="Bill to" />
          <TextField name="billTo.address" label="Billing address" multiline />
        </>
      )}
    </FormScreen>
  );
}

export function DocumentFormScreen(): ReactNode {
  const params = useLocalSearchParams<DocumentParams>();
  const { sync } = useSession();
  const today = useToday();
  const [draft] = useState(() => documentDraft(sync.studio(), params, today));
  return draft ? (
    <DocumentForm draft={draft} />
  ) : (
    <MissingRecord noun="record" />
  );
}
