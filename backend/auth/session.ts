import { toInstant } from '@pbm/shared/dates/day';
import { Refusal } from '@pbm/shared/errors/Refusal';
import { newUser } from '@pbm/shared/records/newUser';
import { eq } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { sequenceRuns } from '../db/models/sequenceRuns';
import { sessions } from '../db/models/sessions';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import { newRunTag, sequenceAt } from '../sync/cursor';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');

export const mayUse = ({ settings }: Services, email: string): boolean =>
  settings.allowedEmails?.includes(email) ?? true;

/** Signs `email` in, and creates its account the first time. */
export function openSession(
  { db, clock }: Services,
  email: string,
): Promise<{ token: string; owner: Owner }> {
  const ms = clock();
  const now = toInstant(ms);
  return db.transaction(async (tx) => {
    const [owner] = await tx
      .insert(users)
      .values({
        ...newUser(randomUUID(), email, now),
        editTimes: {},
        sequence: sequenceAt(ms),
        runTag: newRunTag(),
        lastWriteAt: now,
      })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    if (!owner) throw new Refusal('server_error');
    const { id: ownerId, sequence, runTag: tag } = owner;
    await tx
      .insert(sequenceRuns)
      .values({ ownerId, sequence, tag })
      .onConflictDoNothing();
    const token = randomToken();
    await tx
      .insert(sessions)
      .values({ ownerId, tokenHash: hashToken(token), createdAt: now });
    return { token, owner };
  });
}

export async function endSession(
  { db }: Services,
  token: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
