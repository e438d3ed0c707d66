import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { accounts, users } from '@/database/schema';
import { isDuplicate } from '@/foundation/failures';
import { hashRecoveryCode, newRecoveryCode, readableCode } from './secrets';
import { endAllSessions } from './sessions';

export interface Admission {
  userId: string;
  /** Set when a new one was issued, which is the only time that it can be shown. */
  recoveryCode?: string;
}

async function newCredentials(password: string) {
  const recoveryCode = newRecoveryCode();
  return { recoveryCode, hashes: { passwordHash: await hash(password), recoveryHash: hashRecoveryCode(recoveryCode) } };
}

export async function createAccount(db: Db, username: string, password: string): Promise<Admission | 'taken'> {
  const { recoveryCode, hashes } = await newCredentials(password);
  try {
    return await transact(db, async (tx) => {
      const { id: userId } = only(
        await tx
          .insert(users)
          .values({ tag: readableCode(4) })
          .returning({ id: users.id }),
      );
      await tx.insert(accounts).values({ userId, username, ...hashes });
      return { userId, recoveryCode };
    });
  } catch (error) {
    if (isDuplicate(error)) return 'taken';
    throw error;
  }
}

export async function checkPassword(db: Db, username: string, password: string): Promise<Admission | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.username, username));
  // Hashing either way keeps the time from telling whether the username exists.
  if (!account) return void (await hash(password));
  return (await verify(account.passwordHash, password)) ? { userId: account.userId } : undefined;
}

export async function recoverAccount(
  db: Db,
  username: string,
  typedCode: string,
  password: string,
): Promise<Admission | undefined> {
  const { recoveryCode, hashes } = await newCredentials(password);
  return transact(db, async (tx) => {
    const [account] = await tx
      .update(accounts)
      .set(hashes)
      .where(and(eq(accounts.username, username), eq(accounts.recoveryHash, hashRecoveryCode(typedCode))))
      .returning({ userId: accounts.userId });
    if (!account) return undefined;
    await endAllSessions(tx, account.userId);
    return { ...account, recoveryCode };
  });
}
