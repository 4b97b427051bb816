import type { WireRecord } from '@pbm/shared/records/wire';
import { deviceName } from '@/platform/deviceName';
import { callApi } from '@/sync/callApi';
import { createTransport } from '@/sync/createTransport';

export const verifyCode = (
  serverUrl: string,
  body: { email: string; code: string },
): Promise<{ token: string; user: WireRecord<'me'> }> =>
  callApi(createTransport(serverUrl), 'POST', '/auth/verify', {
    ...body,
    deviceName: deviceName(),
  });
