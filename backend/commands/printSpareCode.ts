import { parseInput } from '@pbm/shared/helpers/input/parseInput';
import { CODE_MINUTES, codeRequest } from '@pbm/shared/model/requests/signIn';
import { existsSync } from 'node:fs';
import { mayUse } from '../auth/admission';
import { spareCode, TERMINAL } from '../auth/spareCode';
import { CommandError } from '../config/CommandError';
import type { Settings } from '../config/readSettings';
import { loadSigningKey } from '../files/loadSigningKey';
import { lockFile } from '../files/lockDataDir';

export async function printSpareCode(
  settings: Settings,
  typedEmail: string,
): Promise<void> {
  const { dataDir } = settings;
  const { email } = parseInput(codeRequest, { email: typedEmail });
  if (!existsSync(lockFile(dataDir)))
    throw new CommandError(`DATA_DIR: there is no studio in ${dataDir}.`);
  if (!mayUse(settings, email))
    throw new CommandError(`ALLOWED_EMAILS: it does not list ${email}.`);
  const code = spareCode(
    await loadSigningKey(dataDir),
    email,
    TERMINAL,
    Date.now(),
  );
  console.log(`Spare code for ${email}: ${code}`);
  console.log(`Enter it under "I have a code" within ${CODE_MINUTES} minutes.`);
}
