import {
  byNumberKind,
  NUMBER_KINDS,
  parseNumber,
  type NumberKind,
  type NextNumbers,
} from '@pbm/shared/rules/documents/documentNumber';
import { toPlainCharacters } from '@pbm/shared/helpers/input/readTypedAmount';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditForm } from '@/hooks/useEditForm';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { callApi } from '@/sync/callApi';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { reachBackend } from '../sync/reachBackend';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';
import { AwaitingServer } from './AwaitingServer';
import { SettingRow } from './SettingRow';

const NOUNS: Record<NumberKind, string> = {
  invoice: 'invoice',
  quotation: 'quotation',
  creditNote: 'credit note',
};

/** Takes a serial alone, or a whole number of the same series as `now`. */
const typedNumber = (now: string): z.ZodType<string, string> =>
  z.string().transform((typed, context) => {
    const series = now.replace(/\d+$/, '');
    const digits = toPlainCharacters(typed).toUpperCase().replace(series, '');
    if (!/^0*[1-9]\d{0,7}$/.test(digits))
      context.addIssue('Type a whole number, such as 200.');
    return series + String(Number(digits)).padStart(4, '0');
  });

const serialOf = (number: string): string =>
  String(parseNumber(number)?.serial);

function NumberField({
  kind,
  now,
}: {
  kind: NumberKind;
  now: string;
}): ReactNode {
  const typed = useWatch<NextNumbers, NumberKind>({ name: kind });
  const next = typedNumber(now).safeParse(typed).data ?? now;
  return (
    <TextField
      name={kind}
      label={`Next ${NOUNS[kind]} number`}
      hint={next === now ? `Now ${now}` : `${next}, in place of ${now}`}
      inputMode="numeric"
    />
  );
}

function NumbersForm({
  title,
  now,
}: {
  title: string;
  now: NextNumbers;
}): ReactNode {
  const { transport, sync } = useSession();
  const { close } = useSheet();
  const confirm = useConfirm();
  const toast = useToast();
  const form = useEditForm({
    schema: z.object(byNumberKind((kind) => typedNumber(now[kind]))),
    defaults: byNumberKind((kind) => serialOf(now[kind])),
    async save(next, changed) {
      const lines = NUMBER_KINDS.filter((kind) => changed[kind]).map(
        (kind) => `The next ${NOUNS[kind]} will be ${next[kind]}.`,
      );
      if (lines.length === 0) return true;
      const agreed = await confirm({
        title: 'Set the next numbers?',
        message: `${lines.join(' ')} You can change a number again until it is used.`,
        confirm: 'Set them',
        cancel: 'Keep editing',
      });
      if (!agreed) return false;
      await callApi(transport, 'PATCH', '/numbering', changed);
      // The pull brings the numbers to this device, which puts them back after a restore.
      void sync.syncNow();
      toast({ message: 'The next numbers are set.' });
      return true;
    },
    onSaved: close,
  });
  return (
    <FormSheet title={title} form={form}>
      <ThemedText variant="small" color="muted">
        Each year starts at 1, and no number is given out twice.
      </ThemedText>
      {NUMBER_KINDS.map((kind) => (
        <NumberField key={kind} kind={kind} now={now[kind]} />
      ))}
    </FormSheet>
  );
}

/** The backend gives out the numbers, so this needs a connection. */
function NumbersSheet(): ReactNode {
  const { transport, sync } = useSession();
  const year = useToday().slice(0, 4);
  const asked = useServerAnswer(async () => {
    await reachBackend(sync);
    return callApi<NextNumbers>(transport, 'GET', `/numbering?year=${year}`);
  });
  // Once the form shows, losing the connection must not take away what is typed.
  const [next, setNext] = useState<NextNumbers>();
  if (asked.answer && !next) setNext(asked.answer);

  const title = `Next numbers in ${year}`;
  return next ? (
    <NumbersForm title={title} now={next} />
  ) : (
    <Sheet title={title}>
      <AwaitingServer {...asked} />
    </Sheet>
  );
}

export function NumbersSetting(): ReactNode {
  const sheet = useSheet();
  return (
    <SettingRow
      icon="list-outline"
      title="Next numbers"
      subtitle="Carry on from your last invoice and quotation"
      onPress={() => sheet.open(<NumbersSheet />)}
    />
  );
}
