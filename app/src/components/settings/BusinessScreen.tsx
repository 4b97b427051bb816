import { PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import type { ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { useStudio } from '@/hooks/useStudio';
import { FormScreen } from '../forms/FormScreen';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { ThemedText } from '../ui/ThemedText';
import { useSettingsForm } from './useSettingsForm';

const schema = PATCH_BODIES.me.pick({
  businessName: true,
  businessAddress: true,
  businessPhone: true,
  businessEmail: true,
  taxId: true,
  paymentInstructions: true,
});

export function BusinessScreen(): ReactNode {
  const { user } = useStudio();
  const goBack = useGoBack();
  const form = useSettingsForm({ schema, defaults: user, onSaved: goBack });
  return (
    <FormScreen title="Business details" form={form}>
      <ThemedText variant="small" color="muted">
        These are printed on your quotations, invoices, receipts and statements.
      </ThemedText>
      <TextField
        name="businessName"
        label="Business name"
        autoCapitalize="words"
      />
      <TextField name="businessAddress" label="Address" multiline />
      <TextField name="businessPhone" label="Phone" inputMode="tel" />
      <TextField name="businessEmail" label="E-mail" {...EMAIL_INPUT} />
      <TextField
        name="taxId"
        label="Tax ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        name="paymentInstructions"
        label="How to pay"
        hint="Your bank details, or a payment link."
        multiline
      />
    </FormScreen>
  );
}
