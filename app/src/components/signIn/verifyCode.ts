import type { WireRecord } from '@pbm/shared/model/records/wire';
import { deviceName } from '@/platform/deviceName';
import { callSignIn } from './callSignIn';

export const verifyCode = (
  serverUrl: string,
  body: { email: string; code: string },
): Promise<{ token: string; user: WireRecord<'me'> }> =>
  callSignIn(serverUrl, '/auth/verify', {
    ...body,
    deviceName: deviceName(),
  });
