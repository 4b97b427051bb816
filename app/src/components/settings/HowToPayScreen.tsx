import { PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import { useStudio } from '@/hooks/useStudio';
import { Fold } from '../forms/Fold';
import { FormScreen } from '../forms/FormScreen';
import { EMAIL_INPUT, TextField } from '../forms/TextField';
import { SamplePaper } from './SamplePaper';
import { useSettingsForm } from './useSettingsForm';

const schema = PATCH_BODIES.me.pick({
  payLink: true,
  iban: true,
  bic: true,
  upiId: true,
  paymentInstructions: true,
});

const CAPITALS: TextInputProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export function HowToPayScreen(): ReactNode {
  const { user } = useStudio();
  const goBack = useGoBack();
  const form = useSettingsForm({ schema, defaults: user, onSaved: goBack });
  return (
    <FormScreen
      title="How to pay"
      form={form}
      aside={<SamplePaper schema={schema} />}
    >
      <TextField
        name="payLink"
        label="Pay link"
        placeholder="https://paypal.me/yourname/{amount}"
        hint="An open invoice prints it with a QR code. {amount} and {number} become what is due and the invoice’s number."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Fold
        label="Bank transfer by IBAN"
        names={['iban', 'bic']}
        startsOpen={user.currency === 'EUR' || undefined}
      >
        <TextField
          name="iban"
          label="IBAN"
          hint="Invoices in euros get a QR code for banking apps. It gives your business name as the payee."
          {...CAPITALS}
        />
        <TextField
          name="bic"
          label="BIC"
          hint="Needed if either bank is outside the European Economic Area."
          {...CAPITALS}
        />
      </Fold>
      <Fold
        label="UPI"
        names={['upiId']}
        startsOpen={user.currency === 'INR' || undefined}
      >
        <TextField
          name="upiId"
          label="UPI ID"
          hint="Invoices in rupees get a QR code."
          {...EMAIL_INPUT}
        />
      </Fold>
      <TextField
        name="paymentInstructions"
        label="Other instructions"
        hint="Such as an account number. They are printed as you write them."
        multiline
      />
    </FormScreen>
  );
}
