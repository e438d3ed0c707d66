import { and, eq } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { accounts, users } from '@/database/schema';
import { isDuplicate } from '@/foundation/failures';
import { hashPassword, matchesHash } from './hashing';
import { hashRecoveryCode, newSecret, readableCode, recoveryCodeFrom } from './secrets';
import { endAllSessions } from './sessions';

const REPEAT_MS = 10 * 60_000;

export interface Admission {
  userId: string;
  /** Set when a new one was issued, which is the only time that it can be shown. */
  recoveryCode?: string;
}

export interface Attempt {
  username: string;
  password: string;
  /** What tells this form from any other, apart from its password. */
  form: string;
  /** Counts a hash that is about to be made, and throws past the limit. */
  charge: () => Promise<void>;
}

async function findAccount(db: Db, username: string) {
  const [account] = await db.select().from(accounts).where(eq(accounts.username, username));
  return account;
}

async function newCredentials({ password, form, charge }: Attempt) {
  await charge();
  const repeatSeed = newSecret();
  const recoveryCode = recoveryCodeFrom(repeatSeed, form);
  const hashes = { passwordHash: await hashPassword(password), recoveryHash: hashRecoveryCode(recoveryCode) };
  return { recoveryCode, stored: { ...hashes, repeatSeed, repeatUntil: new Date(Date.now() + REPEAT_MS) } };
}

/** A second tap sends the same form again, and the browser shows only that answer. It gets the same code. */
async function admitRepeat(db: Db, { username, password, form, charge }: Attempt): Promise<Admission | undefined> {
  const account = await findAccount(db, username);
  if (!account?.repeatSeed || account.repeatUntil!.getTime() <= Date.now()) return undefined;
  const recoveryCode = recoveryCodeFrom(account.repeatSeed, form);
  if (hashRecoveryCode(recoveryCode) !== account.recoveryHash) return undefined;
  await charge();
  return (await matchesHash(account.passwordHash, password)) ? { userId: account.userId, recoveryCode } : undefined;
}

export async function createAccount(db: Db, attempt: Attempt): Promise<Admission | 'taken'> {
  const { username } = attempt;
  if (!(await findAccount(db, username))) {
    const { recoveryCode, stored } = await newCredentials(attempt);
    try {
      return await transact(db, async (tx) => {
        const { id: userId } = only(
          await tx
            .insert(users)
            .values({ tag: readableCode(4) })
            .returning({ id: users.id }),
        );
        await tx.insert(accounts).values({ userId, username, ...stored });
        return { userId, recoveryCode };
      });
    } catch (error) {
      if (!isDuplicate(error)) throw error;
    }
  }
  return (await admitRepeat(db, attempt)) ?? 'taken';
}

export async function checkPassword(db: Db, { username, password, charge }: Attempt): Promise<Admission | undefined> {
  await charge();
  const account = await findAccount(db, username);
  return (await matchesHash(account?.passwordHash, password)) ? { userId: account!.userId } : undefined;
}

/** `onRecovered` is called when the code was used up, and not for a repeat. */
export async function recoverAccount(
  db: Db,
  attempt: Attempt,
  typedCode: string,
  onRecovered: (userId: string) => void,
): Promise<Admission | undefined> {
  const opened = and(eq(accounts.username, attempt.username), eq(accounts.recoveryHash, hashRecoveryCode(typedCode)));
  if ((await db.$count(accounts, opened)) === 0) return admitRepeat(db, attempt);

  const { recoveryCode, stored } = await newCredentials(attempt);
  const userId = await transact(db, async (tx) => {
    const [account] = await tx.update(accounts).set(stored).where(opened).returning();
    if (account) await endAllSessions(tx, account.userId);
    return account?.userId;
  });
  if (!userId) return admitRepeat(db, attempt);
  onRecovered(userId);
  return { userId, recoveryCode };
}
