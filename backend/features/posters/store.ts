import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { posters } from '@/database/schema';
import type { Spend } from '@/features/limits/daily-limits';
import { invalid } from '@/foundation/problem';
import { DAY_MS } from '@/foundation/time';
import type { PosterImages } from './prepare-image';
import { posterIdIn, posterUrl } from './urls';

/** Returns the poster's address. */
export async function storePoster(db: Db, ownerId: string, images: PosterImages, spend: Spend): Promise<string> {
  const { id } = await transact(db, async (tx) => {
    await spend(tx, 'posters');
    return only(
      await tx
        .insert(posters)
        .values({ ownerId, ...images })
        .returning({ id: posters.id }),
    );
  });
  return posterUrl(id, 'poster.jpg');
}

export async function requireOwnPoster(tx: Db, ownerId: string, url: string): Promise<string> {
  const id = posterIdIn(url);
  const [poster] = id
    ? await tx
        .select({ id: posters.id })
        .from(posters)
        .where(and(eq(posters.id, id), eq(posters.ownerId, ownerId)))
        .for('key share')
    : [];
  if (!poster) throw invalid({ posterUrl: 'unknown' });
  return poster.id;
}

export async function restrictPostersOf(tx: Db, nightIds: string[]) {
  const used = sql`${posters.id} in (select poster_id from night_facts where night_id = any(${sql.param(nightIds)}))`;
  const open = tx
    .select({ id: posters.id })
    .from(posters)
    .where(and(used, eq(posters.restricted, false)))
    .orderBy(posters.id)
    .for('no key update');
  await tx.update(posters).set({ restricted: true }).where(inArray(posters.id, open));
}

export const isServed = (key: string | undefined) => sql`(not ${posters.restricted} or exists (
  select from night_facts join nights on nights.id = night_facts.night_id
  where night_facts.poster_id = posters.id and (nights.status = 'published' or nights.poster_key = ${key ?? null})))`;

/** An upload has a day to be used in a night. */
export async function removeUnusedPosters(db: Db) {
  const unused = sql`not exists (select from night_facts where poster_id = posters.id)`;
  await db.delete(posters).where(and(lt(posters.createdAt, new Date(Date.now() - DAY_MS)), unused));
}
