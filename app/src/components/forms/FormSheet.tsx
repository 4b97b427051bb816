import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { SheetFooter } from '@/platform/SheetFooter';
import { Sheet } from '../ui/Sheet';
import { FormKeys } from './FormKeys';
import type { FormProps } from './FormScreen';
import { SubmitButton } from './SubmitButton';

/** A short form in a bottom sheet. `after` goes under the button, such as Delete. */
export function FormSheet<Typed extends FieldValues, Body>(
  props: FormProps<Typed, Body> & { after?: ReactNode },
): ReactNode {
  const { title, form, submitLabel = 'Save', summary, after, children } = props;
  const { isDirty } = useFormState({ control: form.methods.control });
  return (
    <FormProvider {...form.methods}>
      <Sheet title={title} dirty={isDirty}>
        <FormKeys onSubmit={form.submit}>{children}</FormKeys>
        {summary}
        <SheetFooter>
          <SubmitButton label={submitLabel} onPress={form.submit} />
        </SheetFooter>
        {after}
      </Sheet>
    </FormProvider>
  );
}
