import { daysBetween } from '@pbm/shared/helpers/dates/day';
import { formatDay } from '@pbm/shared/helpers/dates/formatDate';
import { amountOf } from '@pbm/shared/rules/documents/composeDocument';
import type { Milli } from '@pbm/shared/helpers/money/amount';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useMoney } from '@/hooks/useMoney';
import { AmountField } from '../forms/AmountField';
import { DateField } from '../forms/DateField';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { FieldGroup } from '../forms/FieldGroup';
import { TextField } from '../forms/TextField';
import { amountText } from '../forms/typedValues';
import { optionsOf, Segments } from '../ui/Segments';
import type { TypedDocument } from './typedDocument';
import {
  readDueDate,
  readShare,
  type Anchors,
  type TypedInstalment,
} from './typedInstalments';

const FROMS = optionsOf({
  date: 'Date',
  today: 'From today',
  shoot: 'Before shoot',
});

interface Props {
  index: number;
  total: Milli;
  anchors: Anchors;
  onRemove: () => void;
}

export function InstalmentFields({
  index,
  total,
  anchors,
  onRemove,
}: Props): ReactNode {
  const path = `instalments.${index}` as const;
  const { currency, digits, format } = useMoney();
  const { setValue } = useFormContext<TypedDocument>();
  const typed = useWatch<TypedDocument, typeof path>({ name: path });
  const { unit, from } = typed;
  const share = readShare(unit, typed.amount, digits);
  const amount = 'problem' in share ? null : amountOf(share, total, digits);
  const dueDate = readDueDate(typed, anchors);

  // Changing how a value is written keeps the value, where it can be written that way.
  function setUnit(next: TypedInstalment['unit']): void {
    if (next === unit) return;
    const kept = next === 'amount' && amount ? amountText(amount, digits) : '';
    setValue(
      path,
      { ...typed, unit: next, amount: kept },
      { shouldDirty: true },
    );
  }
  function setFrom(next: TypedInstalment['from']): void {
    const { today, shoot = today } = anchors;
    const day = dueDate ?? today;
    const days =
      next === 'shoot' ? daysBetween(day, shoot) : daysBetween(today, day);
    const kept = next === 'date' ? day : days >= 0 ? String(days) : '';
    setValue(
      path,
      { ...typed, from: next, dueDate: kept },
      { shouldDirty: true },
    );
  }

  return (
    <FieldGroup title={`Instalment ${index + 1}`} onRemove={onRemove}>
      <FieldRow>
        <FieldFrame label="Given in" basis={120}>
          <Segments
            role="radio"
            label="Given in"
            options={optionsOf({ percent: '%', amount: currency })}
            value={unit}
            onChange={setUnit}
          />
        </FieldFrame>
        <AmountField
          name={`${path}.amount`}
          label={unit === 'percent' ? 'Percentage' : 'Amount'}
          rate={unit === 'percent'}
          hint={unit === 'percent' && amount ? format(amount) : undefined}
          basis={120}
        />
      </FieldRow>
      <Segments
        role="radio"
        label="Falls due"
        options={FROMS.filter(
          ({ value }) => value !== 'shoot' || anchors.shoot,
        )}
        value={from}
        onChange={setFrom}
      />
      {from === 'date' ? (
        <DateField name={`${path}.dueDate`} label="Due on" />
      ) : (
        <TextField
          name={`${path}.dueDate`}
          label={from === 'shoot' ? 'Days before the shoot' : 'Days from today'}
          hint={dueDate && formatDay(dueDate)}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
    </FieldGroup>
  );
}
