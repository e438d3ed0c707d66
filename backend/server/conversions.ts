import { and, gt, isNull, or, sql } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { nights, siteState } from '@/database/schema';
import { cancelOutsiders } from '@/features/going/attendees';
import { lockNights } from '@/features/nights/find-night';

/** Release 0.1.0 let a mark outlive the right to its night. */
async function cancelOutsidersEverywhere(tx: Db) {
  const limited = and(
    sql`${nights.universityIds} <> '{}'`,
    or(isNull(nights.lastEndAt), gt(nights.lastEndAt, new Date())),
  );
  for (const night of await lockNights(tx, limited)) await cancelOutsiders(tx, night);
}

/** Changes to stored data that need this program's rules, and so cannot be written in a migration. Only add to it. */
const CONVERSIONS = [cancelOutsidersEverywhere];

/** Runs the conversions that the data has not been through, in one transaction. */
export function convertData(db: Db): Promise<void> {
  return transact(db, async (tx) => {
    await lockNamed(tx, 'conversions');
    const pending = CONVERSIONS.slice(only(await tx.select().from(siteState)).conversions);
    for (const convert of pending) await convert(tx);
    if (pending.length > 0) await tx.update(siteState).set({ conversions: CONVERSIONS.length });
  });
}
