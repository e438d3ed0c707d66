import { eq, or } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { sessions } from '@/database/schema';
import type { Viewer } from '@/features/routing';

/** A token is kept with the session that gave it, so it ends with that session. It has one owner, the latest. */
export async function claimPushToken(tx: Db, viewer: Pick<Viewer, 'id' | 'sessionHash'>, pushToken: string | null) {
  if (pushToken) await lockNamed(tx, `push ${pushToken}`);
  const heldElsewhere = pushToken ? eq(sessions.pushToken, pushToken) : undefined;
  await tx
    .update(sessions)
    .set({ pushToken: null })
    .where(or(eq(sessions.userId, viewer.id), heldElsewhere));
  await tx.update(sessions).set({ pushToken }).where(eq(sessions.tokenHash, viewer.sessionHash));
}
