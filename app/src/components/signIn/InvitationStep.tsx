import { verifyRequest } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useCopy } from '@/hooks/useCopy';
import { useEditForm } from '@/hooks/useEditForm';
import { DEFAULT_SERVER } from '@/platform/defaultServer';
import { deviceName } from '@/platform/deviceName';
import { SubmitButton } from '../forms/SubmitButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import type { Invitation } from './invitation';
import { useSignIn } from './useSignIn';

interface Props {
  invitation: Invitation;
  onDecline: () => void;
}

/** Anyone can send such a link, so it names the account and waits for a tap. */
export function InvitationStep({ invitation, onDecline }: Props): ReactNode {
  const copy = useCopy();
  const { methods, submit } = useEditForm({
    schema: verifyRequest,
    defaults: invitation,
    save: useSignIn(DEFAULT_SERVER),
  });
  const { errors } = useFormState({ control: methods.control });
  return (
    <FormProvider {...methods}>
      <ThemedText>
        Sign in as <ThemedText strong>{invitation.email}</ThemedText>?
      </ThemedText>
      {/iPhone|iPad/.test(deviceName()) && (
        <Banner
          tone="brand"
          icon="share-outline"
          message="To have it as an app, first tap Share, then Add to Home Screen. Open it there, and use “I have a code”."
          action={{
            label: 'Copy code',
            onPress: () => copy('Code', invitation.code),
          }}
        />
      )}
      {errors.code && (
        <Banner
          alert
          tone="danger"
          message="This code has been used or has expired. Choose New code on the other device, and scan again."
        />
      )}
      <SubmitButton label="Sign in" onPress={submit} />
      <Button label="Use another address" kind="plain" onPress={onDecline} />
    </FormProvider>
  );
}
