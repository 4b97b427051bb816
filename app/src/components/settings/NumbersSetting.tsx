import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
  type NextNumbers,
} from '@pbm/shared/rules/documents/documentNumber';
import { toPlainCharacters } from '@pbm/shared/helpers/input/readTypedAmount';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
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
import { AwaitingServer } from './AwaitingServer';
import { SettingRow } from './SettingRow';

/** A serial alone, or a whole number as papers show it. It gives the number before that one. */
const typedSerial = (next: DocumentNumber): z.ZodType<string, string> =>
  z.string().transform((typed, context) => {
    const text = toPlainCharacters(typed).toUpperCase();
    const digits = text.replace(
      formatNumber(next).slice(0, 'INV-2027-'.length),
      '',
    );
    if (!/^\d{1,8}$/.test(digits))
      context.addIssue(`Type a whole number, such as ${next.serial + 100}.`);
    else if (Number(digits) < next.serial)
      context.addIssue(`Numbers only go up. Use ${next.serial} or more.`);
    return formatNumber({ ...next, serial: Number(digits) - 1 });
  });

function NumbersForm({
  invoice,
  quotation,
}: Record<keyof NextNumbers, DocumentNumber>): ReactNode {
  const { transport } = useSession();
  const { close } = useSheet();
  const toast = useToast();
  const form = useEditForm({
    schema: z.object({
      invoice: typedSerial(invoice),
      quotation: typedSerial(quotation),
    }),
    defaults: {
      invoice: String(invoice.serial),
      quotation: String(quotation.serial),
    },
    save: (_all, changed) =>
      callApi(transport, 'POST', '/numbering', {
        numbers: Object.values(changed),
      }),
    onSaved() {
      close();
      toast({ message: 'The next numbers are set.' });
    },
  });
  return (
    <FormSheet title={`Next numbers in ${invoice.year}`} form={form}>
      <TextField
        name="invoice"
        label="Next invoice number"
        hint={`Now ${formatNumber(invoice)}. It cannot be lowered again.`}
        inputMode="numeric"
      />
      <TextField
        name="quotation"
        label="Next quotation number"
        hint={`Now ${formatNumber(quotation)}. Each year starts at 1.`}
        inputMode="numeric"
      />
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

  const invoice = next && parseNumber(next.invoice);
  const quotation = next && parseNumber(next.quotation);
  return invoice && quotation ? (
    <NumbersForm invoice={invoice} quotation={quotation} />
  ) : (
    <Sheet title={`Next numbers in ${year}`}>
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
