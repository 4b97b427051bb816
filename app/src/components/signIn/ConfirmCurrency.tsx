import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStudio } from '@/hooks/useStudio';
import { regionCurrency } from '@/platform/locale';
import { CurrencyField } from '../forms/CurrencyField';
import { SubmitButton } from '../forms/SubmitButton';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { WelcomeFrame } from './WelcomeFrame';

const schema = z.object({ currency: z.string() });

export function ConfirmCurrency(): ReactNode {
  const { sync } = useSession();
  const studio = useStudio();
  const signOut = useSignOut();
  const { id, email, currency } = studio.user;
  // An account that was filled over REST already has amounts in its currency.
  const inUse = studio.all('orders').length > 0;
  const { methods, submit } = useEditForm({
    schema,
    defaults: { currency: inUse ? currency : regionCurrency() },
    save: (body) => sync.save({ op: 'update', resource: 'me', id, body }),
  });
  return (
    <WelcomeFrame title="What do you bill in?">
      <ThemedText color="muted" variant="small">
        You are setting up a studio for {email}.
      </ThemedText>
      <FormProvider {...methods}>
        <CurrencyField hint="You can change it in Settings until you send your first invoice." />
        <SubmitButton label="Confirm currency" onPress={submit} />
      </FormProvider>
      <Button label="Use another address" kind="plain" onPress={signOut} />
    </WelcomeFrame>
  );
}
