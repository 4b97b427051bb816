import { PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStudio } from '@/hooks/useStudio';
import { regionCurrency } from '@/platform/locale';
import { CurrencyField } from '../forms/CurrencyField';
import { SubmitButton } from '../forms/SubmitButton';
import { NAME_INPUT, TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { WelcomeFrame } from './WelcomeFrame';

const schema = PATCH_BODIES.me.pick({ businessName: true, currency: true });

export function SetUpStudio(): ReactNode {
  const { sync } = useSession();
  const studio = useStudio();
  const signOut = useSignOut();
  const { id, email, businessName, currency } = studio.user;
  // An account that was filled over REST already has amounts in its currency.
  const inUse = studio.all('orders').length > 0;
  const { methods, submit } = useEditForm({
    schema,
    defaults: { businessName, currency: inUse ? currency : regionCurrency() },
    save: (body) => sync.save({ op: 'update', resource: 'me', id, body }),
  });
  return (
    <WelcomeFrame title="Your studio">
      <ThemedText color="muted" variant="small">
        You are setting up a studio for {email}.
      </ThemedText>
      <FormProvider {...methods}>
        <TextField
          name="businessName"
          label="Business name"
          hint="It heads your invoices. Your own name will do."
          {...NAME_INPUT}
        />
        <CurrencyField hint="You can change it in Settings until you send your first invoice." />
        <SubmitButton label="Open my studio" onPress={submit} />
      </FormProvider>
      <Button label="Use another address" kind="plain" onPress={signOut} />
    </WelcomeFrame>
  );
}
