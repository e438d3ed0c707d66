import { username } from '@nightlife/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { accounts, users } from '@/database/schema';

/** Returns whether there is such an account. */
export async function appointModerator(db: Db, typedUsername: string): Promise<boolean> {
  const named = eq(accounts.username, username.safeParse(typedUsername).data ?? '');
  const appointed = await db
    .update(users)
    .set({ role: 'moderator' })
    .from(accounts)
    .where(and(eq(accounts.userId, users.id), named))
    .returning({ id: users.id });
  return appointed.length > 0;
}
