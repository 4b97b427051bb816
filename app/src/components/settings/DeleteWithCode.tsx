import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { verifyRequest } from '@pbm/shared/model/requests/signIn';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { queueSignOut, sendSignOuts } from '@/hooks/unsentSignOuts';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useSessionControls } from '@/hooks/useSessionControls';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { callApi } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';
import { CodeField } from '../signIn/CodeField';
import type { CodeRequest } from '../signIn/codeRequest';
import { verifyCode } from '../signIn/verifyCode';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The code buys a sign-in of its own, since only a fresh one may delete. */
async function deleteAccount(
  serverUrl: string,
  userId: string,
  body: { email: string; code: string },
): Promise<void> {
  const { token, user } = await verifyCode(serverUrl, body);
  try {
    // The server has lost the account, so this device may hold the only copy of its records.
    if (user.id !== userId) throw new Refusal('not_signed_in');
    await callApi(createTransport(serverUrl, token), 'DELETE', '/me');
  } catch (error) {
    await queueSignOut({ serverUrl, token });
    sendSignOuts();
    throw error;
  }
}

export function DeleteWithCode({
  request,
}: {
  request: CodeRequest;
}): ReactNode {
  const { serverUrl, sync } = useSession();
  const { end } = useSessionControls();
  const { online } = useSyncStatus();
  const { methods, submit } = useEditForm({
    schema: verifyRequest,
    defaults: { email: request.email, code: '' },
    async save(body) {
      await deleteAccount(serverUrl, sync.studio().user.id, body);
      await end();
    },
  });
  const { errors, isSubmitting } = useFormState({ control: methods.control });
  const problem = errors.root?.message;
  return (
    <FormProvider {...methods}>
      <CodeField request={request} />
      {problem ? <Banner alert tone="danger" message={problem} /> : null}
      <Button
        label="Delete everything"
        kind="danger"
        busy={isSubmitting}
        disabled={!online}
        onPress={submit}
      />
    </FormProvider>
  );
}
