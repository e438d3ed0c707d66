import { queryWords } from '@nightlife/contract/search-text';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { artistFollows, artists } from '@/database/schema';
import type { Services, SomeHandlers } from '@/features/routing';
import { decodeCursor, pageOf } from '@/foundation/paging';
import { artistFields, findArtist, isFollowedBy, isKnownTo } from './artist-fields';

const nameCursor = z.tuple([z.string().regex(/^[^\0]*$/)]);

export function artistRoutes({ db }: Services) {
  return {
    async listArtists({ viewer, query: { q = '', following, cursor, limit } }) {
      const after = decodeCursor(cursor, nameCursor);
      const words = queryWords(q).map((word) => sql`strpos(${artists.searchLine}, ${word}) > 0`);
      const rows = await db
        .select({ ...artistFields(viewer.id), searchName: artists.searchName })
        .from(artists)
        .where(
          and(
            ...words,
            isKnownTo(viewer.id),
            following ? isFollowedBy(viewer.id) : undefined,
            after && gt(artists.searchName, after[0]),
          ),
        )
        .orderBy(artists.searchName)
        .limit(limit + 1);
      return pageOf(rows, limit, (artist) => [artist.searchName]);
    },

    readArtist: ({ viewer, params }) => findArtist(db, viewer.id, params.id),

    async followArtist({ viewer, params }) {
      await findArtist(db, viewer.id, params.id);
      await db.insert(artistFollows).values({ artistId: params.id, userId: viewer.id }).onConflictDoNothing();
    },

    async unfollowArtist({ viewer, params }) {
      await findArtist(db, viewer.id, params.id);
      await db
        .delete(artistFollows)
        .where(and(eq(artistFollows.artistId, params.id), eq(artistFollows.userId, viewer.id)));
    },
  } satisfies SomeHandlers;
}
