import { PATCH_BODIES } from '@pbm/shared/model/requests/bodies';
import { logoOf, type Logo } from '@pbm/shared/rules/logoOf';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useGoBack } from '@/hooks/useGoBack';
import { useStudio } from '@/hooks/useStudio';
import { Fold } from '../forms/Fold';
import { FormScreen } from '../forms/FormScreen';
import { EMAIL_INPUT, NAME_INPUT, TextField } from '../forms/TextField';
import { LogoField } from './LogoField';
import { SamplePaper } from './SamplePaper';
import { useSettingsForm } from './useSettingsForm';

const schema = PATCH_BODIES.me
  .pick({
    businessName: true,
    businessAddress: true,
    businessPhone: true,
    businessEmail: true,
    taxId: true,
    invoiceHeading: true,
    invoiceTerms: true,
    quotationTerms: true,
  })
  .extend({ logo: z.custom<Logo | null>() });

export function BusinessScreen(): ReactNode {
  const studio = useStudio();
  const form = useSettingsForm({
    schema,
    defaults: { ...studio.user, logo: logoOf(studio.all('logos')) ?? null },
    onSaved: useGoBack(),
  });
  return (
    <FormScreen
      title="Business details"
      form={form}
      aside={<SamplePaper schema={schema} />}
    >
      <TextField name="businessName" label="Business name" {...NAME_INPUT} />
      <LogoField />
      <TextField name="businessAddress" label="Address" multiline />
      <TextField name="businessPhone" label="Phone" inputMode="tel" />
      <TextField name="businessEmail" label="E-mail" {...EMAIL_INPUT} />
      <TextField
        name="taxId"
        label="Tax number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Fold
        label="Heading and terms"
        names={['invoiceHeading', 'invoiceTerms', 'quotationTerms']}
      >
        <TextField
          name="invoiceHeading"
          label="Invoice heading"
          placeholder="Invoice"
          hint="Such as Tax invoice."
        />
        <TextField name="invoiceTerms" label="Terms for invoices" multiline />
        <TextField
          name="quotationTerms"
          label="Terms for quotations"
          hint="New invoices and quotations take these terms. Those that you have already made keep theirs."
          multiline
        />
      </Fold>
    </FormScreen>
  );
}
