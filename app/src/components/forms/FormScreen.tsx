import { useIsFocused, useNavigation } from 'expo-router';
import {
  useHeaderHeight,
  usePreventRemove,
} from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { KeyboardAvoidingView } from 'react-native';
import { DISCARD_QUESTION, useConfirm } from '@/hooks/useConfirm';
import type { EditForm } from '@/hooks/useEditForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useBackGuard } from '@/platform/useBackGuard';
import { ActionBar } from '../ui/ActionBar';
import { layout } from '../ui/layout';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FormBody, type FormBodyProps } from './FormBody';
import { FormKeys } from './FormKeys';
import { SubmitButton } from './SubmitButton';
import { UnseenError } from './UnseenError';

export interface FormProps<Typed extends FieldValues, Body> {
  title: string;
  form: EditForm<Typed, Body>;
  submitLabel?: string;
  /** Stays in sight above the button, such as a live total. */
  summary?: ReactNode;
  children: ReactNode;
}

function LeaveGuard({ isSaved }: { isSaved: () => boolean }): ReactNode {
  const { isDirty } = useFormState();
  const navigation = useNavigation();
  const confirm = useConfirm();
  useBackGuard({
    active: isDirty,
    onBack: useGoBack(),
    dirty: isDirty,
    covered: !useIsFocused(),
  });
  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved()) leave();
    else void confirm(DISCARD_QUESTION).then((discard) => discard && leave());
  });
  return null;
}

/** A form as a whole screen. It keeps clear of the keyboard, and asks before typed text is lost. */
export function FormScreen<Typed extends FieldValues, Body>(
  props: FormProps<Typed, Body> & FormBodyProps,
): ReactNode {
  const { title, form, submitLabel = 'Save', summary, children } = props;
  const headerHeight = useHeaderHeight();
  return (
    <FormProvider {...form.methods}>
      <ScreenHeader title={title} />
      <LeaveGuard isSaved={form.isSaved} />
      <KeyboardAvoidingView
        style={layout.fill}
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
      >
        <FormBody aside={props.aside}>
          <FormKeys onSubmit={form.submit}>{children}</FormKeys>
        </FormBody>
        <ActionBar>
          {summary}
          <UnseenError />
          <SubmitButton label={submitLabel} onPress={form.submit} />
        </ActionBar>
      </KeyboardAvoidingView>
    </FormProvider>
  );
}
