import { currencyDigits } from '@pbm/shared/helpers/money/currency';
import { ERRORS } from '@pbm/shared/helpers/errors/registry';
import { requiredName } from '@pbm/shared/helpers/input/fields';
import { isCurrencyLocked } from '@pbm/shared/writes/settingsRules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useConfirm } from '@/hooks/useConfirm';
import { useSheet } from '@/hooks/useSheet';
import { useStudio } from '@/hooks/useStudio';
import { AmountField } from '../forms/AmountField';
import { CurrencyField } from '../forms/CurrencyField';
import { FormSheet } from '../forms/FormSheet';
import { SegmentField } from '../forms/SegmentField';
import { TextField } from '../forms/TextField';
import { amountText, typedRate } from '../forms/typedValues';
import { Banner } from '../ui/Banner';
import { optionsOf } from '../ui/Segments';
import { useSettingsForm } from './useSettingsForm';

const schema = z.object({
  currency: z.string(),
  defaultTaxRate: typedRate,
  taxName: requiredName('The name of the tax'),
  pricesIncludeTax: z.string().transform((typed) => typed === 'included'),
});

const PRICES = optionsOf({ added: 'Tax on top', included: 'Tax included' });

export function MoneySheet(): ReactNode {
  const studio = useStudio();
  const { currency, defaultTaxRate, taxName, pricesIncludeTax } = studio.user;
  const locked = isCurrencyLocked(
    studio.all('documents'),
    studio.all('payments'),
  );
  const { close } = useSheet();
  const confirm = useConfirm();
  const form = useSettingsForm({
    schema,
    defaults: {
      currency,
      defaultTaxRate: amountText(defaultTaxRate, 0),
      taxName,
      pricesIncludeTax: pricesIncludeTax ? 'included' : 'added',
    },
    approve: async ({ currency: next = currency }) =>
      currencyDigits(next) >= currencyDigits(currency) ||
      confirm({
        title: `Switch to ${next}?`,
        message: `${next} has fewer decimals than ${currency}, so your prices and amounts will be rounded. Switching back does not undo that.`,
        confirm: 'Switch and round',
      }),
    onSaved: close,
  });
  // A choice made just before the lock arrived stays in sight, so that it can be taken back.
  const chosen = useWatch({ control: form.methods.control, name: 'currency' });
  return (
    <FormSheet title="Currency and tax" form={form}>
      {locked && chosen === currency ? (
        <Banner
          tone="muted"
          icon="lock-closed-outline"
          message={`You bill in ${currency}. ${ERRORS.currency_locked.words}`}
        />
      ) : (
        <CurrencyField hint="Amounts are not converted: 500 stays 500." />
      )}
      <AmountField
        rate
        name="defaultTaxRate"
        label="Default tax rate (%)"
        hint="For new orders."
      />
      <SegmentField
        name="pricesIncludeTax"
        label="Your prices"
        hint="Orders that you already have keep their choice."
        options={PRICES}
      />
      <TextField
        name="taxName"
        label="Name of the tax"
        hint="As papers print it, such as VAT, GST or Sales tax."
      />
    </FormSheet>
  );
}
