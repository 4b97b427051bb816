import { toInstant, type Instant } from '@pbm/shared/helpers/dates/day';
import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { newUser } from '@pbm/shared/model/records/newUser';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { sequenceRuns } from '../db/models/sequenceRuns';
import { signIns, type SignIn } from '../db/models/signIns';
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
  gt(signIns.lastSeenAt, lapsedBy(now));

interface NewDevice {
  name?: string;
  /** The sign-in whose spare code it showed. Left out, its code came from the mailbox or the terminal. */
  letInBy?: string;
}

/** The sign-in with this id, and those of its forebears that have not ended. */
function lineageOf(id: string, live: SignIn[]): string[] {
  const issuer = live.find((each) => each.id === id);
  // It was ended just after its code was checked.
  if (!issuer) throw new Refusal('wrong_code', { field: 'code' });
  const lineage = new Set([id, ...issuer.cameFrom]);
  return live.map((each) => each.id).filter((each) => lineage.has(each));
}

/** Signs `email` in, and creates its account the first time. */
export function openSignIn(
  { db, clock }: Services,
  email: string,
  { name, letInBy }: NewDevice = {},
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
    const ofOwner = eq(signIns.ownerId, ownerId);
    await tx.delete(signIns).where(and(ofOwner, not(isLive(ms))));
    const token = randomToken();
    await tx.insert(signIns).values({
      ownerId,
      tokenHash: hashToken(token),
      name,
      createdAt: now,
      lastSeenAt: now,
      provedAt: letInBy ? null : now,
      cameFrom: letInBy
        ? lineageOf(letInBy, await tx.select().from(signIns).where(ofOwner))
        : [],
    });
    return { token, owner };
  });
}

export async function endSignIn(
  { db }: Services,
  token: string,
): Promise<void> {
  await db.delete(signIns).where(eq(signIns.tokenHash, hashToken(token)));
}
