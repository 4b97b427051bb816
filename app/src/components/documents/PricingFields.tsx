import { addDays } from '@pbm/shared/helpers/dates/day';
import { addsBeforeTax } from '@pbm/shared/rules/documents/composeDocument';
import { DAYS_UNTIL_DUE } from '@pbm/shared/rules/documents/composition';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { AmountField } from '../forms/AmountField';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { FieldPages } from '../forms/FieldPages';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { optionsOf, Segments } from '../ui/Segments';
import { LineFields } from './LineFields';
import type { OpenedComposition } from './openComposition';
import { blankDocumentLine, type TypedDocument } from './typedDocument';
import { instalmentAsTyped } from './typedInstalments';

function Lines({ records, composition }: OpenedComposition): ReactNode {
  const { fields, append, remove } = useFieldArray<
    TypedDocument,
    'lines',
    'key'
  >({ name: 'lines', keyName: 'key' });
  const { lines: opened, taxIncluded, taxRate } = composition.content;
  function priceLabel(id?: string): string | undefined {
    if (!taxIncluded || taxRate === 0) return undefined;
    const isNew = !opened.some((line) => line.id === id);
    return isNew && addsBeforeTax(records, composition)
      ? 'Price before tax'
      : 'Price with tax';
  }
  return (
    <>
      <FieldPages name="lines" items={fields}>
        {(index) => (
          <LineFields
            index={index}
            priceLabel={priceLabel(fields[index]?.id)}
            withContents={Boolean(fields[index]?.contents)}
            onRemove={() => remove(index)}
          />
        )}
      </FieldPages>
      <Button
        label="Add line"
        icon="add"
        kind="secondary"
        onPress={() => append(blankDocumentLine())}
      />
    </>
  );
}

/** What a document charges: its lines, or for a new invoice a part of the price. */
export function PricingFields(opened: OpenedComposition): ReactNode {
  const { covers, content } = opened.composition;
  const { digits } = useMoney();
  const { getValues, setValue } = useFormContext<TypedDocument>();
  const scope = useWatch<TypedDocument, 'scope'>({ name: 'scope' });
  const scopes = optionsOf({
    lines: covers === 'rest' ? 'What is left' : 'Whole price',
    percent: 'Percentage',
    amount: 'Amount',
  });

  function setScope(next: TypedDocument['scope']): void {
    setValue('scope', next, { shouldDirty: true });
    // A quotation's instalments divide its whole price, so a part goes without them.
    const isWhole = next === 'lines';
    if (content.instalments.length === 0 || isWhole === (scope === 'lines'))
      return;
    const plan = content.instalments.map((each) =>
      instalmentAsTyped(each, digits),
    );
    const usualDue = addDays(
      getValues('issueDate') || content.issueDate,
      DAYS_UNTIL_DUE.invoice,
    );
    setValue('instalments', isWhole ? plan : []);
    setValue('dueDate', isWhole ? content.dueDate : usualDue);
  }

  return (
    <>
      {covers && (
        <FieldFrame label="Bill">
          <Segments
            role="radio"
            label="Bill"
            options={scopes}
            value={scope}
            onChange={setScope}
          />
        </FieldFrame>
      )}
      {scope === 'lines' ? (
        <Lines {...opened} />
      ) : (
        <TextField name="partLine.description" label="Description" />
      )}
      <FieldRow>
        {scope === 'lines' && (
          <AmountField name="discount" label="Discount" basis={160} />
        )}
        {scope === 'percent' && (
          <AmountField
            rate
            name="percent"
            label="Part of the price (%)"
            basis={160}
          />
        )}
        {scope === 'amount' && (
          <AmountField name="amount" label="Amount with tax" basis={160} />
        )}
        <AmountField name="taxRate" label="Tax rate (%)" rate basis={100} />
      </FieldRow>
    </>
  );
}
