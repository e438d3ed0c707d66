import { eq, or } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { sessions } from '@/database/schema';
import type { Viewer } from '@/features/routing';

type Device = Pick<typeof sessions.$inferInsert, 'pushToken' | 'pushPlatform' | 'pushLanguage'>;

/** A token is kept with the session that gave it, so it ends with that session. It has one owner, the latest. */
export async function claimPushToken(tx: Db, viewer: Pick<Viewer, 'id' | 'sessionHash'>, device: Device) {
  const { pushToken } = device;
  // One lock for all, since two people may each be taking the other's token.
  await lockNamed(tx, 'push tokens');
  const heldElsewhere = pushToken ? eq(sessions.pushToken, pushToken) : undefined;
  await tx
    .update(sessions)
    .set({ pushToken: null })
    .where(or(eq(sessions.userId, viewer.id), heldElsewhere));
  await tx.update(sessions).set(device).where(eq(sessions.tokenHash, viewer.sessionHash));
}
