import { countOf } from '@pbm/shared/text/countOf';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { OFFLINE_MESSAGE } from '@/hooks/useAttempt';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useStudio } from '@/hooks/useStudio';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { callApi } from '@/sync/callApi';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ThemedText } from '../ui/ThemedText';

export function DeleteAccountSheet(): ReactNode {
  const studio = useStudio();
  const { transport } = useSession();
  const { end } = useSessionControls();
  const { online } = useSyncStatus();
  const { email } = studio.user;
  const { methods, submit } = useEditForm({
    schema: z.object({
      email: z
        .string()
        .refine(
          (typed) => typed.trim().toLowerCase() === email.toLowerCase(),
          `Type ${email} to go on.`,
        ),
    }),
    defaults: { email: '' },
    async save() {
      await callApi(transport, 'DELETE', '/me');
      await end();
    },
  });
  const { errors, isSubmitting } = useFormState({ control: methods.control });
  const problem = online ? errors.root?.message : OFFLINE_MESSAGE;
  const customers = countOf(studio.all('customers').length, 'customer');
  return (
    <FormProvider {...methods}>
      <Sheet title="Delete account">
        <ThemedText>
          This removes your {customers} and every order, invoice, payment and
          album from the server, and ends all preview links. It cannot be
          undone.
        </ThemedText>
        <TextField
          name="email"
          label="Your e-mail address, to confirm"
          hint={email}
          {...EMAIL_INPUT}
        />
        {problem ? <Banner alert tone="danger" message={problem} /> : null}
        <Button
          label="Delete everything"
          kind="danger"
          busy={isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      </Sheet>
    </FormProvider>
  );
}
