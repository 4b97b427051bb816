import { toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { newUser } from '@pbm/shared/model/records/newUser';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { sequenceRuns } from '../db/models/sequenceRuns';
import { sessions } from '../db/models/sessions';
import { users, type Owner } from '../db/models/users';
import type { Services } from '../Services';
import { newRunTag, sequenceAt } from '../sync/cursor';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');

const IDLE_DAYS = 180;

/** A sign-in that was last used at this time or earlier has lapsed. */
export const lapsedBy = (now: number): Instant =>
  toInstant(now - IDLE_DAYS * 24 * 60 * 60_000);

export const isLive = (now: number): SQL =>
  gt(sessions.lastSeenAt, lapsedBy(now));

interface NewDevice {
  name?: string;
  /** Its code came from the mailbox or the terminal, not from another device. */
  isProved?: boolean;
}

/** Signs `email` in, and creates its account the first time. */
export function openSession(
  { db, clock }: Services,
  email: string,
  { name, isProved }: NewDevice = {},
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
    await tx
      .delete(sessions)
      .where(and(eq(sessions.ownerId, ownerId), not(isLive(ms))));
    const token = randomToken();
    await tx.insert(sessions).values({
      ownerId,
      tokenHash: hashToken(token),
      name,
      createdAt: now,
      lastSeenAt: now,
      provedAt: isProved ? now : null,
    });
    return { token, owner };
  });
}

export async function endSession(
  { db }: Services,
  token: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
