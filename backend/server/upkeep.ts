import { transactAlone, type Database } from '@/database/database';
import { removeUnusedArtists } from '@/features/artists/lineup';
import { forgetExpiredSignIns } from '@/features/auth/sessions';
import { archiveMarks } from '@/features/going/archive';
import { forgetOldUsage } from '@/features/limits/daily-limits';
import { removeUnusedPosters } from '@/features/posters/store';
import { purgeDeletedAccounts } from '@/features/users/deletion';

export const UPKEEP_EVERY_MS = 15 * 60_000;

export async function runUpkeep({ db, maintain }: Database) {
  await purgeDeletedAccounts(db);
  await transactAlone(db, async (tx) => {
    await removeUnusedPosters(tx);
    await removeUnusedArtists(tx);
  });
  await archiveMarks(db);
  await forgetExpiredSignIns(db);
  await forgetOldUsage(db);
  await maintain?.();
}
