import {
  formatNumber,
  parseNumber,
  type DocumentNumber,
  type NextNumbers,
} from '@pbm/shared/documents/documentNumber';
import { toPlainCharacters } from '@pbm/shared/money/readTypedAmount';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAttempt } from '@/hooks/useAttempt';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { callApi } from '@/sync/callApi';
import { FormSheet } from '../forms/FormSheet';
import { TextField } from '../forms/TextField';
import { reachBackend } from '../sync/reachBackend';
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

function NumbersSheet({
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
export function NumbersSetting(): ReactNode {
  const { transport, sync } = useSession();
  const sheet = useSheet();
  const attempt = useAttempt();
  const year = useToday().slice(0, 4);

  async function open(): Promise<void> {
    await reachBackend(sync);
    const next = await callApi<NextNumbers>(
      transport,
      'GET',
      `/numbering?year=${year}`,
    );
    const [invoice, quotation] = [
      parseNumber(next.invoice),
      parseNumber(next.quotation),
    ];
    if (invoice && quotation)
      sheet.open(<NumbersSheet invoice={invoice} quotation={quotation} />);
  }

  return (
    <SettingRow
      icon="list-outline"
      title="Next numbers"
      subtitle="Carry on from your last invoice and quotation"
      onPress={() => attempt(open)}
    />
  );
}
